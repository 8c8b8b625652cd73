import { useIsFocused } from '@react-navigation/native';
import { useIsInBackground } from './useIsInBackground';

/** False while another screen covers this one or the app is in the background. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  return isFocused && !isInBackground;
}
