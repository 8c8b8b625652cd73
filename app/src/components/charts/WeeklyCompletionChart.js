import { useTranslation } from 'react-i18next';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { computeDonePercent } from '../../domain/plan';
import { fontFamilies, useFontScale, useTheme } from '../../styles';
import { ChartFrame } from './ChartFrame';
import { hasLabel, labelFontSize } from './labels';

const visibleWeekCount = 7;
const gridPercents = [0, 50, 100];
const plotHeight = 72;
const axisWidth = 42;
const weekLabelWidth = 28;
const maxBarWidth = 20;
const minBarGap = 6;
const minBarHeight = 3;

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
  const fontScale = useFontScale();
  const fontSize = labelFontSize * fontScale;
  const labelWidth = weekLabelWidth * fontScale;
  const plot = {
    left: axisWidth * fontScale,
    right: (labelWidth - weekLabelWidth) / 2,
    top: fontSize,
  };
  const chartHeight = plot.top + plotHeight + 2 * fontSize;
  const getY = (percent) => plot.top + plotHeight * (1 - percent / 100);

  const bars = listBars(weeks, selectedIndex);
  const anchorIndex = bars.findIndex((bar) => bar.isSelected);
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
              <SvgText
                {...labelProps}
                x={plot.left - 6}
                y={getY(percent) + fontSize / 3}
                textAnchor="end"
              >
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
            const columnWidth = (width - plot.left - plot.right) / visibleWeekCount;
            const centerX = plot.left + columnWidth * (index + 0.5);
            const barWidth = Math.min(maxBarWidth, columnWidth - minBarGap);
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
                {hasLabel(index, { anchorIndex, labelWidth, columnWidth }) && (
                  <SvgText
                    {...labelProps}
                    {...(bar.isSelected && { fill: colors.primary, fontFamily: fontFamilies.bold })}
                    x={centerX}
                    y={chartHeight - 4}
                    textAnchor="middle"
                  >
                    {t('chart.week', bar)}
                  </SvgText>
                )}
              </G>
            );
          })}
        </>
      )}
    </ChartFrame>
  );
}
