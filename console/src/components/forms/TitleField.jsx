import { Form, Input } from 'antd';
import { useTranslation } from 'react-i18next';

export const maxTitleLength = 100;

/** The `title` of a course, session or homework, as the first field of its dialog. */
export function TitleField() {
  const { t } = useTranslation();
  return (
    <Form.Item name="title" label={t('titleLabel')} rules={[{ required: true, whitespace: true }]}>
      <Input autoFocus maxLength={maxTitleLength} autoComplete="off" />
    </Form.Item>
  );
}
