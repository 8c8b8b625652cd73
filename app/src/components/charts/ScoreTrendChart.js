import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { getTotalScore } from '../../domain/examScore';
import { useDateFormat } from '../../hooks/useDateFormat';
import { fontFamilies, useTheme } from '../../styles';

const visibleResultCount = 5;
const gridPercents = [0, 50, 100];
const chartHeight = 140;
const plot = { top: 20, height: 96 };

function getY(percent) {
  return plot.top + plot.height * (1 - percent / 100);
}

/** The latest of `results` as percentages, since papers differ in their full marks. */
export function ScoreTrendChart({ results }) {
  const { colors } = useTheme();
  const formatDate = useDateFormat();
  const [width, setWidth] = useState(0);
  const points = results.slice(-visibleResultCount).map((result, index, shownResults) => ({
    id: result.id,
    date: formatDate(result.startedAt, 'shortDayMonth'),
    percent: Math.round((100 * getTotalScore(result)) / result.fullMarks),
    x: (width * (index + 0.5)) / shownResults.length,
    isLatest: index === shownResults.length - 1,
  }));
  const labelProps = { fontSize: 11, fontFamily: fontFamilies.regular, textAnchor: 'middle' };

  return (
    <View
      accessible
      role="img"
      aria-label={points.map(({ date, percent }) => `${date} ${percent}%`).join(', ')}
      style={{ height: chartHeight }}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
    >
      {width > 0 && (
        <Svg width={width} height={chartHeight}>
          {gridPercents.map(getY).map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Polyline
            points={points.map(({ x, percent }) => `${x},${getY(percent)}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
          />
          {points.map(({ id, date, percent, x, isLatest }) => (
            <G key={id}>
              <Circle
                cx={x}
                cy={getY(percent)}
                r={4}
                fill={isLatest ? colors.primary : colors.card}
                stroke={colors.primary}
                strokeWidth={2}
              />
              <SvgText
                {...labelProps}
                x={x}
                y={getY(percent) - 10}
                fontFamily={fontFamilies.semibold}
                fill={colors.text}
              >
                {`${percent}%`}
              </SvgText>
              <SvgText {...labelProps} x={x} y={chartHeight - 4} fill={colors.textMuted}>
                {date}
              </SvgText>
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}
