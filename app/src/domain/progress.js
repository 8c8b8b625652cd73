import { countDays, daysPerWeek, getDateInZone, shiftDate } from './calendarDate';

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

/** Sums the `{date, attemptCount, correctCount}` items that share a date, oldest first. */
function mergeStudyDays(studyDays) {
  const daysByDate = new Map();
  for (const { date, attemptCount, correctCount } of studyDays) {
    const day = daysByDate.get(date) ?? { date, attemptCount: 0, correctCount: 0 };
    day.attemptCount += attemptCount;
    day.correctCount += correctCount;
    daysByDate.set(date, day);
  }
  return [...daysByDate.keys()].sort().map((date) => daysByDate.get(date));
}

/** The accuracy of each seven-day period with an attempt, counted back from `today`; oldest first. */
export function listWeeklyAccuracy(studyDays, today) {
  const getEndDate = (date) =>
    shiftDate(today, -daysPerWeek * Math.floor(countDays(date, today) / daysPerWeek));
  const weeks = mergeStudyDays(studyDays.map((day) => ({ ...day, date: getEndDate(day.date) })));
  return weeks.map(({ date, attemptCount, correctCount }) => ({
    endDate: date,
    accuracy: getAccuracy(correctCount, attemptCount),
  }));
}

/** Adds `attempts`, which `progress` does not count yet, to its totals and study days. */
export function applyAttemptsToProgress(progress, attempts, timeZone) {
  const newDays = attempts.map(({ at, correct }) => ({
    date: getDateInZone(new Date(at), timeZone),
    attemptCount: 1,
    correctCount: Number(correct),
  }));
  return {
    ...progress,
    attemptCount: progress.attemptCount + attempts.length,
    correctCount: progress.correctCount + attempts.filter(({ correct }) => correct).length,
    studyDays: mergeStudyDays([...progress.studyDays, ...newDays]),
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
