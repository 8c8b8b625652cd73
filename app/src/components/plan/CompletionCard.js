import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { computeDonePercentToDate } from '../../domain/plan';
import { spacing } from '../../styles';
import { WeeklyCompletionChart } from '../charts/WeeklyCompletionChart';
import { Card, SectionHeader } from '../ui';

export function CompletionCard({ plan, today, weekIndex }) {
  const { t } = useTranslation('plan');
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('chart.title')}
        caption={t('chart.soFar', { percent: computeDonePercentToDate(plan, today) })}
      />
      <WeeklyCompletionChart weeks={plan.weeks} selectedIndex={weekIndex} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
});
