import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const getIsInBackground = () => AppState.currentState === 'background';

export function useIsInBackground() {
  return useSyncExternalStore(subscribeToAppState, getIsInBackground);
}
