import { useQuery } from '@tanstack/react-query';
import { fetchPassageGroup, fetchQuestion } from '../api/questionApi';
import { useApiClient } from './useApiClient';
import { useChange } from './useChange';

/** Returns the query of one question. It is not cached, so an edit starts from the stored revision. */
export function useQuestion(id) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['question', id],
    queryFn: () => fetchQuestion(client, id),
    gcTime: 0,
  });
}

/** Returns a query of the questions that share a passage, in their order. */
export function usePassageGroup(passageId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['questions', 'group', passageId],
    queryFn: () => fetchPassageGroup(client, { passageId }),
    gcTime: 0,
  });
}

/** Returns useChange's function for a request that changes questions. */
export function useQuestionChange() {
  return useChange([
    'question',
    'questions',
    'questionVersions',
    'passages',
    'syllabus',
    'subjects',
  ]);
}
