import { countDays, daysPerWeek, shiftDate } from './calendarDate';

/** Returns `plan` with `ticks: [{taskId, done}]` applied; the last tick of a task wins. */
export function applyTicks(plan, ticks) {
  const doneByTaskId = new Map(ticks.map((tick) => [tick.taskId, tick.done]));
  const applyTick = (task) =>
    doneByTaskId.has(task.id) ? { ...task, done: doneByTaskId.get(task.id) } : task;
  const weeks = plan.weeks.map((week) => ({ ...week, tasks: week.tasks.map(applyTick) }));
  return { ...plan, weeks };
}

/** Returns the index of the last week that starts on or before `date`, or 0 if none does. */
export function findWeekIndex(plan, date) {
  return Math.max(plan.weeks.filter((week) => week.startDate <= date).length - 1, 0);
}

export function listWeekDates(week) {
  return Array.from({ length: daysPerWeek }, (_, index) => shiftDate(week.startDate, index));
}

export function listTasksOn(plan, date) {
  return plan.weeks[findWeekIndex(plan, date)].tasks.filter((task) => task.date === date);
}

/** Returns `date` if `week` has tasks on it, and otherwise the week's first date with tasks. */
export function pickDateInWeek(week, date) {
  return week.tasks.some((task) => task.date === date) ? date : week.tasks[0].date;
}

export function countDone(tasks) {
  return tasks.filter((task) => task.done).length;
}

export function sumMinutes(tasks) {
  return tasks.reduce((total, task) => total + task.minutes, 0);
}

/** Returns the percentage of `tasks` that are done, rounded; 0 for no tasks. */
export function computeDonePercent(tasks) {
  return tasks.length === 0 ? 0 : Math.round((100 * countDone(tasks)) / tasks.length);
}

/** Returns the percentage done of the tasks dated `today` or earlier. */
export function computeDonePercentToDate(plan, today) {
  const dueTasks = plan.weeks.flatMap((week) => week.tasks.filter((task) => task.date <= today));
  return computeDonePercent(dueTasks);
}

/** Returns how many days of `phase` have begun by `today`, from 0 to its `dayCount`. */
export function countStartedDays(phase, today) {
  return Math.min(Math.max(countDays(phase.startDate, today) + 1, 0), phase.dayCount);
}

/** Returns the phase that contains `date`, or undefined. */
export function findPhase(plan, date) {
  return plan.phases.find(
    (phase) => phase.startDate <= date && date < shiftDate(phase.startDate, phase.dayCount),
  );
}

/** Returns the share with the most minutes, or null if every subject has the same. */
export function findLargestShare(plan) {
  const [largest, ...others] = [...plan.shares].sort((left, right) => right.minutes - left.minutes);
  const isEven = others.length > 0 && others.every((share) => share.minutes === largest.minutes);
  return isEven ? null : largest;
}
