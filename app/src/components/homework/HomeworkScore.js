import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../styles';
import { Badge, Card, ProgressRing, Text } from '../ui';

export function HomeworkScore({ homework }) {
  const { t } = useTranslation('homework');
  const formatDate = useDateFormat();
  const { score, totalPoints, unmarkedCount, submittedAt } = homework;
  return (
    <Card style={styles.card}>
      <ProgressRing
        size={104}
        strokeWidth={9}
        progress={score / totalPoints}
        label={t('score', homework)}
      >
        <Text variant="title" maxFontSizeMultiplier={1.3} tabular>
          {score}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('outOf', homework)}
        </Text>
      </ProgressRing>
      <View style={styles.details}>
        <Text role="heading" variant="section">
          {t(unmarkedCount > 0 ? 'provisionalScore' : 'finalScore')}
        </Text>
        {unmarkedCount > 0 && (
          <Badge icon="timer-sand" label={t('unmarked', { count: unmarkedCount })} />
        )}
        <Text variant="caption" color="textMuted">
          {t('submittedAt', {
            time: `${formatDate(submittedAt, 'shortDayMonth')} ${formatDate(submittedAt, 'time')}`,
          })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
