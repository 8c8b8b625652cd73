import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPlaybackTime } from '../../domain/playback';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useReplayFile } from '../../hooks/useReplayFile';
import { spacing } from '../../styles';
import { formatByteCount } from '../../utils/formatByteCount';
import { IconButton, IconCircle, ListRow } from '../ui';
import { DeleteReplayDialog } from './DeleteReplayDialog';

/** A stored or downloading replay. The row plays it, and its button cancels or deletes. */
export function ReplayDownloadRow({ session, byteCount }) {
  const { t } = useTranslation('courses');
  const openSession = useOpenSession();
  const file = useReplayFile(session);
  const [isConfirming, setIsConfirming] = useState(false);
  const { title } = session;
  const status = file.isDownloading
    ? t('material.downloading', { percent: Math.round(file.progress * 100) })
    : t('material.saved');

  return (
    <>
      <ListRow
        leading={<IconCircle icon="play-circle" />}
        title={title}
        subtitle={`${formatPlaybackTime(session.replaySeconds)} · ${formatByteCount(byteCount)} · ${status}`}
        onPress={() => openSession(session)}
        trailing={
          <IconButton
            icon={file.isDownloading ? 'close-circle-outline' : 'trash-can-outline'}
            color="textMuted"
            size={22}
            label={t(file.isDownloading ? 'material.cancel' : 'material.remove', { title })}
            onPress={file.isDownloading ? file.cancel : () => setIsConfirming(true)}
            style={styles.action}
          />
        }
      />
      <DeleteReplayDialog
        visible={isConfirming}
        title={title}
        file={file}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: -spacing.sm },
});
