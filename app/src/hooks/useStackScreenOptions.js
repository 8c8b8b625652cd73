import { useReducedMotion } from 'react-native-reanimated';

/** The `screenOptions` of every stack navigator. Screens draw their own Header. */
export function useStackScreenOptions() {
  const prefersReducedMotion = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(prefersReducedMotion && { animation: 'none' }),
  };
}
