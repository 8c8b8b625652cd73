import { fetchCourse } from '../api/courseApi';
import { useCachedQuery } from './useCachedQuery';

/** One course: `data` is `{course, sessions, materials}`. It waits while `courseId` is undefined. */
export function useCourse(courseId) {
  return useCachedQuery({
    queryKey: ['courses', 'detail', courseId],
    fetchData: (client) => fetchCourse(client, courseId),
    enabled: courseId !== undefined,
  });
}
