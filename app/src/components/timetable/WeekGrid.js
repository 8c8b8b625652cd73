import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { daysPerWeek, toCalendarDate } from '../../domain/calendarDate';
import { getMinuteOfDay, hoursPerGridLine, minutesPerHour } from '../../domain/timetable';
import { createThemedStyles, sizes, spacing } from '../../styles';
import { Card, Text } from '../ui';
import { DayHeading } from './DayHeading';
import { getHeight, getTop } from './gridMetrics';
import { SessionBlock } from './SessionBlock';

const gutterWidth = 36;
const minGridWidth = gutterWidth + daysPerWeek * sizes.touchTarget + spacing.xs;
const hourLabelHeight = 14;

/** Whether one of `blocks` overlaps a label that sits above the line of `hour`. */
function isLabelCovered(hour, blocks) {
  const minute = hour * minutesPerHour;
  return blocks.some(
    ({ startMinute, endMinute }) =>
      startMinute < minute && getHeight(minute - endMinute) <= hourLabelHeight,
  );
}

/**
 * Draws `week`, a result of `buildWeek`. To keep each day a touch target wide, a narrow phone gives
 * up the screen's margins, and the narrowest the gutter too, with the hours inside the grid.
 */
export function WeekGrid({ week, now, selectedDate, getBell, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation('timetable');
  const { width } = useWindowDimensions();
  const isNarrow = width < minGridWidth + 2 * spacing.lg;
  const hasGutter = width >= minGridWidth;
  const inset = hasGutter ? gutterWidth : spacing.xs;
  const { days, startHour, endHour } = week;
  const today = toCalendarDate(now);
  const height = getTop(endHour * minutesPerHour, startHour);
  const nowTop = getTop(getMinuteOfDay(now), startHour);
  const showsNow = days.some(({ date }) => date === today) && nowTop >= 0 && nowTop <= height;
  const hours = Array.from(
    { length: (endHour - startHour) / hoursPerGridLine + 1 },
    (_, index) => startHour + index * hoursPerGridLine,
  );

  return (
    <Card style={[styles.card, isNarrow && styles.fullWidth, !hasGutter && styles.roomForLabel]}>
      <View
        role="radiogroup"
        aria-label={t('days')}
        style={[styles.columns, { paddingLeft: inset }]}
      >
        {days.map((day) => (
          <DayHeading
            key={day.date}
            day={day}
            isToday={day.date === today}
            isSelected={day.date === selectedDate}
            onPress={() => onSelect(day.date)}
          />
        ))}
      </View>
      <View style={[styles.columns, { height, paddingLeft: inset }]}>
        {showsNow && <View style={[styles.now, { top: nowTop, left: inset }]} />}
        {hours.map((hour) => (
          <View
            key={hour}
            aria-hidden
            style={[styles.hour, { top: getTop(hour * minutesPerHour, startHour) }]}
          >
            {(hasGutter || !isLabelCovered(hour, days[0].blocks)) && (
              <Text
                color="textMuted"
                align="center"
                allowFontScaling={false}
                style={[styles.label, !hasGutter && styles.labelAboveLine]}
              >
                {`${hour}:00`}
              </Text>
            )}
            <View style={styles.line} />
          </View>
        ))}
        {days.map(({ date, blocks }) => (
          <View key={date} style={styles.column}>
            {blocks.map((block) => (
              <SessionBlock
                key={block.sessions[0].id}
                block={block}
                startHour={startHour}
                getBell={getBell}
                onSelectDay={() => onSelect(date)}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, paddingTop: spacing.sm, paddingLeft: 0, paddingRight: spacing.xs },
  fullWidth: { marginHorizontal: -spacing.lg, borderRadius: 0 },
  roomForLabel: { gap: spacing.sm + hourLabelHeight },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: hourLabelHeight,
    marginTop: -hourLabelHeight / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: gutterWidth, fontSize: 10, lineHeight: hourLabelHeight },
  labelAboveLine: {
    position: 'absolute',
    left: spacing.sm,
    bottom: hourLabelHeight / 2 + 1,
    backgroundColor: colors.card,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  now: {
    position: 'absolute',
    right: 0,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.danger,
  },
}));
