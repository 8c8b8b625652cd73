import { Form, Input } from 'antd';
import { useTranslation } from 'react-i18next';

const codePattern = /^[a-z][a-z0-9]*(-[a-z0-9]+)*$/;
const maxCodeLength = 40;

/** The code of a subject or variant. `getTakenCodes()` returns the codes that it must differ from. */
export function CodeField({ name, placeholder, isFixed = false, getTakenCodes }) {
  const { t } = useTranslation('syllabus');

  async function checkUnique(_rule, code) {
    if (code && getTakenCodes().includes(code)) throw new Error(t('codeTaken'));
  }

  const rules = [
    { required: true, pattern: codePattern, message: t('codeFormat') },
    { validator: checkUnique },
  ];
  return (
    <Form.Item name={name} label={t('code')} rules={rules} style={{ flex: 1 }}>
      <Input
        readOnly={isFixed}
        variant={isFixed ? 'filled' : 'outlined'}
        placeholder={placeholder}
        maxLength={maxCodeLength}
        spellCheck={false}
      />
    </Form.Item>
  );
}
