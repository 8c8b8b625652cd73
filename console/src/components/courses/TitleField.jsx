import { Form, Input } from 'antd';
import { useTranslation } from 'react-i18next';

export const maxTitleLength = 100;

/** The first field of a course's or a session's form. */
export function TitleField() {
  const { t } = useTranslation('courses');
  return (
    <Form.Item name="title" label={t('titleLabel')} rules={[{ required: true, whitespace: true }]}>
      <Input autoFocus maxLength={maxTitleLength} autoComplete="off" />
    </Form.Item>
  );
}
