import { Circle, G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies, useFontScale, useTheme } from '../../styles';
import { ChartFrame } from './ChartFrame';
import { hasLabel, labelFontSize } from './labels';

const gridPercents = [0, 50, 100];
const plotHeight = 96;
const percentOffset = 10;
const labelWidths = { percent: 34, date: 54 };

/** Draws `values: [{id, label, percent}]` at equal intervals, and emphasises the last. */
export function PercentLineChart({ values }) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const fontSize = labelFontSize * fontScale;
  const labelProps = { fontSize, fontFamily: fontFamilies.regular, textAnchor: 'middle' };
  const plotTop = fontSize + 9;
  const chartHeight = plotTop + plotHeight + fontSize + 13;
  const getY = (percent) => plotTop + plotHeight * (1 - percent / 100);
  const percentWidth = labelWidths.percent * fontScale;
  const lastIndex = values.length - 1;

  function renderPlot(width) {
    const inset = Math.max(width / values.length, labelWidths.date * fontScale) / 2;
    const columnWidth = lastIndex > 0 ? (width - 2 * inset) / lastIndex : width;
    const getX = (index) => inset + index * columnWidth;
    const showsLabel = (index, kind) =>
      hasLabel(index, {
        anchorIndex: lastIndex,
        labelWidth: labelWidths[kind] * fontScale,
        columnWidth,
      });
    return (
      <>
        {gridPercents.map(getY).map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
        ))}
        {/* Interrupts a grid line behind each percent label. */}
        {values.map(
          ({ id, percent }, index) =>
            showsLabel(index, 'percent') && (
              <Rect
                key={id}
                x={getX(index) - percentWidth / 2}
                y={getY(percent) - percentOffset - fontSize}
                width={percentWidth}
                height={fontSize + 2}
                fill={colors.card}
              />
            ),
        )}
        <Polyline
          points={values.map(({ percent }, index) => `${getX(index)},${getY(percent)}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
        />
        {values.map(({ id, label, percent }, index) => (
          <G key={id}>
            <Circle
              cx={getX(index)}
              cy={getY(percent)}
              r={4}
              fill={index === lastIndex ? colors.primary : colors.card}
              stroke={colors.primary}
              strokeWidth={2}
            />
            {showsLabel(index, 'percent') && (
              <SvgText
                {...labelProps}
                x={getX(index)}
                y={getY(percent) - percentOffset}
                fontFamily={fontFamilies.semibold}
                fill={colors.text}
              >
                {`${percent}%`}
              </SvgText>
            )}
            {showsLabel(index, 'date') && (
              <SvgText {...labelProps} x={getX(index)} y={chartHeight - 4} fill={colors.textMuted}>
                {label}
              </SvgText>
            )}
          </G>
        ))}
      </>
    );
  }

  return (
    <ChartFrame
      label={values.map(({ label, percent }) => `${label} ${percent}%`).join(', ')}
      height={chartHeight}
    >
      {renderPlot}
    </ChartFrame>
  );
}
