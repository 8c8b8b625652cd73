import { shiftDate } from './calendarDate';
import { isWeakMastery } from './mastery';
import { countDone, listTasksOn } from './plan';
import { rankChaptersByMastery } from './subjectInsights';

/** The lowest share of full marks of levels 2 to 5. Model-written estimates. */
const levelThresholds = [0.35, 0.5, 0.65, 0.8];
const minMissedDayCount = 3;

/**
 * @typedef {object} PlanUpdate
 * @property {{subject: string, statedLevel: number, level: number}[]} levelChanges
 * @property {number} missedDayCount 0 unless enough days were missed to replan.
 * @property {string[]} [weakChapterIds] Present if they differ from the plan's.
 */

function getLevel(score, fullMarks) {
  return 1 + levelThresholds.filter((threshold) => score / fullMarks >= threshold).length;
}

/** Results contradict a level only if the estimate's whole range lies outside that level. */
function listLevelChanges(levels, insights) {
  return insights.flatMap(({ subject: { code, fullMarks }, estimate }) => {
    if (!estimate) return [];
    const statedLevel = levels[code];
    const isPlausible =
      getLevel(estimate.low, fullMarks) <= statedLevel &&
      statedLevel <= getLevel(estimate.high, fullMarks);
    const level = getLevel(estimate.score, fullMarks);
    return isPlausible ? [] : [{ subject: code, statedLevel, level }];
  });
}

/** Counts the consecutive days before `today`, since the plan was generated, without a tick. */
function countMissedDays(plan, today) {
  let dayCount = 0;
  for (
    let date = shiftDate(today, -1);
    date >= plan.phases[0].startDate;
    date = shiftDate(date, -1)
  ) {
    if (countDone(listTasksOn(plan, date)) > 0) break;
    dayCount += 1;
  }
  return dayCount;
}

function findChangedWeakChapterIds(plan, insights, today) {
  const isStrengtheningOver = today >= plan.phases.find(({ name }) => name === 'sprint')?.startDate;
  if (isStrengtheningOver) return undefined;
  const weakIds = rankChaptersByMastery(insights)
    .filter(({ mastery }) => isWeakMastery(mastery))
    .map(({ chapter }) => chapter.id);
  const isUnchanged =
    weakIds.length === plan.weakChapterIds.length &&
    weakIds.every((id) => plan.weakChapterIds.includes(id));
  return isUnchanged ? undefined : weakIds;
}

/** Whether `update` needs a new plan from today, and not only new Strengthening days. */
export function needsRegeneration({ levelChanges, missedDayCount }) {
  return levelChanges.length > 0 || missedDayCount > 0;
}

/** @returns {PlanUpdate | null} What the student should be offered, or null if the plan fits. */
export function proposePlanUpdate({ plan, insights, today }) {
  // The plan's own levels, not the profile's, so an update that failed halfway is offered again.
  const levels = Object.fromEntries(plan.shares.map(({ subject, level }) => [subject, level]));
  const missedDayCount = countMissedDays(plan, today);
  const update = {
    levelChanges: listLevelChanges(
      levels,
      insights.filter(({ subject }) => subject.code in levels),
    ),
    missedDayCount: missedDayCount >= minMissedDayCount ? missedDayCount : 0,
    weakChapterIds: findChangedWeakChapterIds(plan, insights, today),
  };
  return needsRegeneration(update) || update.weakChapterIds ? update : null;
}
