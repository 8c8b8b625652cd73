import { useTranslation } from 'react-i18next';
import { uploadReplay } from '../../api/liveApi';
import { useChange } from '../../hooks/useChange';
import { useFeedback } from '../../hooks/useFeedback';
import { useUpload } from '../../hooks/useUpload';
import { Panel, UploadArea } from '../ui';

const maxReplayBytes = 8 * 1024 ** 3;

export function ReplayUploadPanel({ sessionId, state }) {
  const { t } = useTranslation('live');
  const { showSuccess } = useFeedback();
  const change = useChange(['broadcastStatus', 'playbackLink', 'taughtSessions']);
  const upload = useUpload(
    (_client, file, requestConfig) => change(uploadReplay, sessionId, file, requestConfig),
    { onSuccess: () => showSuccess(t('replayUpload.done')) },
  );
  return (
    <Panel
      title={t(`replayUpload.${state}.title`)}
      description={t(`replayUpload.${state}.message`)}
    >
      <UploadArea
        upload={upload}
        accept=".mp4,.m4v,.mov,.mkv,.flv"
        maxBytes={maxReplayBytes}
        prompt={t('replayUpload.prompt')}
        hint={t('replayUpload.hint')}
      />
    </Panel>
  );
}
