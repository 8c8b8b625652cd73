import { minBlockMinutes, minutesPerHour } from '../../domain/timetable';
import { sizes } from '../../styles';

/** The grid's text has fixed room. The list below it scales fully. */
export const maxGridFontScale = 1.2;

export function getHeight(minutes) {
  return (minutes * sizes.touchTarget) / minBlockMinutes;
}

export function getTop(minuteOfDay, startHour) {
  return getHeight(minuteOfDay - startHour * minutesPerHour);
}
