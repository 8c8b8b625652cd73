import { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { fontFamilies, useTheme } from '../../styles';
import { ChartFrame } from './ChartFrame';
import { useLabelFontSize } from './useLabelFontSize';

const gridPercents = [0, 50, 100];
const chartHeight = 140;
const plot = { top: 20, height: 96 };

function getY(percent) {
  return plot.top + plot.height * (1 - percent / 100);
}

/** Draws `values: [{id, label, percent}]` at equal intervals, and emphasises the last. */
export function PercentLineChart({ values }) {
  const { colors } = useTheme();
  const fontSize = useLabelFontSize();
  const getX = (index, width) => (width * (index + 0.5)) / values.length;
  const labelProps = { fontSize, fontFamily: fontFamilies.regular, textAnchor: 'middle' };

  return (
    <ChartFrame
      label={values.map(({ label, percent }) => `${label} ${percent}%`).join(', ')}
      height={chartHeight}
    >
      {(width) => (
        <>
          {gridPercents.map(getY).map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Polyline
            points={values
              .map(({ percent }, index) => `${getX(index, width)},${getY(percent)}`)
              .join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
          />
          {values.map(({ id, label, percent }, index) => (
            <G key={id}>
              <Circle
                cx={getX(index, width)}
                cy={getY(percent)}
                r={4}
                fill={index === values.length - 1 ? colors.primary : colors.card}
                stroke={colors.primary}
                strokeWidth={2}
              />
              <SvgText
                {...labelProps}
                x={getX(index, width)}
                y={getY(percent) - 10}
                fontFamily={fontFamilies.semibold}
                fill={colors.text}
              >
                {`${percent}%`}
              </SvgText>
              <SvgText
                {...labelProps}
                x={getX(index, width)}
                y={chartHeight - 4}
                fill={colors.textMuted}
              >
                {label}
              </SvgText>
            </G>
          ))}
        </>
      )}
    </ChartFrame>
  );
}
