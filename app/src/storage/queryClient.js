import { QueryClient } from '@tanstack/react-query';

import { getBackoffDelayMs } from '../utils/getBackoffDelayMs.js';
import { isInSnapshot, isUnsent } from './requestQueue.js';

const staleTimeMs = 30_000;

/** Only useCachedQuery produces snapshots; other queries read local data and are not stored. */
const isSnapshot = (data) => data?.kindNames !== undefined;

/** A failed query that a screen still shows is fetched again with backoff. */
function getRefetchInterval({ state }) {
  return state.error?.isTransient ? getBackoffDelayMs(state.errorUpdateCount) : false;
}

/**
 * Creates one user's query cache, filled with the stored snapshots. `start` keeps it in step with
 * storage and the queue, and returns the function that stops doing so.
 */
export function createUserQueryClient({ snapshots, queue }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Always try: a wrong connectivity report must not leave a screen loading for ever.
        networkMode: 'always',
        retry: false,
        refetchInterval: getRefetchInterval,
        staleTime: staleTimeMs,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  for (const snapshot of snapshots.initialSnapshots) {
    queryClient.setQueryData(snapshot.queryKey, snapshot, { updatedAt: 0 });
  }

  function saveSnapshot({ type, action, query }) {
    if (type === 'updated' && action.type === 'success' && isSnapshot(query.state.data)) {
      snapshots.save(query.state.data);
    }
  }

  // The overlay already shows an accepted request, so its snapshots can wait for their next use.
  function markOutdatedSnapshots() {
    const acceptedRequests = queue.getState().requests.filter((request) => !isUnsent(request));
    queryClient.invalidateQueries({
      refetchType: 'none',
      predicate: ({ state: { data, isInvalidated } }) =>
        !isInvalidated &&
        isSnapshot(data) &&
        acceptedRequests.some(
          (request) => data.kindNames.includes(request.kind) && !isInSnapshot(request, data),
        ),
    });
  }

  function start() {
    const unsubscribes = [
      queryClient.getQueryCache().subscribe(saveSnapshot),
      queue.subscribe(markOutdatedSnapshots),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  return { queryClient, start };
}
