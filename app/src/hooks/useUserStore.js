import { useUserData } from '../context/UserDataContext';

/** The user's JSON store (`get`, `set`, `remove`), for values under 2 MB. Sign-out wipes it. */
export function useUserStore() {
  return useUserData().store;
}
