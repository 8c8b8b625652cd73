import { CheckOutlined } from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { isChoice, optionLetters } from '../../domain/question';
import { RichText } from '../richText/RichText';
import { Badge } from '../ui';
import styles from './QuestionPreview.module.css';

/** A question as the app lays it out. `content` is the API's QuestionContent or form content. */
export function QuestionPreview({ content, showsAnswer = true }) {
  const { t } = useTranslation('questions');
  const { type, passage, passageIndex, stem, options, answer, explanation } = content;

  function getBlankLabel(index) {
    return answer.length > 1 ? t('form.blank', { number: index + 1 }) : t('preview.yourAnswer');
  }

  function renderOption(text, index) {
    const letter = optionLetters[index];
    const isKey = showsAnswer && answer.includes(letter);
    return (
      <div key={letter} className={styles.option} data-key={isKey} data-type={type}>
        <span className={styles.letter}>{letter}</span>
        <RichText isDisplayStyle text={text} />
        {isKey && <CheckOutlined aria-label={t('preview.correct')} />}
      </div>
    );
  }

  function renderKey(text, index) {
    const label = type === 'written' ? t('form.modelAnswer') : t('preview.answer');
    return (
      <div key={index}>
        <p className={styles.label}>{answer.length > 1 ? getBlankLabel(index) : label}</p>
        <RichText text={text} />
      </div>
    );
  }

  return (
    <div className={styles.question}>
      {passage && (
        <div className={styles.passage} tabIndex={0}>
          <p className={styles.label}>{t('preview.position', { number: passageIndex ?? 1 })}</p>
          <RichText text={passage} activeBlank={passageIndex ?? 1} />
        </div>
      )}
      <div className={styles.heading}>
        <Badge tone="primary">{t(`types.${type}`)}</Badge>
        {Boolean(content.examYear) && (
          <Badge tone="warning">{t('pastPaper', { year: content.examYear })}</Badge>
        )}
        {content.sourcePaper}
      </div>
      <div className={styles.stem} data-empty={stem === ''}>
        <RichText isDisplayStyle text={stem || t('preview.noStem')} />
      </div>
      {options.map(renderOption)}
      {!isChoice(type) &&
        !showsAnswer &&
        answer.map((_, index) => (
          <p key={index} className={styles.answerField} data-type={type}>
            {getBlankLabel(index)}
          </p>
        ))}
      {showsAnswer && (
        <div className={styles.feedback}>
          {isChoice(type) && answer.length > 0 && (
            <p className={styles.verdict}>{t('preview.answerIs', { letters: answer.join('') })}</p>
          )}
          {!isChoice(type) && answer.map(renderKey)}
          <div>
            <p className={styles.label}>{t('sections.explanation')}</p>
            <RichText text={explanation || t('preview.noExplanation')} />
          </div>
        </div>
      )}
    </div>
  );
}
