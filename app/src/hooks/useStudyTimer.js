import { useEffect, useState } from 'react';
import { z } from 'zod';
import { showErrorToast } from '../components/ui';
import { getElapsedMs, initialTimer, pauseTimer, startTimer } from '../domain/studyTimer';
import { useClock } from './useClock';
import { useNow } from './useNow';
import { useUserStore } from './useUserStore';

const storageKey = 'studyTimer';
const storedTimerSchema = z.object({
  taskId: z.string(),
  timer: z.object({ elapsedMs: z.number(), startedAtMs: z.number().nullable() }),
});
const updateIntervalMs = 250;
const msPerMinute = 60_000;

/**
 * The countdown of a self-study task. One timer is stored per user, so it survives a restart, and
 * starting another task's timer replaces it.
 */
export function useStudyTimer(task) {
  const store = useUserStore();
  const clock = useClock();
  const now = useNow(updateIntervalMs);
  const [timer, setTimer] = useState(initialTimer);

  useEffect(() => {
    store.get(storageKey, storedTimerSchema).then((stored) => {
      if (stored?.taskId === task.id) setTimer(stored.timer);
    }, showErrorToast);
  }, [store, task.id]);

  const isRunning = timer.startedAtMs !== null;
  const durationMs = task.minutes * msPerMinute;
  const elapsedMs = Math.min(getElapsedMs(timer, now.getTime()), durationMs);

  function toggleTimer() {
    const nextTimer = (isRunning ? pauseTimer : startTimer)(timer, clock.now().getTime());
    setTimer(nextTimer);
    store.set(storageKey, { taskId: task.id, timer: nextTimer }).catch(showErrorToast);
  }

  return {
    isRunning,
    progress: elapsedMs / durationMs,
    remainingSeconds: Math.ceil((durationMs - elapsedMs) / 1000),
    toggleTimer,
  };
}
