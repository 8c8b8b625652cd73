import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shiftDate } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles, spacing } from '../../styles';
import { Badge } from '../ui';
import { ExplainedCard } from './ExplainedCard';

const visibleDayCount = 28;

export function StudyDaysCard({ progress: { studyDays, streakDayCount } }) {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  const today = useToday();
  const studyDates = new Set(studyDays.map(({ date }) => date));
  const dates = Array.from({ length: visibleDayCount }, (_, index) =>
    shiftDate(today, index + 1 - visibleDayCount),
  );
  const count = dates.filter((date) => studyDates.has(date)).length;

  return (
    <ExplainedCard title={t('days.title')} explanation={t('days.explanation', { visibleDayCount })}>
      <View style={styles.badges}>
        <Badge icon="fire" tone="warning" label={t('days.streak', { count: streakDayCount })} />
        <Badge icon="calendar-check-outline" label={t('days.total', { count: studyDays.length })} />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('days.recent', { count, visibleDayCount })}
        style={styles.days}
      >
        {dates.map((date) => (
          <View key={date} style={[styles.day, studyDates.has(date) && styles.studyDay]} />
        ))}
      </View>
    </ExplainedCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  days: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: 28 },
  day: { flex: 1, height: 10, borderRadius: 3, backgroundColor: colors.track },
  studyDay: { height: '100%', backgroundColor: colors.primary },
}));
