import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../ui';

/** Asks before the close button, Android's back button or a swipe leaves a running exam. */
export function LeaveGuard() {
  const { t } = useTranslation('exam');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(true, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function leaveExam() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('keepAnswering')}
      onConfirm={leaveExam}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
