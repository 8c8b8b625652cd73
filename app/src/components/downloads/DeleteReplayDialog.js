import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui';

/** Asks before a downloaded replay is deleted. `file` comes from useReplayFile. */
export function DeleteReplayDialog({ visible, title, file, onClose }) {
  const { t } = useTranslation('playback');

  function deleteFile() {
    onClose();
    file.remove();
  }

  return (
    <ConfirmDialog
      visible={visible}
      destructive
      title={t('downloads.deleteTitle')}
      message={t('downloads.deleteMessage', { title })}
      confirmLabel={t('common:delete')}
      onConfirm={deleteFile}
      onCancel={onClose}
    />
  );
}
