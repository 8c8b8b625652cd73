import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { daysPerWeek } from '../../domain/calendarDate';
import { findWeekIndex, listWeekDates, pickDateInWeek } from '../../domain/plan';
import { useDateFormat } from '../../hooks/useDateFormat';
import { sizes, spacing } from '../../styles';
import { Button, IconButton, Text } from '../ui';
import { DayButton } from './DayButton';

/** Moves between the weeks of `plan` and the days of one week. `onSelect(null)` means today. */
export function WeekNavigator({ plan, today, selectedDate, onSelect }) {
  const { t } = useTranslation('plan');
  const formatDate = useDateFormat();
  const weekIndex = findWeekIndex(plan, selectedDate);
  const week = plan.weeks[weekIndex];
  const dates = listWeekDates(week);
  const title = t('week.title', { week: weekIndex + 1, weekCount: plan.weeks.length });
  const dateRange = [dates[0], dates.at(-1)].map((date) => formatDate(date, 'shortDayMonth'));
  const selectWeek = (index) => onSelect(pickDateInWeek(plan.weeks[index], today));

  return (
    <View style={styles.navigator}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="row">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {dateRange.join(' – ')}
          </Text>
        </View>
        {selectedDate !== today && today < plan.examDate && (
          <Button
            variant="text"
            size="small"
            label={t('week.today')}
            onPress={() => onSelect(null)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('week.previous')}
          disabled={weekIndex === 0}
          onPress={() => selectWeek(weekIndex - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('week.next')}
          disabled={weekIndex === plan.weeks.length - 1}
          onPress={() => selectWeek(weekIndex + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={title} style={styles.days}>
        {dates.map((date) => (
          <DayButton
            key={date}
            date={date}
            tasks={week.tasks.filter((task) => task.date === date)}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
  // Seven 44-point targets need part of the screen margin on a 320-point phone.
  days: {
    width: '100%',
    minWidth: daysPerWeek * sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
  },
});
