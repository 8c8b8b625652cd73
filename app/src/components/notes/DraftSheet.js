import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../forms/FormSheet';
import { Button, showErrorToast } from '../ui';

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
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submit() {
    setIsSubmitting(true);
    await onSubmit().then(onClose, showErrorToast);
    setIsSubmitting(false);
  }

  return (
    <FormSheet
      title={title}
      hasEdits={hasEdits}
      discardMessage={t('discardMessage')}
      onClose={onClose}
      footer={
        <Button label={submitLabel} disabled={!canSubmit} loading={isSubmitting} onPress={submit} />
      }
    >
      {children}
    </FormSheet>
  );
}
