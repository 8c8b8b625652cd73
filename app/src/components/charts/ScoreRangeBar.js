import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { useTheme } from '../../styles';

const height = 18;
const trackHeight = 8;
const track = { y: (height - trackHeight) / 2, height: trackHeight, rx: trackHeight / 2 };

/** A scale from 0 to `fullMarks` with an estimate's range as a band and `target` as a tick. */
export function ScoreRangeBar({ estimate, target, fullMarks, tone }) {
  const { colors } = useTheme();
  const getX = (marks) => `${(100 * marks) / fullMarks}%`;
  return (
    <Svg width="100%" height={height}>
      <Rect {...track} width="100%" fill={colors.track} />
      {estimate && (
        <>
          <Rect
            {...track}
            x={getX(estimate.low)}
            width={getX(estimate.high - estimate.low)}
            fill={colors[tone]}
            opacity={0.4}
          />
          <Circle cx={getX(estimate.score)} cy={height / 2} r={6} fill={colors[tone]} />
        </>
      )}
      <Line
        x1={getX(target)}
        x2={getX(target)}
        y1={1}
        y2={height - 1}
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
