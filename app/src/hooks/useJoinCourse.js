import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { joinCourse } from '../api/courseApi';
import { showErrorToast, showToast } from '../components/ui';
import { useApiClient } from './useApiClient';
import { useRefreshCourses } from './useRefreshCourses';

/** Joins a free course and reports the result in a toast. */
export function useJoinCourse(courseId) {
  const { t } = useTranslation('courses');
  const client = useApiClient();
  const refreshCourses = useRefreshCourses();
  const mutation = useMutation({
    mutationFn: () => joinCourse(client, courseId),
    async onSuccess() {
      await refreshCourses();
      showToast({ message: t('joined') });
    },
    onError: (error) =>
      showErrorToast(error, error.isTransient ? () => mutation.mutate() : undefined),
  });
  return { join: () => mutation.mutate(), isJoining: mutation.isPending };
}
