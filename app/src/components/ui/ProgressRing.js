import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { transitionDurationMs, useFontScale, useTheme } from '../../styles';
import { clampProgress, getProgressProps } from './progress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring has spare room around its text, so it need not grow as fast. */
const growthRate = 0.6;

/**
 * `progress` runs from 0 to 1 and `children` sit in the centre; `growsWithText` makes room for them.
 * On a HeroCard, pass `color="onHero"` and `trackColor="heroTrack"`.
 */
export function ProgressRing({
  progress,
  label,
  size: baseSize = 72,
  growsWithText = false,
  strokeWidth = 7,
  color = 'primary',
  trackColor = 'track',
  children,
}) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  // Native Svg truncates a fractional size, which would clip the ring.
  const size = Math.round(growsWithText ? baseSize * (1 + (fontScale - 1) * growthRate) : baseSize);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * clampProgress(progress);
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference - arcLength, { duration: transitionDurationMs }),
  }));
  return (
    <View
      {...getProgressProps(progress, label)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors[trackColor]} />
        {arcLength > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
