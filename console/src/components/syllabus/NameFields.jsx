import { Flex, Form, Input } from 'antd';
import { useTranslation } from 'react-i18next';

const maxNameLength = 200;

/** The Chinese and English inputs of the LocalizedName at `path`. */
export function NameFields({ path, label, autoFocus = false }) {
  const { t } = useTranslation('syllabus');
  return (
    <Flex gap={12} flex={2}>
      {['zh', 'en'].map((language, index) => (
        <Form.Item
          key={language}
          name={[...path, language]}
          label={t(`inLanguage.${language}`, { label })}
          rules={[{ required: true, whitespace: true }]}
          style={{ flex: 1 }}
        >
          <Input lang={language} maxLength={maxNameLength} autoFocus={autoFocus && index === 0} />
        </Form.Item>
      ))}
    </Flex>
  );
}
