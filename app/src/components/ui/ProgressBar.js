import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useMotionStyle } from '../../hooks/useMotionStyle';
import { createThemedStyles, radii, transitionDurationMs, useTheme } from '../../styles';
import { clampProgress, getProgressProps } from './progress';

const widthTransition = {
  transitionProperty: 'width',
  transitionDuration: `${transitionDurationMs}ms`,
};

/** `progress` runs from 0 to 1; `label` is the accessible name. */
export function ProgressBar({ progress, label, tone = 'primary', height = 6, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const transitionStyle = useMotionStyle(widthTransition);
  const width = `${clampProgress(progress) * 100}%`;
  return (
    <View {...getProgressProps(progress, label)} style={[styles.track, { height }, style]}>
      <Animated.View
        style={[styles.fill, { width, backgroundColor: colors[tone] }, transitionStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill },
}));
