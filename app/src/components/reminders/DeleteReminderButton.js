import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCourseEnabled } from '../../domain/reminder';
import { useReminderActions } from '../../hooks/useReminderActions';
import { Button, ConfirmDialog, showErrorToast } from '../ui';

export function DeleteReminderButton({ resolved: { reminder, target }, list, onDeleted }) {
  const { t } = useTranslation('reminders');
  const { deleteReminder } = useReminderActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const followsCourse = reminder.type === 'live' && isCourseEnabled(list, target.courseId);

  return (
    <>
      <Button
        variant="muted"
        icon="trash-can-outline"
        label={t('common:delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('deletion.title')}
        message={t(followsCourse ? 'deletion.courseMessage' : 'deletion.message')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={() => deleteReminder(reminder.id).then(onDeleted, showErrorToast)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
