import { useUserData } from '../context/UserDataContext';

/** The signed-in user's axios instance, to pass to the functions in api/. */
export function useApiClient() {
  return useUserData().client;
}
