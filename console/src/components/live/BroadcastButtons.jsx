import { PoweroffOutlined, VideoCameraOutlined } from '@ant-design/icons';
import { Button, Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';

export function BroadcastButtons({ status, capture, transmission }) {
  const { t } = useTranslation('live');
  const confirm = useConfirm();
  const { phase } = transmission;
  const isLive = status.state === 'live';
  const startTransmission = () => transmission.start(capture.mixer.stream);

  function confirmAction(actionName, runAction) {
    confirm({
      title: t(`${actionName}.title`),
      message: t(`${actionName}.message`),
      actionLabel: t(`${actionName}.action`),
      isDanger: actionName === 'stop',
      // Not awaited: the dialog closes at once, so the upload's progress stays in view.
      onConfirm() {
        runAction();
      },
    });
  }

  return (
    <Flex gap="small">
      {(phase === 'idle' || phase === 'starting') && (
        <Button
          type="primary"
          size="large"
          icon={<VideoCameraOutlined aria-hidden />}
          disabled={!capture.isReady || !status.isEncoderInstalled}
          loading={phase === 'starting'}
          onClick={isLive ? startTransmission : () => confirmAction('start', startTransmission)}
        >
          {isLive ? t('resume.action') : t('start.action')}
        </Button>
      )}
      {isLive && phase !== 'starting' && (
        <Button
          danger
          size="large"
          icon={<PoweroffOutlined aria-hidden />}
          loading={phase === 'stopping'}
          onClick={() => confirmAction('stop', transmission.stop)}
        >
          {t('stop.action')}
        </Button>
      )}
    </Flex>
  );
}
