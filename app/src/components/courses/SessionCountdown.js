import { useTranslation } from 'react-i18next';
import { getCountdown } from '../../domain/course';
import { formatSeconds } from '../../domain/studyTimer';
import { useNow } from '../../hooks/useNow';
import { Badge } from '../ui';

const tickIntervalMs = 1000;

/** The time left before a scheduled or live session. It holds the timer, so only it renders again. */
export function SessionCountdown({ session, style }) {
  const { t } = useTranslation('courses');
  const { unit, count } = getCountdown(session.startAt, useNow(tickIntervalMs));
  const isLive = session.state === 'live';
  const isImminent = isLive || unit === 'seconds' || unit === 'due';
  return (
    <Badge
      tone={isImminent ? 'danger' : 'primary'}
      icon={isImminent ? 'access-point' : 'clock-outline'}
      label={isLive ? t('liveNow') : t(`countdown.${unit}`, { count, time: formatSeconds(count) })}
      tabular
      style={style}
    />
  );
}
