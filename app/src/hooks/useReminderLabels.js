import { useTranslation } from 'react-i18next';
import { minutesPerHour } from '../domain/timetable';
import { useDateFormat } from './useDateFormat';

/** Functions that describe a reminder, in the device's time zone. */
export function useReminderLabels() {
  const { t } = useTranslation('reminders');
  const formatDate = useDateFormat();

  function getDuration(minutes) {
    return minutes % minutesPerHour === 0
      ? t('hours', { hours: minutes / minutesPerHour })
      : t('minutes', { minutes });
  }

  function getLead(leadMin) {
    return leadMin === 0 ? t('onTime') : t('before', { duration: getDuration(leadMin) });
  }

  function getDayAndTime(value, now) {
    return `${formatDate(value, 'relativeDay', now)} ${formatDate(value, 'time')}`;
  }

  /** @param {import('../domain/reminder').ResolvedReminder} resolved */
  function getSchedule({ reminder, target, nextFireAt }, now) {
    if (target) {
      return nextFireAt
        ? `${getDayAndTime(nextFireAt, now)} · ${getLead(reminder.leadMin)}`
        : getNotificationBody({ reminder, target });
    }
    if (!nextFireAt) return t('passed', { time: getDayAndTime(reminder.fireAt, now) });
    if (reminder.repeat === 'none') return getDayAndTime(nextFireAt, now);
    const schedule = t(`schedule.${reminder.repeat}`, {
      time: formatDate(reminder.fireAt, 'time'),
      weekday: formatDate(reminder.fireAt, 'shortWeekday'),
    });
    return new Date(reminder.fireAt) > now
      ? t('schedule.from', { schedule, date: formatDate(reminder.fireAt, 'shortDayMonth') })
      : schedule;
  }

  function getNotificationBody({ reminder, target }) {
    if (!target) return t('notification.custom');
    const time = formatDate(target.at, 'dateTime');
    return t(`notification.${reminder.type}`, { time, course: target.courseTitle });
  }

  return { getDuration, getLead, getSchedule, getNotificationBody };
}
