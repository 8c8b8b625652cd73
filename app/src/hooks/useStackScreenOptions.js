import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The `screenOptions` of every stack navigator. Screens draw their own Header. */
export function useStackScreenOptions() {
  const prefersReducedMotion = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    // By default, `animation: 'none'` would also turn swipe back off.
    gestureEnabled: Platform.OS === 'ios',
    ...(prefersReducedMotion && { animation: 'none' }),
  };
}
