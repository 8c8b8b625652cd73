// A calendar date is a `yyyy-MM-dd` string, so dates compare with `<` and carry no time zone.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const daysPerWeek = 7;

export function toCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

// Creating a formatter costs far more than using one, and overlays date thousands of attempts.
const dateFormatters = new Map();

function getDateFormatter(timeZone) {
  if (!dateFormatters.has(timeZone)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    dateFormatters.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return dateFormatters.get(timeZone);
}

/**
 * Returns the calendar date that `instant` has in an IANA time zone. This calls Intl directly
 * because `@date-fns/tz` needs a polyfill on Hermes.
 */
export function getDateInZone(instant, timeZone) {
  const [month, day, year] = getDateFormatter(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function shiftDate(date, dayCount) {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the number of days from `fromDate` to `toDate`; negative if `toDate` is earlier. */
export function countDays(fromDate, toDate) {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}
