import { fetchOwnedSessions } from '../api/courseApi';
import { useCachedQuery } from './useCachedQuery';

/** The sessions of the courses that the user owns or teaches, in start order, cancelled ones too. */
export function useOwnedSessions() {
  return useCachedQuery({ queryKey: ['courses', 'sessions'], fetchData: fetchOwnedSessions });
}
