import { Checkbox, Form } from 'antd';
import { useTranslation } from 'react-i18next';

export function KeepOutField({ inPracticeBank, isDisabled, onChange }) {
  const { t } = useTranslation('questions');
  return (
    <Form.Item extra={t('editor.keepOutHint')}>
      <Checkbox
        checked={!inPracticeBank}
        disabled={isDisabled}
        onChange={(event) => onChange(!event.target.checked)}
      >
        {t('editor.keepOut')}
      </Checkbox>
    </Form.Item>
  );
}
