import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subMinutes } from 'date-fns/subMinutes';
import { daysPerWeek } from './calendarDate';

/** @typedef {import('@ashore/common/apiTypes').components['schemas']['Reminder']} Reminder */
/** @typedef {import('@ashore/common/apiTypes').components['schemas']['ReminderList']} ReminderList */

/**
 * What a live or homework reminder points at.
 *
 * @typedef {object} ReminderTarget
 * @property {string} id
 * @property {string} title
 * @property {string} courseId
 * @property {string} courseTitle
 * @property {string} at The start or the deadline, which the lead time counts back from.
 * @property {boolean} isActive False once it is cancelled, over or handed in.
 */

/**
 * A reminder as it applies now.
 *
 * @typedef {object} ResolvedReminder
 * @property {Reminder} reminder
 * @property {ReminderTarget} [target]
 * @property {Date | null} nextFireAt Null once its time has passed. It ignores `enabled`.
 */

export const leadRulesByType = {
  live: { defaultMin: 15, maxMin: 120, presetsMin: [0, 5, 15, 30, 60, 120] },
  homework: { defaultMin: 1440, maxMin: 10080, presetsMin: [60, 180, 720, 1440, 2880] },
};

export const periodDaysByRepeat = { daily: 1, weekly: daysPerWeek };

/** A reminder for a target has the target's id, so two devices cannot create two of them. */
export function buildTargetReminder(type, refId, leadMin = leadRulesByType[type].defaultMin) {
  return { id: refId, type, refId, title: '', repeat: 'none', leadMin, enabled: true };
}

export function isUpcoming(target, now) {
  return target.isActive && new Date(target.at) > now;
}

/** The first occurrence after `now`, or null. A repeat keeps its local time of day across DST. */
export function findNextOccurrence(fireAt, repeat, now) {
  const first = new Date(fireAt);
  if (first > now) return first;
  const periodDays = periodDaysByRepeat[repeat];
  if (!periodDays) return null;
  const elapsedDays = Math.floor(differenceInCalendarDays(now, first) / periodDays) * periodDays;
  const latest = addDays(first, elapsedDays);
  return latest > now ? latest : addDays(first, elapsedDays + periodDays);
}

export function isCourseEnabled(list, courseId) {
  return list.courses.some((course) => course.courseId === courseId && course.enabled);
}

/**
 * The reminder that applies to a session: the later of its own reminder and its course's switch
 * decides `enabled`. The server's mail job applies the same rule.
 *
 * @param {ReminderList} list
 */
export function resolveSessionReminder(list, { id, courseId }) {
  const own = list.items.find((reminder) => reminder.id === id);
  const course = list.courses.find((setting) => setting.courseId === courseId);
  if (own && (!course || new Date(own.at) >= new Date(course.at))) return own;
  return { ...(own ?? buildTargetReminder('live', id)), enabled: course?.enabled ?? false };
}

function resolveTargetReminder(reminder, target, now) {
  const nextFireAt = findNextOccurrence(subMinutes(target.at, reminder.leadMin), 'none', now);
  return { reminder, target, nextFireAt };
}

const getSortTimeMs = ({ nextFireAt }) => nextFireAt?.getTime() ?? Number.MAX_SAFE_INTEGER;

export function compareByNextFire(first, second) {
  return getSortTimeMs(first) - getSortTimeMs(second);
}

/**
 * The user's own reminders, soonest first, without those whose target is gone or past.
 *
 * @param {ReminderList} list
 * @param {Record<string, ReminderTarget[]>} targetsByType
 * @returns {ResolvedReminder[]}
 */
export function listOwnReminders(list, targetsByType, now) {
  function resolveReminder(reminder) {
    if (reminder.type === 'custom') {
      return [{ reminder, nextFireAt: findNextOccurrence(reminder.fireAt, reminder.repeat, now) }];
    }
    const target = targetsByType[reminder.type]?.find(({ id }) => id === reminder.refId);
    if (!target || !isUpcoming(target, now)) return [];
    const effective = reminder.type === 'live' ? resolveSessionReminder(list, target) : reminder;
    return [resolveTargetReminder(effective, target, now)];
  }
  return list.items.flatMap(resolveReminder).sort(compareByNextFire);
}

/** Every reminder that will fire, soonest first, those that a course's switch implies included. */
export function listPendingReminders(list, targetsByType, now) {
  const ownIds = new Set(list.items.map(({ id }) => id));
  const implied = targetsByType.live
    .filter((target) => isUpcoming(target, now) && !ownIds.has(target.id))
    .map((target) => resolveTargetReminder(resolveSessionReminder(list, target), target, now));
  return [...listOwnReminders(list, targetsByType, now), ...implied]
    .filter(({ reminder, nextFireAt }) => reminder.enabled && nextFireAt)
    .sort(compareByNextFire);
}

/** Keeps the lead time if it can still be met, and otherwise reminds at the target's time. */
export function fitLeadTime(reminder, targetAt, now) {
  return subMinutes(targetAt, reminder.leadMin) > now ? reminder : { ...reminder, leadMin: 0 };
}
