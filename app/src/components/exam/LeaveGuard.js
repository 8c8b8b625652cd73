import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { ConfirmDialog } from '../ui';

/** Turns swipe back off, and asks before the close or Android's back button leaves the exam. */
export function LeaveGuard() {
  const { t } = useTranslation('exam');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: Platform.OS === 'ios' });
  }, [navigation]);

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
