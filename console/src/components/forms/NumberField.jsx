import { Form, InputNumber } from 'antd';
import { useTranslation } from 'react-i18next';

/** A required number. A value outside `min` to `max` gets an error, where InputNumber would clamp it. */
export function NumberField({ min, max, precision = 0, suffix, ...itemProps }) {
  const { t } = useTranslation();
  const rules = [
    { required: true, type: 'number', min, max, message: t('numberRange', { min, max }) },
  ];
  return (
    <Form.Item rules={rules} style={{ flex: 1 }} {...itemProps}>
      <InputNumber precision={precision} suffix={suffix} style={{ width: '100%' }} />
    </Form.Item>
  );
}
