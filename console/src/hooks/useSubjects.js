import { fetchSubjects } from '@ashore/common/api/subjectApi.js';
import { useQuery } from '@tanstack/react-query';
import { useApiClient } from './useApiClient';

export const subjectsQueryKey = ['subjects'];
const staleTimeMs = 60_000;

/** Returns a query whose `data` is the array of subjects, each with its chapters. */
export function useSubjects() {
  const client = useApiClient();
  return useQuery({
    queryKey: subjectsQueryKey,
    queryFn: () => fetchSubjects(client),
    select: (catalogue) => catalogue.items,
    staleTime: staleTimeMs,
  });
}
