// The grid is in the device's wall-clock time, so a day with a DST change lines up with the rest.
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { daysPerWeek, shiftDate, toCalendarDate } from './calendarDate';
import { getSessionEnd } from './course';

export const minutesPerHour = 60;
export const hoursPerGridLine = 2;
/** The shortest block that is still a full touch target. */
export const minBlockMinutes = 90;

const minutesPerDay = 24 * minutesPerHour;
const defaultStartHour = 8;
const defaultEndHour = 20;

export function getMinuteOfDay(date) {
  return date.getHours() * minutesPerHour + date.getMinutes();
}

export function getSessionDate(session) {
  return toCalendarDate(new Date(session.startAt));
}

function getSpan(session) {
  const start = new Date(session.startAt);
  const end = getSessionEnd(session);
  const startMinute = Math.min(getMinuteOfDay(start), minutesPerDay - minBlockMinutes);
  const endMinute = isSameDay(start, end) ? getMinuteOfDay(end) : minutesPerDay;
  return { startMinute, endMinute: Math.max(endMinute, startMinute + minBlockMinutes) };
}

/** Sessions that overlap share one block, because half a column is too narrow to tap. */
function buildBlocks(sessions) {
  const spans = sessions
    .filter((session) => session.state !== 'cancelled')
    .map((session) => ({ ...getSpan(session), session }))
    .sort((first, second) => first.startMinute - second.startMinute);
  const blocks = [];
  for (const { startMinute, endMinute, session } of spans) {
    const previous = blocks.at(-1);
    if (previous && startMinute < previous.endMinute) {
      previous.sessions.push(session);
      previous.endMinute = Math.max(previous.endMinute, endMinute);
    } else {
      blocks.push({ startMinute, endMinute, sessions: [session] });
    }
  }
  return blocks;
}

/**
 * The week, Monday to Sunday, that holds the calendar date `date`. A session belongs to the day on
 * which it starts. The hours widen from 8:00–20:00 to fit every block.
 *
 * @returns {{days: {date: string, sessions: object[], blocks: object[]}[], startHour: number,
 *   endHour: number}}
 */
export function buildWeek(sessions, date) {
  const monday = toCalendarDate(startOfISOWeek(parseISO(date)));
  const sessionDates = sessions.map(getSessionDate);
  const days = Array.from({ length: daysPerWeek }, (_, dayIndex) => {
    const dayDate = shiftDate(monday, dayIndex);
    const daySessions = sessions.filter((session, index) => sessionDates[index] === dayDate);
    return { date: dayDate, sessions: daySessions, blocks: buildBlocks(daySessions) };
  });
  const blocks = days.flatMap((day) => day.blocks);
  const toGridHour = (minute, round) =>
    round(minute / minutesPerHour / hoursPerGridLine) * hoursPerGridLine;
  const startHours = blocks.map((block) => toGridHour(block.startMinute, Math.floor));
  const endHours = blocks.map((block) => toGridHour(block.endMinute, Math.ceil));
  return {
    days,
    startHour: Math.min(defaultStartHour, ...startHours),
    endHour: Math.max(defaultEndHour, ...endHours),
  };
}

/** @returns {import('./reminder').ReminderTarget} */
export function toSessionTarget({ id, title, courseId, courseTitle, startAt, state }) {
  const isActive = state === 'scheduled' || state === 'live';
  return { id, title, courseId, courseTitle, at: startAt, isActive };
}
