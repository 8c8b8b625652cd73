import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchMockResult, startMockExam } from '../api/examApi';
import { useUserData } from '../context/UserDataContext';
import { resultOverlay } from '../storage/examRequests';
import { fetchSnapshot, useCachedQuery } from './useCachedQuery';
import { mockResultsKey } from './useMockResults';

export const getMockResultKey = (resultId) => ['mockResult', resultId];
const getQuestionsKey = (resultId) => ['mockQuestions', resultId];

/** Stores a fetched result's questions and figures, and returns the rest for its snapshot. */
async function storeQuestions({ exams, figures, queryClient }, { questions, ...result }) {
  await exams.writeQuestions(result.id, questions);
  queryClient.setQueryData(getQuestionsKey(result.id), questions);
  await figures.addQuestions(questions);
  figures.downloadPending();
  return result;
}

/** One `result`, unsent changes included, and its `questions`. Both are undefined until loaded. */
export function useMockResult(resultId) {
  const userData = useUserData();
  const query = useCachedQuery({
    queryKey: getMockResultKey(resultId),
    fetchData: async (client) => storeQuestions(userData, await fetchMockResult(client, resultId)),
    overlay: resultOverlay,
  });
  const { data: questions } = useQuery({
    queryKey: getQuestionsKey(resultId),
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

/** A mutation that takes a paper's id, caches the started result and resolves to its id. */
export function useStartMockExam() {
  const userData = useUserData();
  const { queryClient } = userData;
  return useMutation({
    async mutationFn(paperId) {
      const snapshot = await fetchSnapshot(userData, { overlay: resultOverlay }, async (client) =>
        storeQuestions(userData, await startMockExam(client, paperId)),
      );
      const queryKey = getMockResultKey(snapshot.data.id);
      queryClient.setQueryData(queryKey, { ...snapshot, queryKey });
      queryClient.invalidateQueries({ queryKey: mockResultsKey });
      return snapshot.data.id;
    },
  });
}
