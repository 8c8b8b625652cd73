import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countStartedDays, findLargestShare, findPhase } from '../../domain/plan';
import { useTaskLabels } from '../../hooks/useTaskLabels';
import { spacing, useIsLargeText } from '../../styles';
import { Banner, Card, ProgressBar, Text } from '../ui';

/** The progress through each phase, and one sentence on how the time is divided. */
export function PhaseCard({ plan, today }) {
  const { t } = useTranslation('plan');
  const isLargeText = useIsLargeText();
  const { getSubjectName } = useTaskLabels();
  const currentPhase = findPhase(plan, today);
  const share = findLargestShare(plan);
  const strategy = share
    ? t('strategy.largestShare', {
        ...share,
        subject: getSubjectName(share.subject),
        level: t(`strategy.levels.${share.level}`),
      })
    : t('strategy.evenShares');

  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stackedPhases : styles.phases}>
        {plan.phases.map((phase) => (
          <View
            key={phase.name}
            style={[styles.phase, !isLargeText && { flexGrow: phase.dayCount }]}
          >
            <ProgressBar
              label={t(`phases.${phase.name}`)}
              progress={countStartedDays(phase, today) / phase.dayCount}
              style={styles.bar}
            />
            <Text variant="badge" color={phase === currentPhase ? 'primary' : 'text'}>
              {t(`phases.${phase.name}`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('dayCount', { count: phase.dayCount })}
            </Text>
          </View>
        ))}
      </View>
      <Banner tone="primary" icon="lightbulb-on-outline" message={strategy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  phases: { flexDirection: 'row', gap: spacing.xs },
  stackedPhases: { gap: spacing.md },
  phase: { flexShrink: 1 },
  bar: { marginBottom: spacing.sm },
});
