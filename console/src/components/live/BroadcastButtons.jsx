import { PoweroffOutlined, VideoCameraOutlined } from '@ant-design/icons';
import { App, Button, Flex } from 'antd';
import { useTranslation } from 'react-i18next';

export function BroadcastButtons({ status, capture, transmission }) {
  const { t } = useTranslation('live');
  const { modal } = App.useApp();
  const { phase } = transmission;
  const isLive = status.state === 'live';
  const start = () => transmission.start(capture.mixer.stream);

  /** The dialog closes at once, so the upload's progress stays in view. */
  async function confirmAction(actionName, runAction) {
    const isConfirmed = await modal.confirm({
      title: t(`${actionName}.title`),
      content: t(`${actionName}.message`),
      icon: null,
      centered: true,
      okText: t(`${actionName}.action`),
      okButtonProps: { danger: actionName === 'stop' },
      cancelText: t('cancel'),
    });
    if (isConfirmed) await runAction();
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
          onClick={isLive ? start : () => confirmAction('start', start)}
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
