import { getBackoffDelayMs } from '../utils/getBackoffDelayMs.js';
import { isUnsent } from './requestQueue.js';

/** Flushes `queue` when a request is added, and again with backoff while any stays unsent. */
export function startSyncScheduler(queue) {
  let failureCount = 0;
  let retryTimer;
  let isStopped = false;
  let lastSequence = getLastSequence();

  function getLastSequence() {
    return queue.getState().requests.at(-1)?.sequence ?? 0;
  }

  async function flushQueue(options) {
    await queue.flush(options);
    if (!queue.getState().requests.some(isUnsent)) {
      failureCount = 0;
    } else if (!isStopped && retryTimer === undefined) {
      retryTimer = setTimeout(retryFlush, getBackoffDelayMs(++failureCount));
    }
  }

  function retryFlush() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    return flushQueue({ retryRefused: true });
  }

  const unsubscribe = queue.subscribe(() => {
    if (getLastSequence() <= lastSequence) return;
    lastSequence = getLastSequence();
    const { isFlushing, pauseError } = queue.getState();
    // A paused queue waits for its timer, or each answer would add another request that times out.
    const isAwaitingRetry = pauseError && (isFlushing || retryTimer !== undefined);
    if (!isAwaitingRetry) flushQueue();
  });

  return {
    /** Retries everything at once, refused requests included, and resets the backoff. */
    flushNow() {
      failureCount = 0;
      return retryFlush();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
