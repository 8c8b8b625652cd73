import { useMutation } from '@tanstack/react-query';

import { startMockExam } from '../api/examApi';
import { useUserData } from '../context/UserDataContext';
import { resultOverlay } from '../storage/examRequests';
import { getMockResultKey, storeResultQuestions } from '../storage/mockResultQuery';
import { fetchSnapshot } from './useCachedQuery';
import { mockResultsKey } from './useMockResults';

/** A mutation that takes a paper's id, caches the started result and resolves to its id. */
export function useStartMockExam() {
  const userData = useUserData();
  const { queryClient } = userData;
  return useMutation({
    async mutationFn(paperId) {
      const snapshot = await fetchSnapshot(userData, { overlay: resultOverlay }, async (client) =>
        storeResultQuestions(userData, await startMockExam(client, paperId)),
      );
      const queryKey = getMockResultKey(snapshot.data.id);
      queryClient.setQueryData(queryKey, { ...snapshot, queryKey });
      queryClient.invalidateQueries({ queryKey: mockResultsKey });
      return snapshot.data.id;
    },
  });
}
