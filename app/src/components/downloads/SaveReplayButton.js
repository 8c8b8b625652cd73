import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplayFile } from '../../hooks/useReplayFile';
import { Button } from '../ui';
import { DeleteReplayDialog } from './DeleteReplayDialog';

/** Downloads a replay. It then shows the progress and cancels, and at last deletes. */
export function SaveReplayButton({ session }) {
  const { t } = useTranslation('playback');
  const file = useReplayFile(session);
  const [isConfirming, setIsConfirming] = useState(false);

  function getButtonProps() {
    if (file.isDownloading) {
      const percent = Math.round(file.progress * 100);
      return {
        icon: 'close-circle-outline',
        label: `${percent}%`,
        'aria-label': t('downloads.stop', { percent }),
        onPress: file.cancel,
      };
    }
    if (file.uri) {
      const onPress = () => setIsConfirming(true);
      return { icon: 'check-circle-outline', label: t('downloads.saved'), onPress };
    }
    return { icon: 'tray-arrow-down', label: t('downloads.save'), onPress: file.save };
  }

  return (
    <>
      <Button variant="secondary" size="small" {...getButtonProps()} />
      <DeleteReplayDialog
        visible={isConfirming}
        title={session.title}
        file={file}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
