import { useQuery } from '@tanstack/react-query';

import { useUserData } from '../context/UserDataContext';
import { useBank } from './useBank';
import { useObservable } from './useObservable';

/** Reads an item's question from storage: undefined while it is read, null if it is not held. */
export function useNotebookQuestion({ questionId, version }) {
  const { getQuestions } = useBank();
  // A download may deliver the question after the first read.
  const summaries = useObservable(useUserData().bank, (state) => state.summaries);
  const { data, isError } = useQuery({
    queryKey: ['notebookQuestion', questionId, version, summaries],
    queryFn: async () => (await getQuestions([questionId]))[0] ?? null,
    placeholderData: (question) => (question?.id === questionId ? question : undefined),
  });
  return isError ? null : data;
}
