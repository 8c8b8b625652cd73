import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { fontFamilies, useTheme } from '../../styles';

const gridPercents = [0, 50, 100];
const chartHeight = 140;
const plot = { top: 20, height: 96 };

function getY(percent) {
  return plot.top + plot.height * (1 - percent / 100);
}

/** Draws `values: [{id, label, percent}]` at equal intervals, and emphasises the last. */
export function PercentLineChart({ values }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const points = values.map((value, index) => ({
    ...value,
    x: (width * (index + 0.5)) / values.length,
    isLatest: index === values.length - 1,
  }));
  const labelProps = { fontSize: 11, fontFamily: fontFamilies.regular, textAnchor: 'middle' };

  return (
    <View
      accessible
      role="img"
      aria-label={points.map(({ label, percent }) => `${label} ${percent}%`).join(', ')}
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
          {points.map(({ id, label, percent, x, isLatest }) => (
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
                {label}
              </SvgText>
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}
