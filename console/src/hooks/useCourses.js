import { useQuery } from '@tanstack/react-query';
import { fetchCourse, fetchCourses } from '../api/courseApi';
import { useApiClient } from './useApiClient';
import { useChange } from './useChange';

/** Returns a query of the courses that the user teaches; for an admin, of every course. */
export function useCourses() {
  const client = useApiClient();
  return useQuery({ queryKey: ['courses'], queryFn: () => fetchCourses(client) });
}

/** Returns a query of `{course, sessions, materials}`. */
export function useCourse(courseId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['courses', courseId],
    queryFn: () => fetchCourse(client, courseId),
  });
}

/** useChange for a write to a course, its sessions, its materials or its roster. */
export function useCourseChange() {
  return useChange(['courses', 'roster']);
}
