import { countDays, getDateInZone } from './calendarDate.js';

const dayMs = 24 * 60 * 60 * 1000;
const daysAfterMistake = 1;
const daysAfterCorrectRedo = 3;

/** @param {import('./notebook').NotebookItem} item */
function getDueTimeMs({ lastWrongAt, lastRedoAt }) {
  if (lastRedoAt) return Date.parse(lastRedoAt) + daysAfterCorrectRedo * dayMs;
  return Date.parse(lastWrongAt) + daysAfterMistake * dayMs;
}

/** Orders notebook items so that the most overdue comes first. */
export function compareByDueTime(first, second) {
  return getDueTimeMs(first) - getDueTimeMs(second);
}

/** The calendar days since an item fell due: 0 on that day, and negative before it. */
export function countOverdueDays(item, today, timeZone) {
  return countDays(getDateInZone(new Date(getDueTimeMs(item)), timeZone), today);
}
