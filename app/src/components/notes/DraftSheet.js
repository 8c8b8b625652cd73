import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ConfirmDialog, showErrorToast } from '../ui';

/** A sheet with one action, which asks before it discards edits and stays open if `onSubmit` fails. */
export function DraftSheet({
  title,
  submitLabel,
  canSubmit,
  hasEdits,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation('notes');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submit() {
    setIsSubmitting(true);
    await onSubmit().then(onClose, showErrorToast);
    setIsSubmitting(false);
  }

  return (
    <BottomSheet
      visible
      title={title}
      onClose={hasEdits ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Button label={submitLabel} disabled={!canSubmit} loading={isSubmitting} onPress={submit} />
      }
    >
      {children}
      <ConfirmDialog
        destructive
        visible={isConfirmingDiscard}
        title={t('profile:discard.title')}
        message={t('discardMessage')}
        confirmLabel={t('profile:discard.confirm')}
        cancelLabel={t('profile:discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
