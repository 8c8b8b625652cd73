import { fetchSubjects } from '@ashore/common/api/subjectApi.js';
import { useQuery } from '@tanstack/react-query';
import { fetchChapterCoverage } from '../api/syllabusApi';
import { addCoverage } from '../domain/syllabus';
import { useApiClient } from './useApiClient';
import { useChange } from './useChange';

/** Returns a query of `{subjects, presets, minQuestionCount}`. Each chapter has its coverage. */
export function useSyllabus() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['syllabus'],
    queryFn: async () => {
      const [{ items, presets }, coverage] = await Promise.all([
        fetchSubjects(client),
        fetchChapterCoverage(client),
      ]);
      const subjects = addCoverage(items, coverage.items);
      return { subjects, presets, minQuestionCount: coverage.minQuestionCount };
    },
  });
}

/** Returns useChange's function for a request that changes the syllabus. */
export function useSyllabusChange() {
  return useChange(['syllabus', 'subjects']);
}
