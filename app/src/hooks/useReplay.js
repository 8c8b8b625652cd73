import { useEffect, useRef, useState } from 'react';
import { createObservable } from '../utils/createObservable';
import { useCompletePlanTask } from './useCompletePlanTask';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useResumePosition } from './useResumePosition';

/**
 * The controls of a replay, which the player and the rest of its screen share. They outlive the
 * video's source, so a new link continues where the old one stopped. `position` is an observable
 * of `{seconds}`, so that only the seek bar renders as the video plays.
 */
export function useReplay(session) {
  const durationSeconds = session.replaySeconds;
  const { resumeSeconds, recorder } = useResumePosition(session);
  const isVisible = useIsScreenVisible();
  const completePlanTask = useCompletePlanTask();
  const surfaceRef = useRef(null);
  const [position] = useState(() => createObservable({ seconds: undefined }));
  const [rate, setRate] = useState(1);
  const [isPaused, setIsPaused] = useState(false);
  const [hasStartedOver, setHasStartedOver] = useState(false);
  if (!isVisible && !isPaused) setIsPaused(true);

  useEffect(() => {
    if (isPaused) recorder.flush();
  }, [isPaused, recorder]);

  const getSeconds = () => position.getState().seconds ?? resumeSeconds ?? 0;

  function recordSeconds(seconds) {
    position.setState({ seconds });
    recorder.record(seconds);
  }

  function seek(seconds) {
    const clampedSeconds = Math.min(Math.max(seconds, 0), durationSeconds);
    recordSeconds(clampedSeconds);
    surfaceRef.current?.seek(clampedSeconds);
  }

  function play() {
    if (getSeconds() >= durationSeconds) seek(0);
    setIsPaused(false);
    surfaceRef.current?.play();
  }

  function playFrom(seconds) {
    seek(seconds);
    play();
  }

  function startOver() {
    setHasStartedOver(true);
    playFrom(0);
  }

  function finish() {
    recordSeconds(durationSeconds);
    setIsPaused(true);
    completePlanTask({ kind: 'session', refIds: [session.id] });
  }

  return {
    surfaceRef,
    position,
    durationSeconds,
    resumeSeconds,
    isResumed: resumeSeconds > 0 && !hasStartedOver,
    isPaused,
    rate,
    setRate,
    getSeconds,
    recordSeconds,
    seek,
    play,
    playFrom,
    pause: () => setIsPaused(true),
    startOver,
    finish,
  };
}
