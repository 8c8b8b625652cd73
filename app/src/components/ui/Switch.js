import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, radii, sizes, spacing, transitionDurationMs } from '../../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const thumbTravel = 18;

/** `label` is the accessible name; `showsLabel` also draws it, inside the touch target. */
export function Switch({ label, showsLabel = false, value, onValueChange, style, ...props }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? thumbTravel : 0, { duration: transitionDurationMs }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={[styles.target, style]}
      {...props}
    >
      {showsLabel && (
        <Text weight="medium" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  label: { flexShrink: 1 },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.switchThumb },
}));
