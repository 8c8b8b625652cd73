import { useQuery } from '@tanstack/react-query';

import { fetchMockResult } from '../api/examApi';
import { useUserData } from '../context/UserDataContext';
import { resultOverlay } from '../storage/examRequests';
import {
  getMockQuestionsKey,
  getMockResultKey,
  storeResultQuestions,
} from '../storage/mockResultQuery';
import { useCachedQuery } from './useCachedQuery';

/** One `result`, unsent changes included, and its `questions`. Both are undefined until loaded. */
export function useMockResult(resultId) {
  const userData = useUserData();
  const query = useCachedQuery({
    queryKey: getMockResultKey(resultId),
    fetchData: async (client) =>
      storeResultQuestions(userData, await fetchMockResult(client, resultId)),
    overlay: resultOverlay,
  });
  const { data: questions } = useQuery({
    queryKey: getMockQuestionsKey(resultId),
    queryFn: async () => (await userData.exams.readQuestions(resultId)) ?? null,
    staleTime: 'static',
  });
  const isLoaded = Boolean(query.data && questions);
  return {
    ...(isLoaded && { result: query.data, questions }),
    isError: query.isError || (questions === null && Boolean(query.error)),
    error: query.error,
    refetch: query.refetch,
  };
}
