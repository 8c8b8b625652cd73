/**
 * A timer stores timestamps instead of counting intervals, so it stays correct while the app is
 * suspended. `startedAtMs` is null while it is paused.
 *
 * @typedef {{elapsedMs: number, startedAtMs: number | null}} StudyTimer
 */

/** @type {StudyTimer} */
export const initialTimer = { elapsedMs: 0, startedAtMs: null };

export function getElapsedMs(timer, nowMs) {
  const runningMs = timer.startedAtMs === null ? 0 : Math.max(nowMs - timer.startedAtMs, 0);
  return timer.elapsedMs + runningMs;
}

export function startTimer(timer, nowMs) {
  return { ...timer, startedAtMs: nowMs };
}

export function pauseTimer(timer, nowMs) {
  return { elapsedMs: getElapsedMs(timer, nowMs), startedAtMs: null };
}

/** Formats a duration as `m:ss`. */
export function formatSeconds(totalSeconds) {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
