import { sumMarks } from '@ashore/common/sumMarks.js';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getTotalScore } from '../../domain/examScore';
import { useProfile } from '../../hooks/useProfile';
import { useSubjects } from '../../hooks/useSubjects';
import { spacing } from '../../styles';
import { ScoreRing } from '../charts/ScoreRing';
import { Badge, Card, Text, TextColumn } from '../ui';

function describeRank(t, rank) {
  const percent = Math.floor((100 * rank.lowerCount) / rank.studentCount);
  return t('result.rank', { percent, studentCount: rank.studentCount });
}

function describeTimeUsed(t, { startedAt, submittedAt }) {
  const totalMinutes = differenceInMinutes(submittedAt, startedAt, { roundingMethod: 'ceil' });
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return t(hours > 0 ? 'result.hoursUsed' : 'result.minutesUsed', { hours, minutes });
}

/** The score ring. `result` holds the device's scores; `previous` is a comparable result, if any. */
export function ResultHeadline({ result, previous }) {
  const { t } = useTranslation('exam');
  const targetTier = useProfile().data?.targetTier;
  const subject = useSubjects().data?.items.find(({ code }) => code === result.subject);
  const { fullMarks, score, selfMarkedScore, rank } = result;
  const total = getTotalScore(result);
  const change = previous && sumMarks([total, -getTotalScore(previous)]);
  const target = subject?.fullMarks === fullMarks && subject.targetScores[targetTier];
  const notes = [
    selfMarkedScore > 0 && t('result.split', { score, selfMarkedScore }),
    rank && describeRank(t, rank),
    target && t('result.target', { target }),
    describeTimeUsed(t, result),
  ];
  return (
    <Card style={styles.card}>
      <ScoreRing
        score={total}
        caption={t('result.outOf', { fullMarks })}
        progress={total / fullMarks}
        label={t('result.score', { total, fullMarks })}
      />
      <TextColumn style={styles.details}>
        <Text role="heading" variant="section">
          {result.title}
        </Text>
        {Boolean(change) && (
          <Badge
            tone={change > 0 ? 'success' : 'warning'}
            icon={change > 0 ? 'trending-up' : 'trending-down'}
            label={t(change > 0 ? 'result.gain' : 'result.loss', { marks: Math.abs(change) })}
          />
        )}
        {notes.filter(Boolean).map((note) => (
          <Text key={note} variant="caption" color="textMuted">
            {note}
          </Text>
        ))}
      </TextColumn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  details: { alignItems: 'flex-start', gap: spacing.xs },
});
