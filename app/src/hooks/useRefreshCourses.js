import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * Returns `refreshCourses()`, for after a change of ownership or of a session. It fetches again
 * every query whose key starts with `courses`, and the plan, which holds the owned sessions.
 */
export function useRefreshCourses() {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    queryClient.invalidateQueries({ queryKey: ['plan'] });
    await queryClient.invalidateQueries({ queryKey: ['courses'] });
  }, [queryClient]);
}
