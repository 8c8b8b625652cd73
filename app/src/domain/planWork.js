import { listTasksOn } from './plan';

/**
 * Something that a student finished, in the terms of a plan task.
 *
 * @typedef {object} PlanWork
 * @property {'session' | 'drill' | 'mixed' | 'paper' | 'review'} kind
 * @property {string} [subject]
 * @property {string[]} [refIds] The session, or the chapters that were practised.
 * @property {string} [taskId] The task that the work was opened from.
 */

/** @returns {PlanWork | undefined} What a PracticeRequest amounts to. */
export function getPracticeWork({ subject, chapterIds, isRedo, wrongOnly, questionIds, taskId }) {
  // Redoing one question from its notebook row does not complete a day's review.
  if (questionIds?.length === 1) return undefined;
  if (isRedo || wrongOnly) return { kind: 'review', subject, taskId };
  if (questionIds) return undefined;
  return { kind: chapterIds ? 'drill' : 'mixed', subject, refIds: chapterIds, taskId };
}

/** The undone task that `work`, finished on `date`, completes. A class counts on any date. */
export function findCompletedTask(plan, work, date) {
  const undoneTasks = plan.weeks.flatMap((week) => week.tasks).filter((task) => !task.done);
  if (work.taskId) return undoneTasks.find(({ id }) => id === work.taskId);
  if (work.kind === 'session') return undoneTasks.find(({ refId }) => work.refIds.includes(refId));
  return listTasksOn(plan, date).find(
    ({ done, kind, subject, refId }) =>
      !done &&
      kind === work.kind &&
      subject === work.subject &&
      (!refId || work.refIds.includes(refId)),
  );
}
