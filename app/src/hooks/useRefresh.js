import { useUserData } from '../context/UserDataContext';

/** Returns `refresh()`, which sends unsent requests and fetches everything that screens show. */
export function useRefresh() {
  return useUserData().refresh;
}
