import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui';

/** Asks before a form's unsaved changes are discarded. `message` says what would be lost. */
export function DiscardDialog({ visible, message, onDiscard, onCancel }) {
  const { t } = useTranslation('profile');
  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={t('discard.title')}
      message={message}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
