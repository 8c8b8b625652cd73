import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDays } from '../../domain/calendarDate';
import { countDone, countStartedDays, findPhase, listTasksOn } from '../../domain/plan';
import { spacing } from '../../styles';
import { HeroCard, ProgressRing, Text, TextColumn } from '../ui';

/** The days left until the exam, the current phase, and the progress through today's tasks. */
export function CountdownHero({ plan, today }) {
  const { t } = useTranslation('home');
  const dayCount = countDays(today, plan.examDate);
  const phase = findPhase(plan, today);
  const tasks = listTasksOn(plan, today);
  const doneCount = countDone(tasks);

  return (
    <HeroCard style={styles.card}>
      <TextColumn accessible>
        <View style={styles.countdown}>
          <Text variant="display" color="onHero" tabular>
            {dayCount}
          </Text>
          <Text color="onHero">{t('daysToExam', { count: dayCount })}</Text>
        </View>
        {phase && (
          <Text variant="caption" color="onHeroMuted">
            {t('phaseDay', {
              phase: t(`plan:phases.${phase.name}`),
              day: countStartedDays(phase, today),
              dayCount: phase.dayCount,
            })}
          </Text>
        )}
      </TextColumn>
      <ProgressRing
        growsWithText
        progress={doneCount / Math.max(tasks.length, 1)}
        label={t('todayProgress', { doneCount, taskCount: tasks.length })}
        color="onHero"
        trackColor="heroTrack"
      >
        <Text variant="row" weight="bold" color="onHero">
          {`${doneCount}/${tasks.length}`}
        </Text>
        <Text variant="caption" color="onHero" style={styles.ringCaption}>
          {t('today')}
        </Text>
      </ProgressRing>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  countdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  ringCaption: { marginTop: -spacing.xs },
});
