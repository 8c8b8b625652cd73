import { useMemo } from 'react';

import { selectStudentSubjects } from '../domain/studentSubjects';
import { useProfile } from './useProfile';
import { useSubjects } from './useSubjects';

/** The student's subjects, narrowed to their variants: `data` is a list of StudentSubject. */
export function useStudentSubjects() {
  const subjectsQuery = useSubjects();
  const profileQuery = useProfile();
  const subjects = subjectsQuery.data?.items;
  const profile = profileQuery.data;
  const data = useMemo(() => {
    if (subjects === undefined || profile === undefined) return undefined;
    return profile === null ? [] : selectStudentSubjects(subjects, profile);
  }, [subjects, profile]);
  const isError = subjectsQuery.isError || profileQuery.isError;
  return {
    data,
    isError,
    isLoading: data === undefined && !isError,
    refetch: () => Promise.all([subjectsQuery.refetch(), profileQuery.refetch()]),
  };
}
