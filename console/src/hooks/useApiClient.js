import { useAuth } from '../context/AuthContext';

/** Returns the axios instance that sends the signed-in user's token. */
export function useApiClient() {
  return useAuth().client;
}
