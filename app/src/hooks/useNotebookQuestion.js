import { useQuery } from '@tanstack/react-query';

import { useBank } from './useBank';

/** Reads an item's question from storage: undefined while it is read, null if it is not held. */
export function useNotebookQuestion({ questionId, version }) {
  const { getQuestions } = useBank();
  const { data, isError } = useQuery({
    queryKey: ['notebookQuestion', questionId, version],
    queryFn: async () => (await getQuestions([questionId]))[0] ?? null,
    placeholderData: (question) => (question?.id === questionId ? question : undefined),
  });
  return isError ? null : data;
}
