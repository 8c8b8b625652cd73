import { getDateInZone, shiftDate } from './calendarDate';

/** A ratio from 0 to 1, or null when nothing was answered. */
export function getAccuracy(correctCount, answeredCount) {
  return answeredCount === 0 ? null : correctCount / answeredCount;
}

/** Counts consecutive study days up to today. A streak that reached yesterday is still running. */
export function countStreakDays(studyDates, today) {
  const dates = new Set(studyDates);
  const lastDate = dates.has(today) ? today : shiftDate(today, -1);
  let dayCount = 0;
  while (dates.has(shiftDate(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}

/** Adds `attempts`, which `progress` does not count yet, to its totals and study dates. */
export function applyAttemptsToProgress(progress, attempts, timeZone) {
  const dates = attempts.map(({ at }) => getDateInZone(new Date(at), timeZone));
  return {
    ...progress,
    attemptCount: progress.attemptCount + attempts.length,
    correctCount: progress.correctCount + attempts.filter(({ correct }) => correct).length,
    studyDates: [...new Set([...progress.studyDates, ...dates])].sort(),
  };
}

/** Returns the latest `{questionId, correct, at}` of each question in `results` or `attempts`. */
export function applyAttemptsToResults(results, attempts) {
  const latestResults = new Map(results.map((result) => [result.questionId, result]));
  for (const { questionId, correct, at } of attempts) {
    const latest = latestResults.get(questionId);
    if (latest && Date.parse(latest.at) > Date.parse(at)) continue;
    latestResults.set(questionId, { questionId, correct, at });
  }
  return [...latestResults.values()];
}
