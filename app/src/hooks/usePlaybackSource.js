import { ApiError } from '@ashore/common/api/ApiError.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPlaybackLink } from '../api/playbackApi';
import { useServices } from '../context/ServicesContext';
import { useUserData } from '../context/UserDataContext';
import { getReplayFileName } from '../domain/playback';
import { useIsOnline } from './useIsOnline';
import { useRefreshCourses } from './useRefreshCourses';

/** A source that has reported this much progress works, so its next error counts as a first one. */
const minWorkingProgressCount = 4;

/**
 * What to play for a session: its downloaded replay, or else a signed link. The player's errors
 * carry no HTTP status, so after one the link is requested again once, and that request tells an
 * expired link from a revoked course. `source` and `error` are both undefined while it loads.
 *
 * @param {'live' | 'replay'} kind
 */
export function usePlaybackSource(sessionId, kind) {
  const { http } = useServices();
  const { client, downloads } = useUserData();
  const refreshCourses = useRefreshCourses();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState({ index: 0, isRenewal: false, skipsFile: false });
  const [outcome, setOutcome] = useState(null);
  const [wasOnline, setWasOnline] = useState(isOnline);
  const progressCount = useRef(0);
  const { source, isFile, error } = outcome?.index === attempt.index ? outcome : {};

  const loadSource = useEffectEvent(async () => {
    const canUseFile = kind === 'replay' && !attempt.skipsFile;
    const fileUri = canUseFile && (await downloads.loadFile(getReplayFileName(sessionId)));
    if (fileUri) return { source: { uri: fileUri }, isFile: true };

    const link = await createPlaybackLink(client, sessionId);
    if (link.kind !== kind) {
      throw new ApiError({ code: 'no_video', message: `Link kind is ${link.kind}`, status: 409 });
    }
    const contentType = kind === 'live' ? 'hls' : 'progressive';
    return { source: { uri: http.baseUrl + link.url, contentType } };
  });

  useEffect(() => {
    let isCancelled = false;
    progressCount.current = 0;
    loadSource()
      .catch((loadError) => ({ error: loadError }))
      .then((result) => isCancelled || setOutcome({ ...result, index: attempt.index }));
    return () => {
      isCancelled = true;
    };
  }, [attempt]);

  // After a refusal the fresh course shows Buy, or the session's new state.
  useEffect(() => {
    if (error && !error.isTransient) refreshCourses();
  }, [error, refreshCourses]);

  function reload() {
    setAttempt({ index: attempt.index + 1, isRenewal: false, skipsFile: false });
  }

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && error) reload();
  }

  function reportError(message) {
    if (attempt.isRenewal && progressCount.current < minWorkingProgressCount) {
      const playbackError = new ApiError({ code: 'playback_failed', message });
      setOutcome({ error: playbackError, index: attempt.index });
    } else {
      setAttempt({ index: attempt.index + 1, isRenewal: true, skipsFile: isFile });
    }
  }

  function reportProgress() {
    progressCount.current += 1;
  }

  return { source, error, attemptIndex: attempt.index, reload, reportError, reportProgress };
}
