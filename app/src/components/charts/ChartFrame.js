import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useMotionStyle } from '../../hooks/useMotionStyle';
import { transitionDurationMs } from '../../styles';

const revealAnimation = {
  animationName: { from: { width: '0%' }, to: { width: '100%' } },
  animationDuration: `${transitionDurationMs}ms`,
  animationTimingFunction: 'ease-out',
};

/**
 * A full-width SVG that is revealed from left to right. `children(width)` returns its shapes, and
 * `label` is its text alternative.
 */
export function ChartFrame({ label, height, children }) {
  const [width, setWidth] = useState(0);
  const revealStyle = useMotionStyle(revealAnimation);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
    >
      {width > 0 && (
        <Animated.View style={[styles.clip, revealStyle]}>
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { width: '100%', overflow: 'hidden' },
});
