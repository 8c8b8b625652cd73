import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRemainingSeconds } from '../../domain/exam';
import { useClock } from '../../hooks/useClock';
import { Icon, Text } from '../ui';

const tickIntervalMs = 250;
const warningSeconds = 5 * 60;

function formatDuration(totalSeconds) {
  const pad = (value) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const rest = `${pad(Math.floor(totalSeconds / 60) % 60)}:${pad(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}

/** The time left. It holds its own state, so a tick renders nothing else. */
export function Countdown({ deadlineAt, variant = 'section' }) {
  const { t } = useTranslation('exam');
  const clock = useClock();
  const [seconds, setSeconds] = useState(() =>
    getRemainingSeconds(deadlineAt, clock.getSteadyTimeMs()),
  );

  useEffect(() => {
    const updateSeconds = () =>
      setSeconds(getRemainingSeconds(deadlineAt, clock.getSteadyTimeMs()));
    const intervalId = setInterval(updateSeconds, tickIntervalMs);
    return () => clearInterval(intervalId);
  }, [clock, deadlineAt]);

  const time = formatDuration(seconds);
  const color = seconds <= warningSeconds ? 'dangerText' : 'text';
  return (
    <Text
      role="timer"
      aria-label={t('timeLeft', { time })}
      variant={variant}
      weight="semibold"
      color={color}
      tabular
    >
      <Icon name="timer-outline" size={17} color={color} /> {time}
    </Text>
  );
}
