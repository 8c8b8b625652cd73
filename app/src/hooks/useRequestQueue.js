import { useUserData } from '../context/UserDataContext';
import { attemptRequest } from '../storage/requestKinds';
import { isRefused, isUnsent } from '../storage/requestQueue';
import { useObservable } from './useObservable';

function getQueueState({ isFlushing, pauseError, unsentCount, refusedCount }) {
  if (unsentCount === 0) return 'synced';
  if (isFlushing) return 'syncing';
  return refusedCount > 0 && !pauseError ? 'refused' : 'waiting';
}

/**
 * The queue's counts and `state` (`synced`, `syncing`, `waiting` or `refused`). `syncNow()` retries
 * every unsent request and refreshes the screens' data. `unsentCount` includes refused requests.
 */
export function useRequestQueue() {
  const { queue, refresh } = useUserData();
  const { requests, isFlushing, pauseError } = useObservable(queue);
  const unsentRequests = requests.filter(isUnsent);
  const unsentCount = unsentRequests.length;
  const refusedCount = unsentRequests.filter(isRefused).length;
  return {
    syncNow: refresh,
    discardRefused: queue.discardRefused,
    unsentCount,
    refusedCount,
    unsentAttemptCount: unsentRequests.filter(({ kind }) => kind === attemptRequest.name).length,
    state: getQueueState({ isFlushing, pauseError, unsentCount, refusedCount }),
  };
}
