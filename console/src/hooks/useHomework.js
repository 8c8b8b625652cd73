import { useQuery } from '@tanstack/react-query';
import { fetchCourseHomework, fetchHomework, fetchSubmission } from '../api/homeworkApi';
import { useApiClient } from './useApiClient';
import { useChange } from './useChange';

export function useCourseHomework(courseId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['courseHomework', courseId],
    queryFn: () => fetchCourseHomework(client, courseId),
  });
}

/** Returns a query of `{homework, questions}`. */
export function useHomework(homeworkId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['homework', homeworkId],
    queryFn: () => fetchHomework(client, homeworkId),
  });
}

/** It is not cached, so a marking form starts from the stored mark. */
export function useSubmission(homeworkId, userId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['homework', homeworkId, userId],
    queryFn: () => fetchSubmission(client, homeworkId, userId),
    gcTime: 0,
  });
}

/** useChange for a write to homework, its marks or a course's questions. */
export function useHomeworkChange() {
  return useChange(['courseHomework', 'homework', 'homeworkStudents', 'courseQuestions']);
}
