import { useMemo } from 'react';
import { toSessionTarget } from '../domain/timetable';
import { useOpenSession } from './useOpenSession';
import { useOwnedSessions } from './useOwnedSessions';

/** @returns {import('./useReminderSources').ReminderSource} */
export function useLiveReminderSource() {
  const { data: sessions, isLoading } = useOwnedSessions();
  const openSession = useOpenSession();
  return useMemo(
    () => ({
      targets: sessions?.map(toSessionTarget) ?? [],
      isLoading,
      openTarget: (id) => openSession(sessions?.find((session) => session.id === id) ?? { id }),
    }),
    [sessions, isLoading, openSession],
  );
}
