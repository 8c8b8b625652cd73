import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { transitionDurationMs } from '../styles';

const maxScale = 6;
const zoomStep = 2;

/**
 * Pinch, drag and double-tap zoom. `gesture` and `onLayout` go on the viewport and
 * `animatedStyle` on its content, which always covers the viewport.
 */
export function useZoom() {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const viewport = useSharedValue({ width: 0, height: 0 });

  function clampOffset({ x, y }) {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    const maxX = viewport.get().width * overflowRatio;
    const maxY = viewport.get().height * overflowRatio;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function animateScale(nextScale) {
    'worklet';
    scale.set(withTiming(clamp(nextScale, 1, maxScale), { duration: transitionDurationMs }));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, maxScale));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set(clampOffset({ x: offset.get().x + changeX, y: offset.get().y + changeY }));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        animateScale(scale.get() > 1 ? 1 : zoomStep);
      }),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return {
    gesture,
    animatedStyle,
    onLayout: ({ nativeEvent: { layout } }) =>
      viewport.set({ width: layout.width, height: layout.height }),
    zoomIn: () => animateScale(scale.get() * zoomStep),
    zoomOut: () => animateScale(scale.get() / zoomStep),
  };
}
