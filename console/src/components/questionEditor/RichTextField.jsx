import { Form } from 'antd';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { RichTextInput } from '../richText/RichTextInput';

/** A labelled RichTextInput. Other props go to the input. */
export function RichTextField({ label, hint, isMissing, ...inputProps }) {
  const { t } = useTranslation();
  const id = useId();
  return (
    <Form.Item
      label={label}
      htmlFor={id}
      extra={hint}
      validateStatus={isMissing ? 'error' : undefined}
      help={isMissing ? t('required') : undefined}
    >
      <RichTextInput id={id} label={label} minRows={3} aria-invalid={isMissing} {...inputProps} />
    </Form.Item>
  );
}
