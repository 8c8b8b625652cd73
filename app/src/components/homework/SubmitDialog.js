import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isAnswered } from '../../domain/homework';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../locales/errorMessages';
import { ConfirmDialog } from '../ui';

/** Asks before the one submission. It stays open with the reason when `onSubmit()` fails. */
export function SubmitDialog({ visible, answers, onSubmit, onClose }) {
  const { t } = useTranslation('homework');
  const isOnline = useIsOnline();
  const submission = useMutation({
    mutationFn: onSubmit,
    onSuccess: onClose,
  });
  const blankCount = answers.filter((answer) => !isAnswered(answer)).length;

  function getText() {
    if (!isOnline) return { title: t('submit.offlineTitle'), message: t('submit.offline') };
    if (submission.isError) {
      return { title: t('submit.failedTitle'), message: getErrorMessage(submission.error) };
    }
    const title =
      blankCount > 0 ? t('submit.blankTitle', { count: blankCount }) : t('submit.title');
    return { title, message: t('submit.message') };
  }

  function handleCancel() {
    submission.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      visible={visible}
      {...getText()}
      confirmLabel={t(isOnline && !submission.isError ? 'submit.confirm' : 'common:tryAgain')}
      cancelLabel={t('submit.cancel')}
      loading={submission.isPending}
      onConfirm={() => submission.mutate()}
      onCancel={handleCancel}
    />
  );
}
