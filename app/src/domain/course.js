import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

const secondsPerHour = 3600;
const secondsPerDay = 24 * secondsPerHour;

/** Owners and the course's teachers may open its sessions and materials. */
export function hasCourseAccess(course) {
  return course.isOwned || course.isTeaching;
}

export function isFreeCourse(course) {
  return course.productId === undefined;
}

/** The courses of `category` (all, public or specialised), the user's own first. */
export function selectCourses(courses, category) {
  const matches = courses.filter((course) => category === 'all' || course.category === category);
  return [...matches.filter(hasCourseAccess), ...matches.filter((row) => !hasCourseAccess(row))];
}

export function getSessionEnd(session) {
  return addMinutes(session.startAt, session.durationMin);
}

/**
 * The session that is live, or else the first scheduled one that has not passed its planned end.
 * `sessions` are in start order.
 */
export function findNextSession(sessions, now) {
  return (
    sessions.find((session) => session.state === 'live') ??
    sessions.find((session) => session.state === 'scheduled' && getSessionEnd(session) > now)
  );
}

/**
 * The time left before a session, in the largest unit that fits.
 *
 * @returns {{unit: 'days' | 'hours' | 'seconds' | 'due', count: number}}
 */
export function getCountdown(startAt, now) {
  const seconds = differenceInSeconds(startAt, now);
  if (seconds <= 0) return { unit: 'due', count: 0 };
  if (seconds < secondsPerHour) return { unit: 'seconds', count: seconds };
  if (seconds < secondsPerDay)
    return { unit: 'hours', count: Math.round(seconds / secondsPerHour) };
  return { unit: 'days', count: Math.round(seconds / secondsPerDay) };
}

const maxFileTitleLength = 60;

/** A material's name among the offline files. It ends in the title, which share sheets show. */
export function getMaterialFileName({ id, title, extension }) {
  const safeTitle = title.replace(/[^\p{L}\p{N}]+/gu, '-');
  return `materials/${id}/${Array.from(safeTitle).slice(0, maxFileTitleLength).join('')}.${extension}`;
}
