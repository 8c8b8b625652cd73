import { useTranslation } from 'react-i18next';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { computeDonePercent } from '../../domain/plan';
import { fontFamilies, useTheme } from '../../styles';
import { ChartFrame } from './ChartFrame';
import { useLabelFontSize } from './useLabelFontSize';

const visibleWeekCount = 7;
const gridPercents = [0, 50, 100];
const chartHeight = 104;
const plot = { left: 42, top: 10, height: 72 };
const barWidth = 20;
const minBarHeight = 3;

function getY(percent) {
  return plot.top + plot.height * (1 - percent / 100);
}

/** Returns the bars to draw: up to the week after `selectedIndex`, filled with later weeks. */
function listBars(weeks, selectedIndex) {
  const endIndex = Math.min(selectedIndex + 2, weeks.length);
  const startIndex = Math.max(endIndex - visibleWeekCount, 0);
  return weeks.slice(startIndex, startIndex + visibleWeekCount).map((week, offset) => ({
    week: startIndex + offset + 1,
    percent: computeDonePercent(week.tasks),
    isSelected: startIndex + offset === selectedIndex,
  }));
}

/** The percentage of tasks done in each of the weeks around `selectedIndex`. */
export function WeeklyCompletionChart({ weeks, selectedIndex }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const fontSize = useLabelFontSize();

  const bars = listBars(weeks, selectedIndex);
  const labelProps = { fontSize, fontFamily: fontFamilies.regular, fill: colors.textMuted };

  return (
    <ChartFrame
      label={bars.map((bar) => t('chart.weekSummary', bar)).join(', ')}
      height={chartHeight}
    >
      {(width) => (
        <>
          {gridPercents.map((percent) => (
            <G key={percent}>
              <SvgText {...labelProps} x={plot.left - 6} y={getY(percent) + 4} textAnchor="end">
                {`${percent}%`}
              </SvgText>
              <Line
                x1={plot.left}
                x2={width}
                y1={getY(percent)}
                y2={getY(percent)}
                stroke={colors.border}
              />
            </G>
          ))}
          {bars.map((bar, index) => {
            const columnWidth = (width - plot.left) / visibleWeekCount;
            const centerX = plot.left + columnWidth * (index + 0.5);
            const barHeight = Math.max(getY(0) - getY(bar.percent), minBarHeight);
            return (
              <G key={bar.week}>
                <Rect
                  x={centerX - barWidth / 2}
                  y={getY(0) - barHeight}
                  width={barWidth}
                  height={barHeight}
                  rx={Math.min(5, barHeight / 2)}
                  fill={bar.isSelected ? colors.primary : colors.primaryMuted}
                />
                <SvgText
                  {...labelProps}
                  {...(bar.isSelected && { fill: colors.primary, fontFamily: fontFamilies.bold })}
                  x={centerX}
                  y={chartHeight - 4}
                  textAnchor="middle"
                >
                  {t('chart.week', bar)}
                </SvgText>
              </G>
            );
          })}
        </>
      )}
    </ChartFrame>
  );
}
