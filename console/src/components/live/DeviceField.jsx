import { Alert, Button, Form, Select } from 'antd';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

/** Picks a camera or a microphone, and explains why it could not be opened. */
export function DeviceField({ label, input, onChange, children }) {
  const { t } = useTranslation('live');
  const id = useId();
  const { stream, errorName, devices, retry } = input;
  return (
    <Form.Item label={label} htmlFor={id}>
      <Select
        id={id}
        value={stream?.getTracks()[0].getSettings().deviceId}
        placeholder={errorName ? t('inputs.unavailable') : t('inputs.waiting')}
        disabled={devices.length === 0}
        options={devices.map((device) => ({ value: device.deviceId, label: device.label }))}
        onChange={onChange}
      />
      {children}
      {errorName && (
        <Alert
          type="error"
          style={{ marginTop: 8 }}
          title={t([`deviceErrors.${errorName}`, 'deviceErrors.other'])}
          action={
            <Button size="small" onClick={retry}>
              {t('tryAgain')}
            </Button>
          }
        />
      )}
    </Form.Item>
  );
}
