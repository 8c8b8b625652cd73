import Animated from 'react-native-reanimated';
import { useMotionStyle } from '../../hooks/useMotionStyle';
import { useTheme } from '../../styles';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** One pulsing block of a loading layout. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  const { colors } = useTheme();
  const pulseStyle = useMotionStyle(pulseAnimation);
  return (
    <Animated.View
      aria-hidden
      testID="skeleton"
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.track },
        pulseStyle,
        style,
      ]}
    />
  );
}
