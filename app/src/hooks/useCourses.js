import { fetchCourses } from '../api/courseApi';
import { useCachedQuery } from './useCachedQuery';

/** The courses that the user can see: `data` is a list of Course. */
export function useCourses() {
  return useCachedQuery({ queryKey: ['courses', 'list'], fetchData: fetchCourses });
}
