import { fetchCurrentUser } from '@ashore/common/api/accountApi.js';

import { getRemainingSeconds } from '../domain/exam.js';
import { queueAnswers } from './examRequests.js';

const deadlineCheckIntervalMs = 500;
const batchIntervalMs = 10_000;

/**
 * Sends one draft's answers in batches and calls `submitExam` at the deadline, whichever screen is open.
 *
 * The steady clock ignores the device's clock but may stand still while the phone sleeps. So on
 * launch and on `resume` the server is asked for the time before the deadline is checked, and only
 * if it cannot be reached does the device's clock measure the time spent away.
 */
export function startExamSupervisor(userData, resultId, submitExam) {
  const { exams, clock, client } = userData;
  let suspension = { serverTimeMs: clock.now().getTime(), deviceTimeMs: Date.now() };
  let pendingClockCheckCount = 0;
  let isSubmitting = false;

  // A failed write leaves the draft as it was, and the next interval tries again.
  const logFailure = (error) => console.warn(`Exam ${resultId}: request not queued`, error);
  const sendAnswers = () => queueAnswers(userData, resultId).catch(logFailure);

  async function submitIfDue() {
    const draft = exams.getDraft(resultId);
    if (!draft || isSubmitting || pendingClockCheckCount > 0) return;
    if (getRemainingSeconds(draft.deadlineAt, clock.getSteadyTimeMs()) > 0) return;
    isSubmitting = true;
    await submitExam().catch(logFailure);
    isSubmitting = false;
  }

  function suspend() {
    suspension ??= { serverTimeMs: clock.getSteadyTimeMs(), deviceTimeMs: Date.now() };
    sendAnswers();
  }

  async function resume() {
    if (!suspension) return;
    const { serverTimeMs, deviceTimeMs } = suspension;
    suspension = null;
    pendingClockCheckCount += 1;
    // Every response, even a refusal, carries the server's time and resets the steady clock.
    await fetchCurrentUser(client).catch((error) => {
      const isServerReached = error.status > 0 && !error.isTransient;
      if (!isServerReached) clock.advanceSteadyTime(serverTimeMs + Date.now() - deviceTimeMs);
    });
    pendingClockCheckCount -= 1;
    await submitIfDue();
  }

  const intervalIds = [
    setInterval(submitIfDue, deadlineCheckIntervalMs),
    setInterval(sendAnswers, batchIntervalMs),
  ];
  resume();
  return { suspend, resume, stop: () => intervalIds.forEach((id) => clearInterval(id)) };
}
