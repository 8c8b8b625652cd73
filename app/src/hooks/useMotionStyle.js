import { useReducedMotion } from 'react-native-reanimated';

/** Returns `style`, a Reanimated CSS animation or transition, or null under reduced motion. */
export function useMotionStyle(style) {
  return useReducedMotion() ? null : style;
}
