import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getTotalScore } from '../../domain/examScore';
import { useDateFormat } from '../../hooks/useDateFormat';
import { ListCard, ListRow, SectionHeader } from '../ui';

/**
 * The finished ones of `results`, newest first. Renders nothing when there are none.
 * `showsPaperTitles` is for results of several papers.
 */
export function PastResults({ results, title, showsPaperTitles = false }) {
  const { t } = useTranslation('exam');
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const finishedResults = results.filter(({ state }) => state !== 'open').reverse();
  if (finishedResults.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {finishedResults.map((result) => (
          <ListRow
            key={result.id}
            title={formatDate(result.startedAt, 'dateTime')}
            subtitle={showsPaperTitles ? result.title : undefined}
            value={
              result.isPending
                ? t('state.pending')
                : `${getTotalScore(result)} / ${result.fullMarks}`
            }
            onPress={() => navigation.navigate('MockExam', { resultId: result.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
