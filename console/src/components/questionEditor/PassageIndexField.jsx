import { Form, InputNumber } from 'antd';
import { useTranslation } from 'react-i18next';
import { limits } from '../../domain/question';

export function PassageIndexField({ value, onChange }) {
  const { t } = useTranslation('questions');
  return (
    <Form.Item label={t('passage.index')}>
      <InputNumber
        aria-label={t('passage.index')}
        min={1}
        max={limits.maxPassageIndex}
        precision={0}
        placeholder="1"
        value={value}
        onChange={onChange}
      />
    </Form.Item>
  );
}
