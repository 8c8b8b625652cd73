import { StopOutlined, WarningOutlined } from '@ant-design/icons';
import { Alert } from 'antd';
import { useTranslation } from 'react-i18next';
import { canTransmit } from '../../capture/startTransmitter';
import { StudioChat } from '../chat/StudioChat';
import { WrittenReplies } from '../chat/WrittenReplies';
import { EmptyState, Panel } from '../ui';
import { BroadcastPanel } from './BroadcastPanel';
import { ReplayPanel } from './ReplayPanel';
import { ReplayUploadPanel } from './ReplayUploadPanel';
import styles from './Studio.module.css';

/** A class before, during and after its broadcast. `status` is its BroadcastStatus. */
export function Studio({ sessionId, status }) {
  const { t } = useTranslation('live');
  const { state, problem, isEncoderInstalled } = status;
  if (state === 'cancelled') {
    return (
      <Panel>
        <EmptyState
          icon={<StopOutlined />}
          tone="neutral"
          title={t('cancelled.title')}
          message={t('cancelled.message')}
        />
      </Panel>
    );
  }

  const isOver = state === 'ended' || state === 'replay_ready';

  function renderVideo() {
    if (isOver) {
      return <ReplayPanel sessionId={sessionId} status={status} />;
    }
    if (canTransmit()) return <BroadcastPanel sessionId={sessionId} status={status} />;
    return (
      <Panel>
        <EmptyState
          icon={<WarningOutlined />}
          tone="warning"
          title={t('unsupported.title')}
          message={t('unsupported.message')}
        />
      </Panel>
    );
  }

  const isProblemTemporary = problem === 'media_disk_full' || problem === 'encoder_failed';
  return (
    <div className={styles.studio}>
      <div className={styles.main}>
        {!isEncoderInstalled && <Alert showIcon type="error" title={t('errors:encoder_missing')} />}
        {isProblemTemporary && <Alert showIcon type="warning" title={t(`problems.${problem}`)} />}
        {renderVideo()}
        {isOver && <WrittenReplies sessionId={sessionId} />}
        {isEncoderInstalled && status.canUploadReplay && (
          <ReplayUploadPanel sessionId={sessionId} state={state} />
        )}
      </div>
      <StudioChat sessionId={sessionId} />
    </div>
  );
}
