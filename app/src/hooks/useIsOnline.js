import { useUserData } from '../context/UserDataContext';
import { useObservable } from './useObservable';

/** Whether the device can reach the server. */
export function useIsOnline() {
  return useObservable(useUserData().syncState, (state) => state.isOnline);
}
