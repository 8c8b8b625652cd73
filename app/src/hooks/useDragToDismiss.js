import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { transitionDurationMs } from '../styles';

const dismissDistance = 64;

/** Makes a view follow a downward drag, and calls `onDismiss` when it is released far enough. */
export function useDragToDismiss(onDismiss) {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // The view returns in every case, because `onDismiss` may ask a question and stay open.
      offsetY.set(withTiming(0, { duration: transitionDurationMs }));
      if (event.translationY > dismissDistance) {
        scheduleOnRN(onDismiss);
      }
    });
  return { dragGesture, dragStyle };
}
