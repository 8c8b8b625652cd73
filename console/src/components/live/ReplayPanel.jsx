import { LoadingOutlined, VideoCameraOutlined } from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { EmptyState, Panel } from '../ui';
import { ReplayPlayer } from './ReplayPlayer';

export function ReplayPanel({ sessionId, status }) {
  const { t } = useTranslation('live');
  if (status.state === 'replay_ready') return <ReplayPlayer sessionId={sessionId} />;

  // The server refuses an upload only while it is still building the replay.
  const failure = status.problem === 'replay_failed' ? 'replay_failed' : 'nothing_recorded';
  const stage = status.canUploadReplay ? failure : 'preparing';
  return (
    <Panel>
      <EmptyState
        role="status"
        icon={stage === 'preparing' ? <LoadingOutlined /> : <VideoCameraOutlined />}
        tone={stage === 'preparing' ? 'primary' : 'warning'}
        title={t(`replay.${stage}.title`)}
        message={t(`replay.${stage}.message`)}
      />
    </Panel>
  );
}
