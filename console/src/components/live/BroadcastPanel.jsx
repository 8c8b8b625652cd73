import { Alert, Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { useCapture } from '../../hooks/useCapture';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTransmission } from '../../hooks/useTransmission';
import { getErrorMessage } from '../../locales/errorMessages';
import { Panel, UnsavedChangesGuard } from '../ui';
import { BroadcastButtons } from './BroadcastButtons';
import { InputSettings } from './InputSettings';
import { BroadcastPreview } from './BroadcastPreview';
import { UploadHealth } from './UploadHealth';

export function BroadcastPanel({ sessionId, status }) {
  const { t } = useTranslation('live');
  const formatDate = useDateFormat();
  const capture = useCapture();
  const transmission = useTransmission(sessionId);
  const { phase, health, refusal } = transmission;
  const isSending = phase === 'sending' || phase === 'stopping';

  return (
    <>
      {status.state === 'live' && phase === 'idle' && (
        <Alert
          showIcon
          type="warning"
          title={refusal ? getErrorMessage(refusal) : t('resume.title')}
          description={t('resume.message', { time: formatDate(status.endsAt, 'time') })}
        />
      )}
      <Panel>
        <Flex vertical gap="middle">
          <BroadcastPreview
            capture={capture}
            recordedSeconds={isSending ? status.recordedSeconds : null}
          />
          <Flex wrap justify="space-between" align="center" gap="middle">
            <UploadHealth phase={phase} health={health} isReady={capture.isReady} />
            <BroadcastButtons status={status} capture={capture} transmission={transmission} />
          </Flex>
          <InputSettings capture={capture} />
        </Flex>
      </Panel>
      <UnsavedChangesGuard isDirty={isSending} textKey="live:leave" />
    </>
  );
}
