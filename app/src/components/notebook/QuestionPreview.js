import { useTranslation } from 'react-i18next';

import { useNotebookQuestion } from '../../hooks/useNotebookQuestion';
import { describeRichText } from '../richText/inlineMetrics';
import { RichText } from '../richText/RichText';
import { Skeleton, Text } from '../ui';

/** The stem of a notebook item, under the opening lines of its passage if it has one. */
export function QuestionPreview({ item, missingText }) {
  const { t } = useTranslation('notebook');
  const question = useNotebookQuestion(item);
  if (question === undefined) return <Skeleton width="80%" height={24} />;
  if (question === null)
    return <Text color="textMuted">{missingText ?? t('questionMissing')}</Text>;
  return (
    <>
      {question.passage && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {describeRichText(question.passage.text)}
        </Text>
      )}
      <RichText
        variant="option"
        text={question.stem || t('passageQuestion', { index: question.passageIndex })}
      />
    </>
  );
}
