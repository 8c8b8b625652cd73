const initialDelayMs = 2_000;
const maxDelayMs = 5 * 60_000;

/** Exponential backoff: the delay before the retry that follows `failureCount` failures. */
export function getBackoffDelayMs(failureCount) {
  return Math.min(initialDelayMs * 2 ** (failureCount - 1), maxDelayMs);
}
