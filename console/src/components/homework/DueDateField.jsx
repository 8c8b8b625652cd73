import { DatePicker, Form } from 'antd';
import { useTranslation } from 'react-i18next';

export function DueDateField() {
  const { t } = useTranslation('homework');
  return (
    <Form.Item name="dueAt" label={t('due')} rules={[{ required: true }]}>
      <DatePicker
        showTime
        format="YYYY-MM-DD HH:mm"
        needConfirm={false}
        style={{ width: '100%' }}
      />
    </Form.Item>
  );
}
