import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Text, Touchable } from '../ui';
import { maxGridFontScale } from './gridMetrics';

export function DayHeading({ day, isToday, isSelected, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('timetable');
  const formatDate = useDateFormat();
  const count = day.blocks.flatMap((block) => block.sessions).length;
  const unselectedColor = isToday ? 'primary' : 'text';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('dayLabel', { date: formatDate(day.date, 'weekdayDate'), count })}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textMuted'}
        maxFontSizeMultiplier={maxGridFontScale}
      >
        {formatDate(day.date, 'shortWeekday')}
      </Text>
      <Text
        variant="row"
        weight="bold"
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={maxGridFontScale}
      >
        {formatDate(day.date, 'dayOfMonth')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs + 2, borderRadius: radii.card },
  selected: { backgroundColor: colors.primary },
}));
