import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';

const dateLocales = { en: enGB, zh: zhCN };

const patterns = {
  time: { en: 'H:mm', zh: 'H:mm' },
  weekday: { en: 'EEEE', zh: 'EEEE' },
  shortWeekday: { en: 'EEE', zh: 'EEE' },
  dayOfMonth: { en: 'd', zh: 'd' },
  dayMonth: { en: 'd MMMM', zh: 'M月d日' },
  shortDayMonth: { en: 'd MMM', zh: 'M月d日' },
  weekdayDate: { en: 'EEEE d MMMM', zh: 'M月d日 EEEE' },
  fullDate: { en: 'd MMMM yyyy', zh: 'yyyy年M月d日' },
  dateTime: { en: 'EEE d MMM, H:mm', zh: 'M月d日 EEE H:mm' },
  timestamp: { en: 'd MMM yyyy, HH:mm', zh: 'yyyy年M月d日 HH:mm' },
};

const relativeDayNames = {
  '-1': { en: 'Yesterday', zh: '昨天' },
  0: { en: 'Today', zh: '今天' },
  1: { en: 'Tomorrow', zh: '明天' },
};

/**
 * Formats a Date, epoch milliseconds or an ISO string; a date-only string is a local calendar day.
 * `patternName` is a key of `patterns`, or `relativeDay` for "Today" or "28 May" relative to `now`.
 */
export function formatLocalizedDate(value, patternName, language, now = new Date()) {
  const date = typeof value === 'string' ? parseISO(value) : value;
  if (patternName === 'relativeDay') {
    const dayName = relativeDayNames[differenceInCalendarDays(date, now)]?.[language];
    return dayName ?? formatLocalizedDate(date, 'dayMonth', language);
  }
  return format(date, patterns[patternName][language], { locale: dateLocales[language] });
}
