import { Form, Input, InputNumber } from 'antd';
import { useTranslation } from 'react-i18next';
import { limits } from '../../domain/question';
import { ChapterSelect } from '../questions/ChapterSelect';
import styles from './questionEditor.module.css';

export function DetailFields({ subjectCode, content, update }) {
  const { t } = useTranslation('questions');

  function renderNumber(field, inputProps) {
    const label = t(`sections.${field}`);
    return (
      <Form.Item label={label}>
        <InputNumber
          aria-label={label}
          value={content[field]}
          onChange={(value) => update({ [field]: value })}
          style={{ width: '100%' }}
          {...inputProps}
        />
      </Form.Item>
    );
  }

  return (
    <div className={styles.details}>
      <Form.Item label={t('sections.chapter')}>
        <ChapterSelect
          subjectCode={subjectCode}
          placeholder={t('form.unsorted')}
          value={content.chapterId}
          onChange={(chapterId) => update({ chapterId })}
        />
      </Form.Item>
      {renderNumber('points', {
        min: 0.1,
        max: limits.maxPoints,
        placeholder: content.type === 'written' ? '10' : '1',
      })}
      {renderNumber('examYear', {
        min: limits.minExamYear,
        max: limits.maxExamYear,
        precision: 0,
        placeholder: t('form.pastPapersOnly'),
      })}
      <Form.Item label={t('sections.sourcePaper')}>
        <Input
          aria-label={t('sections.sourcePaper')}
          maxLength={limits.maxSourcePaperLength}
          value={content.sourcePaper}
          onChange={(event) => update({ sourcePaper: event.target.value })}
        />
      </Form.Item>
    </div>
  );
}
