import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApiClient } from './useApiClient';

/**
 * Calls `fetchPage(client, filters.parameters)` and keeps the last page on screen while the next
 * loads. Invalidating `[name]` refreshes it.
 */
export function usePagedQuery(name, fetchPage, filters) {
  const client = useApiClient();
  return useQuery({
    queryKey: [name, filters.parameters],
    queryFn: () => fetchPage(client, filters.parameters),
    placeholderData: keepPreviousData,
  });
}
