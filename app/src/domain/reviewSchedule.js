import { countDays, getDateInZone } from './calendarDate.js';

const dayMs = 24 * 60 * 60 * 1000;
const daysAfterMistake = 1;
const daysAfterCorrectRedo = 3;

/** @param {import('./notebook').NotebookItem} item */
function getDueTimeMs({ lastWrongAt, lastRedoAt }) {
  if (lastRedoAt) return Date.parse(lastRedoAt) + daysAfterCorrectRedo * dayMs;
  return Date.parse(lastWrongAt) + daysAfterMistake * dayMs;
}

/** Returns notebook items with the most overdue first. Each item's date is parsed once. */
export function sortByDueTime(items) {
  return items
    .map((item) => ({ item, dueTimeMs: getDueTimeMs(item) }))
    .sort((first, second) => first.dueTimeMs - second.dueTimeMs)
    .map(({ item }) => item);
}

/** The calendar days since an item fell due: 0 on that day, and negative before it. */
export function countOverdueDays(item, today, timeZone) {
  return countDays(getDateInZone(new Date(getDueTimeMs(item)), timeZone), today);
}
