import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countDone } from '../../domain/plan';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import { Icon, Text, Touchable } from '../ui';

const maxFontScale = 1.3;

/** One day of the week strip. A day without tasks is disabled. */
export function DayButton({ date, tasks, isToday, isSelected, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const formatDate = useDateFormat();
  const doneCount = countDone(tasks);
  const isComplete = doneCount > 0 && doneCount === tasks.length;
  const unselectedColor = isToday ? 'primary' : 'text';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('week.dayLabel', {
        date: formatDate(date, 'weekdayDate'),
        doneCount,
        taskCount: tasks.length,
      })}
      disabled={tasks.length === 0}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.day, isSelected && styles.selected]}>
        <Text
          variant="caption"
          color={isSelected ? 'onPrimary' : 'textMuted'}
          maxFontSizeMultiplier={maxFontScale}
        >
          {formatDate(date, 'shortWeekday')}
        </Text>
        <Text
          variant="row"
          weight="bold"
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={maxFontScale}
        >
          {formatDate(date, 'dayOfMonth')}
        </Text>
        <View style={styles.status}>
          {isComplete && (
            <Icon name="check-bold" size={10} color={isSelected ? 'onPrimary' : 'success'} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1, alignItems: 'center' },
  day: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.primary },
  status: { height: 10, marginTop: -2, marginBottom: 2 },
}));
