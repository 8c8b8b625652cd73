import { fetchProfile } from '../api/planApi';
import { useCachedQuery } from './useCachedQuery';

/** The student's profile: `data` is undefined while it is unknown, and null before onboarding. */
export function useProfile() {
  return useCachedQuery({ queryKey: ['profile'], fetchData: fetchProfile });
}
