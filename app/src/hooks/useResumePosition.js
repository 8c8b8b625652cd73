import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { fetchSession } from '../api/courseApi';
import { useUserData } from '../context/UserDataContext';
import { getResumeSeconds } from '../domain/playback';
import { createPositionRecorder, readStoredPosition } from '../storage/positionRecorder';
import { useIsOnline } from './useIsOnline';

/** A replay's `resumeSeconds`, undefined until it is known, and the `recorder` of new positions. */
export function useResumePosition(session) {
  const { store, queue, clock, client, queryClient } = useUserData();
  const isOnline = useIsOnline();
  const [resumeSeconds, setResumeSeconds] = useState();
  const sessionId = session.id;
  const recorder = useMemo(
    () => createPositionRecorder({ store, queue, clock, sessionId, createId: randomUUID }),
    [store, queue, clock, sessionId],
  );

  // The cached session may predate what was watched on another device.
  const loadResumeSeconds = useEffectEvent(async () => {
    const [storedPosition, latestSession] = await Promise.all([
      readStoredPosition(store, sessionId).catch(() => undefined),
      isOnline ? fetchSession(client, sessionId).catch(() => session) : session,
    ]);
    return getResumeSeconds([storedPosition, latestSession.position], latestSession.replaySeconds);
  });

  useEffect(() => {
    loadResumeSeconds().then(setResumeSeconds);
  }, [sessionId]);

  // The server derives a course's progress from the position, so it is fetched after the last one.
  useEffect(
    () => async () => {
      await recorder.flush();
      await queue.flush();
      queryClient.invalidateQueries({ queryKey: ['courses'] });
    },
    [recorder, queue, queryClient],
  );

  return { resumeSeconds, recorder };
}
