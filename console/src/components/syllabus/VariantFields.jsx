import { DeleteOutlined, PlusOutlined } from '@ant-design/icons';
import { Button, Flex, Form, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { CodeField } from './CodeField';
import { NameFields } from './NameFields';

const maxVariantCount = 10;

/** The `variants` of a subject. The first `savedCount` keep their codes, which profiles refer to. */
export function VariantFields({ savedCount }) {
  const { t } = useTranslation('syllabus');
  const form = Form.useFormInstance();

  function getCodesBefore(index) {
    return form
      .getFieldValue('variants')
      .slice(0, index)
      .map((variant) => variant?.code);
  }

  return (
    <Form.List name="variants">
      {(fields, { add, remove }) => (
        <>
          <Typography.Text strong>{t('variants')}</Typography.Text>
          <Typography.Paragraph type="secondary">{t('variantsHint')}</Typography.Paragraph>
          {fields.map(({ key, name: index }) => (
            <Flex
              key={key}
              gap={12}
              role="group"
              aria-label={t('variantNumber', { number: index + 1 })}
            >
              <CodeField
                name={[index, 'code']}
                placeholder="maths-1"
                isFixed={key < savedCount}
                getTakenCodes={() => getCodesBefore(index)}
              />
              <NameFields path={[index, 'name']} label={t('name')} />
              <Button
                type="text"
                aria-label={t('removeVariant')}
                icon={<DeleteOutlined />}
                onClick={() => remove(index)}
                style={{ marginTop: 28 }}
              />
            </Flex>
          ))}
          <Form.Item>
            <Button
              icon={<PlusOutlined aria-hidden />}
              disabled={fields.length >= maxVariantCount}
              onClick={() => add()}
            >
              {t('addVariant')}
            </Button>
          </Form.Item>
        </>
      )}
    </Form.List>
  );
}
