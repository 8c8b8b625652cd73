import { useQueryClient } from '@tanstack/react-query';
import { useApiClient } from './useApiClient';

/**
 * Returns `change(request, ...parameters)`, which calls `request(client, ...parameters)` and
 * resolves with its result once the queries under `queryNames` have been refreshed.
 */
export function useChange(queryNames) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return async function change(request, ...parameters) {
    const result = await request(client, ...parameters);
    await queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryNames.includes(queryKey[0]),
    });
    return result;
  };
}
