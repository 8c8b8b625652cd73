import { DesktopOutlined } from '@ant-design/icons';
import { Button, Form, Segmented } from 'antd';
import { useTranslation } from 'react-i18next';
import { AudioLevel } from './AudioLevel';
import { DeviceField } from './DeviceField';
import styles from './InputSettings.module.css';

const layouts = ['camera', 'screen', 'both'];

export function InputSettings({ capture }) {
  const { t } = useTranslation('live');
  const { settings, updateSettings, camera, microphone, screen } = capture;
  return (
    <Form layout="vertical" className={styles.settings}>
      <Form.Item label={t('inputs.layout')} className={styles.layout}>
        <Segmented
          block
          aria-label={t('inputs.layout')}
          value={settings.layout}
          options={layouts.map((value) => ({ value, label: t(`inputs.${value}`) }))}
          onChange={(layout) => updateSettings({ layout })}
        />
      </Form.Item>
      {settings.layout !== 'screen' && (
        <DeviceField
          label={t('inputs.camera')}
          input={camera}
          onChange={(cameraId) => updateSettings({ cameraId })}
        />
      )}
      {settings.layout !== 'camera' && (
        <Form.Item
          label={t('inputs.screen')}
          validateStatus={screen.errorName && !screen.stream ? 'error' : undefined}
          help={screen.errorName && !screen.stream ? t('inputs.screenNotShared') : undefined}
        >
          <Button block icon={<DesktopOutlined aria-hidden />} onClick={capture.shareScreen}>
            {screen.stream ? t('inputs.changeScreen') : t('inputs.shareScreen')}
          </Button>
        </Form.Item>
      )}
      <DeviceField
        label={t('inputs.microphone')}
        input={microphone}
        onChange={(microphoneId) => updateSettings({ microphoneId })}
      >
        {microphone.stream && <AudioLevel mixer={capture.mixer} />}
      </DeviceField>
    </Form>
  );
}
