import { useUserData } from '../context/UserDataContext';

/** Server time: `now()` returns a Date, and `createTimestamp()` an ISO string for an event. */
export function useClock() {
  return useUserData().clock;
}
