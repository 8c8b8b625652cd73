import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { summarizeSession } from '../../domain/practiceSession';
import { useNotebook } from '../../hooks/useNotebook';
import { spacing } from '../../styles';
import { ScoreRing } from '../charts/ScoreRing';
import { Badge, Card, Text, TextColumn } from '../ui';

function getHeadlineKey({ answeredCount, wrongCount }) {
  if (answeredCount === 0) return 'summary.noneAnswered';
  return wrongCount === 0 ? 'summary.allCorrect' : 'summary.accuracy';
}

export function ScoreCard({ session, questions }) {
  const { t } = useTranslation('practice');
  const notebookItems = useNotebook().data ?? [];
  const summary = summarizeSession(session);
  const { answeredCount, correctCount, wrongCount, unansweredCount } = summary;
  const accuracy = answeredCount === 0 ? 0 : correctCount / answeredCount;
  const masteredCount = notebookItems.filter(
    (item) => item.mastered && questions.some((question) => question.id === item.questionId),
  ).length;
  return (
    <Card style={styles.card}>
      <ScoreRing
        score={correctCount}
        caption={t('summary.outOf', { answeredCount })}
        progress={accuracy}
        label={t('summary.correctOf', { correctCount, answeredCount })}
      />
      <TextColumn style={styles.details}>
        <Text role="heading" variant="section">
          {t(getHeadlineKey(summary), { percent: Math.round(accuracy * 100) })}
        </Text>
        {session.isRedo && masteredCount > 0 && (
          <Badge
            tone="success"
            icon="check-decagram-outline"
            label={t('summary.mastered', { count: masteredCount })}
          />
        )}
        {wrongCount > 0 && (
          <Badge
            tone="danger"
            icon="notebook-outline"
            label={t('summary.inNotebook', { count: wrongCount })}
          />
        )}
        <Text variant="caption" color="textMuted">
          {t('summary.counts', { correctCount, wrongCount, unansweredCount })}
        </Text>
      </TextColumn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  details: { alignItems: 'flex-start', gap: 6 },
});
