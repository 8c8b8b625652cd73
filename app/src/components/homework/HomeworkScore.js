import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../styles';
import { ScoreRing } from '../charts/ScoreRing';
import { Badge, Card, Text, TextColumn } from '../ui';

export function HomeworkScore({ homework }) {
  const { t } = useTranslation('homework');
  const formatDate = useDateFormat();
  const { score, totalPoints, unmarkedCount, submittedAt } = homework;
  return (
    <Card style={styles.card}>
      <ScoreRing
        score={score}
        caption={t('outOf', homework)}
        progress={score / totalPoints}
        label={t('score', homework)}
      />
      <TextColumn style={styles.details}>
        <Text role="heading" variant="section">
          {t(unmarkedCount > 0 ? 'provisionalScore' : 'finalScore')}
        </Text>
        {unmarkedCount > 0 && (
          <Badge icon="timer-sand" label={t('unmarked', { count: unmarkedCount })} />
        )}
        <Text variant="caption" color="textMuted">
          {t('submittedAt', { time: formatDate(submittedAt, 'dateTime') })}
        </Text>
      </TextColumn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  details: { alignItems: 'flex-start', gap: 6 },
});
