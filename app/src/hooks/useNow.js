import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useClock } from './useClock';

const minuteMs = 60_000;

/** Server time as a Date. It is read again every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = minuteMs) {
  const clock = useClock();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const intervalId = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
