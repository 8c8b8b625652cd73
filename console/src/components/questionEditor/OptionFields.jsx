import { CloseOutlined, PlusOutlined } from '@ant-design/icons';
import { Button, Checkbox, Flex, Form, Radio, Typography } from 'antd';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { limits, optionLetters, removeOption } from '../../domain/question';
import { RichTextInput } from '../richText/RichTextInput';
import styles from './questionEditor.module.css';

export function OptionFields({ content, update, missingFields }) {
  const { t } = useTranslation('questions');
  const groupName = useId();
  const { type, options, answer } = content;
  const KeyControl = type === 'single' ? Radio : Checkbox;
  const errors = [
    missingFields.includes('options') && t('form.emptyOption'),
    missingFields.includes('answer') && t('form.noKey'),
  ].filter(Boolean);

  function toggleKey(letter, isChecked) {
    const otherKeys = type === 'single' ? [] : answer.filter((key) => key !== letter);
    update({ answer: isChecked ? [...otherKeys, letter].sort() : otherKeys });
  }

  function renderOption(text, index) {
    const letter = optionLetters[index];
    return (
      <Flex key={letter} gap={4} align="start">
        <KeyControl
          name={groupName}
          className={styles.key}
          aria-label={t('form.isKey', { letter })}
          checked={answer.includes(letter)}
          onChange={(event) => toggleKey(letter, event.target.checked)}
        >
          {letter}
        </KeyControl>
        <RichTextInput
          label={t('form.option', { letter })}
          minRows={1}
          maxLength={limits.maxOptionLength}
          status={missingFields.includes('options') && !text.trim() ? 'error' : undefined}
          value={text}
          onChange={(option) => update({ options: options.with(index, option) })}
        />
        <Button
          type="text"
          aria-label={t('form.removeOption', { letter })}
          icon={<CloseOutlined />}
          disabled={options.length <= limits.minOptionCount}
          onClick={() => update(removeOption(content, index))}
        />
      </Flex>
    );
  }

  return (
    <Form.Item label={t(`form.optionsLabel.${type}`)}>
      <Flex vertical gap="small">
        {options.map(renderOption)}
        {errors.length > 0 && (
          <Typography.Text type="danger" role="alert">
            {errors.join(' ')}
          </Typography.Text>
        )}
        <Button
          type="dashed"
          icon={<PlusOutlined aria-hidden />}
          disabled={options.length >= limits.maxOptionCount}
          onClick={() => update({ options: [...options, ''] })}
        >
          {t('form.addOption')}
        </Button>
      </Flex>
    </Form.Item>
  );
}
