import { addDays } from 'date-fns/addDays';
import { compareByNextFire, periodDaysByRepeat } from './reminder';

/** iOS silently drops pending notifications beyond this. */
export const maxNotificationCount = 64;

const datedOccurrenceCount = 7;

/**
 * A repeating trigger has no start date and would fire too early for a reminder that starts more
 * than one period ahead. That one gets dated triggers until a later reconcile finds it in range.
 */
function expandOccurrences(pending, now) {
  const { reminder, nextFireAt } = pending;
  const periodDays = periodDaysByRepeat[reminder.repeat];
  if (!periodDays || addDays(nextFireAt, -periodDays) <= now) {
    return [{ ...pending, id: reminder.id, repeat: reminder.repeat }];
  }
  return Array.from({ length: datedOccurrenceCount }, (_, index) => ({
    ...pending,
    id: `${reminder.id}/${index}`,
    repeat: 'none',
    nextFireAt: addDays(nextFireAt, index * periodDays),
  }));
}

/**
 * The soonest triggers that the phone can hold.
 *
 * @param {import('./reminder').ResolvedReminder[]} pendingReminders
 * @returns {(import('./reminder').ResolvedReminder & {id: string, repeat: string})[]}
 */
export function planTriggers(pendingReminders, now) {
  return pendingReminders
    .flatMap((pending) => expandOccurrences(pending, now))
    .sort(compareByNextFire)
    .slice(0, maxNotificationCount);
}
