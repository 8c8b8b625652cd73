import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

const progressIntervalSeconds = 0.5;

function configurePlayer(player) {
  player.timeUpdateEventInterval = progressIntervalSeconds;
  player.preservesPitch = true;
}

/**
 * Plays one `source`; give a new source a new `key`. `ref` has `seek(seconds)` and `play()`.
 *
 * @param {object} props
 * @param {() => number} [props.getStartSeconds] Read once, when the source is ready.
 * @param {(activity: 'buffering' | 'playing' | 'stopped') => void} props.onActivityChange The
 *   system stops playback too, for example for a phone call.
 * @param {(seconds: number) => void} props.onProgress Called only when the position has moved.
 * @param {(message: string) => void} props.onError
 */
export function VideoSurface({
  ref,
  source,
  rate = 1,
  isPaused = false,
  isMuted = false,
  getStartSeconds,
  onActivityChange,
  onProgress,
  onEnd,
  onError,
}) {
  const player = useVideoPlayer(source, configurePlayer);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [isBuffering, setIsBuffering] = useState(true);
  const [isPlaying, setIsPlaying] = useState(false);
  const lastSeconds = useRef(0);

  function seek(seconds) {
    lastSeconds.current = seconds;
    Object.assign(player, { currentTime: seconds });
  }

  useImperativeHandle(ref, () => ({ seek, play: () => player.play() }));

  function handleStatus({ status, error }) {
    setIsBuffering(status === 'loading');
    if (status === 'error') onError(error?.message);
    if (status === 'readyToPlay' && !hasLoaded) {
      if (getStartSeconds) seek(getStartSeconds());
      setHasLoaded(true);
    }
  }

  // The player loads from the moment it is created, and can settle before a listener is added.
  const handleEarlyStatus = useEffectEvent(() => {
    if (['readyToPlay', 'error'].includes(player.status)) handleStatus({ status: player.status });
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useEffect(() => handleEarlyStatus(), []);

  useEventListener(player, 'statusChange', handleStatus);
  useEventListener(player, 'playingChange', (event) => setIsPlaying(event.isPlaying));
  useEventListener(player, 'playToEnd', () => hasLoaded && onEnd());
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!isPlaying || isBuffering || currentTime === lastSeconds.current) return;
    lastSeconds.current = currentTime;
    onProgress(currentTime);
  });

  // On iOS, setting the rate starts playback, so it is set only when the video should play.
  useEffect(() => {
    if (!hasLoaded) return;
    if (isPaused) player.pause();
    else Object.assign(player, { playbackRate: rate }).play();
  }, [player, hasLoaded, isPaused, rate]);

  useEffect(() => {
    Object.assign(player, { muted: isMuted });
  }, [player, isMuted]);

  useEffect(() => {
    if (isBuffering) onActivityChange('buffering');
    else onActivityChange(isPlaying ? 'playing' : 'stopped');
  }, [isBuffering, isPlaying, onActivityChange]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      playsInline
      allowsVideoFrameAnalysis={false}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
