import { z } from 'zod';

const offsetKey = 'clockOffsetMs';
const maxOffsetMs = 100 * 365 * 24 * 60 * 60 * 1000;
const offsetSchema = z.number().min(-maxOffsetMs).max(maxOffsetMs);

/** Smaller differences between two readings of the offset are network latency. */
const jitterMs = 2_000;

/** The device's clock, corrected by the last known offset from the server's. */
export async function openServerClock(store) {
  let offsetMs = (await store.get(offsetKey, offsetSchema)) ?? 0;
  let storedOffsetMs = offsetMs;
  let lastTimestampMs = 0;
  let steadyOffsetMs = Date.now() + offsetMs - performance.now();

  return {
    /** @returns {Date} */
    now: () => new Date(Date.now() + offsetMs),

    /** An ISO timestamp for an event. Jitter cannot swap or tie two consecutive events. */
    createTimestamp() {
      const nowMs = Date.now() + offsetMs;
      const isWithinJitter = nowMs <= lastTimestampMs && lastTimestampMs - nowMs < jitterMs;
      lastTimestampMs = isWithinJitter ? lastTimestampMs + 1 : nowMs;
      return new Date(lastTimestampMs).toISOString();
    },

    /**
     * Server time measured by the monotonic clock, which a change to the device's clock cannot
     * move. It may fall behind while the phone sleeps, until the next response.
     */
    getSteadyTimeMs: () => Math.round(performance.now() + steadyOffsetMs),

    /** Moves the steady time forward to `timeMs`, and never back. */
    advanceSteadyTime(timeMs) {
      steadyOffsetMs = Math.max(steadyOffsetMs, timeMs - performance.now());
    },

    setServerTime(serverTimeMs) {
      steadyOffsetMs = serverTimeMs - performance.now();
      offsetMs = serverTimeMs - Date.now();
      if (Math.abs(offsetMs - storedOffsetMs) < jitterMs) return;
      storedOffsetMs = offsetMs;
      store
        .set(offsetKey, offsetMs)
        .catch((error) => console.warn('Clock offset not stored', error));
    },
  };
}
