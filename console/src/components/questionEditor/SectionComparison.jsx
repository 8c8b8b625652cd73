import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Flex, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { isChoice, optionLetters } from '../../domain/question';
import { useSubjects } from '../../hooks/useSubjects';
import { RichText } from '../richText/RichText';
import { getToneStyle } from '../ui/toneStyle';
import styles from './questionEditor.module.css';

/** One section of a question in several contents, side by side. A side is `{label, tone, content}`. */
export function SectionComparison({ section, sides, badge }) {
  const { t } = useTranslation('questions');
  const localizeName = useLocalizedName();
  const chapters = useSubjects().data?.flatMap((subject) => subject.chapters) ?? [];

  function describeAnswer({ type, options, answer, acceptedAnswers }) {
    const keyLines = isChoice(type)
      ? [t('preview.answerIs', { letters: answer.join('') })]
      : answer.map((key, index) => [key, ...(acceptedAnswers[index] ?? [])].join(' | '));
    const optionLines = options.map((option, index) => `${optionLetters[index]}. ${option}`);
    return [t(`types.${type}`), ...optionLines, ...keyLines].join('\n');
  }

  function describeSection(content) {
    if (section === 'answer') return describeAnswer(content);
    if (section === 'chapter')
      return localizeName(chapters.find(({ id }) => id === content.chapterId)?.name);
    if (section === 'passage' && content.passage) {
      return `${t('preview.position', { number: content.passageIndex ?? 1 })}\n${content.passage}`;
    }
    return String(content[section] ?? '');
  }

  return (
    <div>
      <Flex gap="small" align="center">
        <Typography.Text strong>{t(`sections.${section}`)}</Typography.Text>
        {badge}
      </Flex>
      <div className={styles.comparison}>
        {sides.map(({ label, tone, content }) => (
          <div key={label} style={getToneStyle(tone)}>
            <p className={styles.sideLabel}>{label}</p>
            <div className={styles.sideText}>
              <RichText text={describeSection(content) || t('history.blank')} />
            </div>
          </div>
        ))}
      </div>
    </div>
  );
}
