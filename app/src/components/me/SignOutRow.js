import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useRequestQueue } from '../../hooks/useRequestQueue';
import { ConfirmDialog, ListRow } from '../ui';

export function SignOutRow() {
  const { t } = useTranslation('me');
  const { signOut } = useAccount();
  const { unsentCount } = useRequestQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentWork = unsentCount > 0;
  const dialogKey = hasUnsentWork ? 'signOut.unsent' : 'signOut.synced';
  return (
    <>
      <ListRow icon="logout" title={t('signOut.title')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        destructive={hasUnsentWork}
        title={t(`${dialogKey}.title`, { count: unsentCount })}
        message={t(`${dialogKey}.message`)}
        confirmLabel={t(`${dialogKey}.confirm`)}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
