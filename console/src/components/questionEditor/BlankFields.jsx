import { CloseOutlined, PlusOutlined } from '@ant-design/icons';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Button, Flex, Form, Input, Select, Tag, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { fetchDerivedAnswers } from '../../api/questionApi';
import { limits } from '../../domain/question';
import { useApiClient } from '../../hooks/useApiClient';
import styles from './questionEditor.module.css';

export function BlankFields({ content, update, missingFields }) {
  const { t } = useTranslation('questions');
  const client = useApiClient();
  const { answer, acceptedAnswers } = content;
  const derivedAnswers = useQuery({
    queryKey: ['derivedAnswers', answer],
    queryFn: ({ signal }) => fetchDerivedAnswers(client, answer, signal),
    placeholderData: keepPreviousData,
  });

  function removeBlank(index) {
    update({
      answer: answer.toSpliced(index, 1),
      acceptedAnswers: acceptedAnswers.toSpliced(index, 1),
    });
  }

  function renderBlank(key, index) {
    const number = index + 1;
    const isMissing = missingFields.includes('answer') && !key.trim();
    const derivedForms = derivedAnswers.data?.[index] ?? [];
    return (
      <Flex key={index} vertical gap="small" className={styles.blank}>
        <Flex gap={4}>
          <Input
            prefix={
              <Typography.Text type="secondary" style={{ marginInlineEnd: 8 }}>
                {t('form.blank', { number })}
              </Typography.Text>
            }
            aria-label={t('form.blankKey', { number })}
            maxLength={limits.maxBlankLength}
            status={isMissing ? 'error' : undefined}
            value={key}
            onChange={(event) => update({ answer: answer.with(index, event.target.value) })}
          />
          <Button
            type="text"
            aria-label={t('form.removeBlank', { number })}
            icon={<CloseOutlined />}
            disabled={answer.length === 1}
            onClick={() => removeBlank(index)}
          />
        </Flex>
        {isMissing && (
          <Typography.Text type="danger" role="alert">
            {t('required')}
          </Typography.Text>
        )}
        {derivedForms.length > 0 && (
          <Flex wrap gap={4} align="center">
            <Typography.Text type="secondary">{t('form.derivedForms')}</Typography.Text>
            {derivedForms.map((form) => (
              <Tag key={form} variant="outlined">
                {form}
              </Tag>
            ))}
          </Flex>
        )}
        <Select
          mode="tags"
          aria-label={t('form.acceptedForms', { number })}
          placeholder={t('form.acceptedFormsHint')}
          suffixIcon={null}
          notFoundContent={null}
          maxCount={limits.maxAcceptedFormCount}
          value={acceptedAnswers[index]}
          onChange={(forms) => update({ acceptedAnswers: acceptedAnswers.with(index, forms) })}
        />
      </Flex>
    );
  }

  return (
    <Form.Item label={t('form.blanks')}>
      <Flex vertical gap="small">
        {answer.map(renderBlank)}
        <Button
          type="dashed"
          icon={<PlusOutlined aria-hidden />}
          disabled={answer.length >= limits.maxBlankCount}
          onClick={() =>
            update({ answer: [...answer, ''], acceptedAnswers: [...acceptedAnswers, []] })
          }
        >
          {t('form.addBlank')}
        </Button>
      </Flex>
    </Form.Item>
  );
}
