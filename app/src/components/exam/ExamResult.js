import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUserData } from '../../context/UserDataContext';
import { gradeExam, listTrendResults } from '../../domain/examScore';
import { useMockResults } from '../../hooks/useMockResults';
import { useObservable } from '../../hooks/useObservable';
import { hasUnsentRequest } from '../../storage/examRequests';
import { examSubmissionRequest } from '../../storage/requestKinds';
import { spacing } from '../../styles';
import { ScoreTrendChart } from '../charts/ScoreTrendChart';
import { AnswerGrid } from '../question/AnswerGrid';
import { Banner, Button, Card, Header, Screen, SectionHeader } from '../ui';
import { ResultHeadline } from './ResultHeadline';
import { ScoreBar } from './ScoreBar';
import { WeakChaptersCard } from './WeakChaptersCard';

/** A finished exam. It is graded on the device, so it shows offline too. */
export function ExamResult({ result, questions }) {
  const { t } = useTranslation('exam');
  const navigation = useNavigation();
  const { queue, refresh } = useUserData();
  const isWaitingToSend = useObservable(
    queue,
    (state) =>
      Boolean(state.pauseError) && hasUnsentRequest(state, examSubmissionRequest, result.id),
  );
  const { items, sections, score, selfMarkedScore } = gradeExam(result, questions);
  const gradedResult = { ...result, score, selfMarkedScore };
  const trendResults = listTrendResults(useMockResults().results, gradedResult);
  const previous = trendResults.at(-2);

  const listIndexes = (status) =>
    items.filter((item) => item.status === status).map((item) => item.index);
  const unmarkedIndexes = listIndexes('unmarked');
  const wrongIndexes = listIndexes('wrong');
  const isComparable = unmarkedIndexes.length === 0 && previous?.fullMarks === result.fullMarks;
  const isAutoSubmitted = Date.parse(result.submittedAt) >= Date.parse(result.deadlineAt);
  const openReview = (params) =>
    navigation.navigate('MockReview', { resultId: result.id, ...params });

  const mainAction =
    unmarkedIndexes.length > 0
      ? { labelKey: 'result.markWritten', indexes: unmarkedIndexes }
      : { labelKey: 'result.reviewWrong', indexes: wrongIndexes };
  const hasMainAction = mainAction.indexes.length > 0;
  const footer = (
    <View style={styles.actions}>
      <Button
        label={t('result.allExplanations')}
        variant={hasMainAction ? 'secondary' : 'primary'}
        onPress={() => openReview({})}
        style={styles.action}
      />
      {hasMainAction && (
        <Button
          label={t(mainAction.labelKey, { count: mainAction.indexes.length })}
          onPress={() => openReview({ indexes: mainAction.indexes })}
          style={styles.action}
        />
      )}
    </View>
  );

  return (
    <Screen
      header={<Header leading="close" title={t('result.title')} />}
      footer={footer}
      onRefresh={refresh}
    >
      {isWaitingToSend && <Banner icon="cloud-upload-outline" message={t('result.unsent')} />}
      {isAutoSubmitted && (
        <Banner tone="primary" icon="timer-outline" message={t('result.autoSubmitted')} />
      )}
      <ResultHeadline result={gradedResult} previous={isComparable ? previous : undefined} />
      <Card style={styles.card}>
        <SectionHeader title={t('result.sections')} />
        {sections.map(({ name, type, score: sectionScore, totalPoints, isUnmarked }, index) => (
          <ScoreBar
            key={index}
            label={
              type === 'written'
                ? t(isUnmarked ? 'result.unmarkedSection' : 'result.selfMarkedSection', { name })
                : name
            }
            score={sectionScore}
            totalPoints={totalPoints}
            isPending={isUnmarked}
          />
        ))}
      </Card>
      <Card style={styles.card}>
        <SectionHeader title={t('result.answers')} caption={t('result.answersHint')} />
        <AnswerGrid cells={items} onSelect={(startPosition) => openReview({ startPosition })} />
      </Card>
      {trendResults.length > 1 && (
        <Card style={styles.card}>
          <SectionHeader title={t('result.trend')} caption={t('result.trendHint')} />
          <ScoreTrendChart results={trendResults} />
        </Card>
      )}
      <WeakChaptersCard items={items} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
