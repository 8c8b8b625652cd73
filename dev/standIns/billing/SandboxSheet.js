import {
  Banner,
  BottomSheet,
  Button,
  IconCircle,
  ListRow,
  TextField,
} from '@ashore/app/src/components/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const textsByLanguage = {
  en: {
    title: 'Sandbox store',
    notice: 'This is a test purchase. Nothing is charged.',
    product: 'One-time purchase',
    storeAccount: 'Store account',
    storeAccountHint: 'An account buys each product once. Type any name for a new one.',
    confirm: 'Confirm purchase',
    leavePending: 'Leave pending',
    cancel: 'Cancel purchase',
  },
  zh: {
    title: '沙盒商店',
    notice: '这是测试购买，不会扣款。',
    product: '一次性购买',
    storeAccount: '商店账号',
    storeAccountHint: '每个账号只能购买同一商品一次。输入任意名称即可换新账号。',
    confirm: '确认购买',
    leavePending: '保持待确认',
    cancel: '取消购买',
  },
};

/** The store's payment sheet for one `request` of the sandbox Billing. */
export function SandboxSheet({ request }) {
  const texts = textsByLanguage[useTranslation().i18n.language];
  const [storeAccount, setStoreAccount] = useState(request.initialStoreAccount);

  function answerRequest(status) {
    request.resolve({ status, storeAccount: storeAccount.trim() || request.initialStoreAccount });
  }

  const footer = (
    <>
      <Button label={texts.confirm} onPress={() => answerRequest('confirmed')} />
      <Button
        variant="secondary"
        label={texts.leavePending}
        onPress={() => answerRequest('pending')}
      />
      <Button variant="muted" label={texts.cancel} onPress={() => answerRequest('cancelled')} />
    </>
  );
  return (
    <BottomSheet
      visible
      title={texts.title}
      footer={footer}
      onClose={() => answerRequest('dismissed')}
    >
      <Banner icon="flask-outline" message={texts.notice} />
      <ListRow
        leading={<IconCircle icon="shopping-outline" />}
        title={request.productId}
        subtitle={texts.product}
      />
      <TextField
        label={texts.storeAccount}
        hint={texts.storeAccountHint}
        value={storeAccount}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setStoreAccount}
      />
    </BottomSheet>
  );
}
