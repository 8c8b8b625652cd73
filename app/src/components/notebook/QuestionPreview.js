import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNotebookQuestion } from '../../hooks/useNotebookQuestion';
import { describeRichText } from '../richText/inlineMetrics';
import { RichText } from '../richText/RichText';
import { Skeleton, Text } from '../ui';

/** The stem of a notebook item, under the opening lines of its passage if it has one. */
export function QuestionPreview({ item, missingText }) {
  const { t } = useTranslation('notebook');
  const question = useNotebookQuestion(item);
  if (question === undefined) {
    return (
      <View accessible role="progressbar" aria-label={t('common:loading')} aria-busy>
        <Skeleton width="80%" height={24} />
      </View>
    );
  }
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
