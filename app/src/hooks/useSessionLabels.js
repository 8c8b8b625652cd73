import { useTranslation } from 'react-i18next';
import { getSessionEnd } from '../domain/course';
import { useDateFormat } from './useDateFormat';

/** Functions that describe when a session is, in the device's time zone. */
export function useSessionLabels() {
  const { t } = useTranslation('courses');
  const formatDate = useDateFormat();

  function getTimeRange(session) {
    return `${formatDate(session.startAt, 'time')}–${formatDate(getSessionEnd(session), 'time')}`;
  }

  /** The start of a session to come, or the date and length of one that is over. */
  function getTiming({ state, startAt, startedAt, durationMin, replaySeconds }) {
    if (state === 'live') return t('startedAt', { time: formatDate(startedAt ?? startAt, 'time') });
    if (state === 'scheduled' || state === 'cancelled') return formatDate(startAt, 'dateTime');
    const minutes = replaySeconds ? Math.ceil(replaySeconds / 60) : durationMin;
    return `${formatDate(startAt, 'dayMonth')} · ${t('plan:minutes', { minutes })}`;
  }

  return { getTimeRange, getTiming };
}
