import { useQuery } from '@tanstack/react-query';

import { useUserData } from '../context/UserDataContext';
import { useBank } from './useBank';
import { useObservable } from './useObservable';

/**
 * Reads an item's question from storage: undefined while it is read or a subject's first
 * download may still deliver it, and null if it is not held.
 */
export function useNotebookQuestion({ questionId, version }) {
  const { getQuestions } = useBank();
  const { bank, bankSync } = useUserData();
  // A download may deliver the question after the first read.
  const summaries = useObservable(bank, (state) => state.summaries);
  const isFirstDownloadRunning = useObservable(bankSync, (state) =>
    Object.entries(state).some(
      ([subject, sync]) => sync && sync.status !== 'failed' && !summaries[subject]?.syncedAt,
    ),
  );
  const { data, isError } = useQuery({
    queryKey: ['notebookQuestion', questionId, version, summaries],
    queryFn: async () => (await getQuestions([questionId]))[0] ?? null,
    placeholderData: (question) => (question?.id === questionId ? question : undefined),
  });
  if (isError) return null;
  return data === null && isFirstDownloadRunning ? undefined : data;
}
