import { fetchSubjects } from '@ashore/common/api/subjectApi.js';
import { useQuery } from '@tanstack/react-query';
import { useApiClient } from './useApiClient';

const staleTimeMs = 60_000;

/** Returns a query whose `data` is the array of subjects, each with its chapters. */
export function useSubjects() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['subjects'],
    queryFn: () => fetchSubjects(client),
    select: (catalogue) => catalogue.items,
    staleTime: staleTimeMs,
  });
}

/** Returns the subject with `subjectCode`, or undefined until the subjects have loaded. */
export function useSubject(subjectCode) {
  return useSubjects().data?.find(({ code }) => code === subjectCode);
}
