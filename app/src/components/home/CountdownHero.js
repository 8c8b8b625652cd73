import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDays } from '../../domain/calendarDate';
import { countDone, countStartedDays, findPhase, listTasksOn } from '../../domain/plan';
import { spacing } from '../../styles';
import { HeroCard, ProgressRing, Text } from '../ui';

const maxRingFontScale = 1.2;

/** The days left until the exam, the current phase, and the progress through today's tasks. */
export function CountdownHero({ plan, today }) {
  const { t } = useTranslation('home');
  const dayCount = countDays(today, plan.examDate);
  const phase = findPhase(plan, today);
  const tasks = listTasksOn(plan, today);
  const doneCount = countDone(tasks);

  return (
    <HeroCard style={styles.card}>
      <View accessible style={styles.text}>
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
      </View>
      <ProgressRing
        progress={doneCount / Math.max(tasks.length, 1)}
        label={t('todayProgress', { doneCount, taskCount: tasks.length })}
        color="onHero"
        trackColor="heroTrack"
      >
        <Text variant="row" weight="bold" color="onHero" maxFontSizeMultiplier={maxRingFontScale}>
          {`${doneCount}/${tasks.length}`}
        </Text>
        <Text
          variant="caption"
          color="onHero"
          maxFontSizeMultiplier={maxRingFontScale}
          style={styles.ringCaption}
        >
          {t('today')}
        </Text>
      </ProgressRing>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  countdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  ringCaption: { marginTop: -spacing.xs },
});
