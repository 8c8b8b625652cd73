import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaybackSource } from '../../hooks/usePlaybackSource';
import { getErrorMessage } from '../../locales/errorMessages';
import { IconButton } from '../ui';
import { PlayerMessage } from './PlayerMessage';
import { PlayerOverlay } from './PlayerOverlay';
import { PlayerTitleBar } from './PlayerTitleBar';
import { ReplayActions } from './ReplayActions';
import { SeekBar } from './SeekBar';
import { VideoSurface } from './VideoSurface';

/** A session's replay and its controls. `replay` comes from useReplay. */
export function ReplayPlayer({ session, replay, fullScreen }) {
  const { t } = useTranslation('playback');
  const isOnline = useIsOnline();
  const playback = usePlaybackSource(session.id, 'replay');
  const [activity, setActivity] = useState('buffering');
  const [isDragging, setIsDragging] = useState(false);
  const { surfaceRef, rate, isPaused } = replay;
  const isLoaded = playback.source !== undefined && replay.resumeSeconds !== undefined;
  const isStopped = isPaused || (isLoaded && activity === 'stopped');

  if (playback.error) {
    return (
      <>
        <PlayerTitleBar />
        <PlayerMessage
          title={t(isOnline ? 'replay.failed' : 'offline')}
          message={isOnline ? getErrorMessage(playback.error) : t('replay.offlineHint')}
          action={{ label: t('common:tryAgain'), icon: 'refresh', onPress: playback.reload }}
        />
      </>
    );
  }

  function handleProgress(seconds) {
    playback.reportProgress();
    replay.recordSeconds(seconds);
  }

  return (
    <>
      {isLoaded && (
        <VideoSurface
          key={playback.attemptIndex}
          ref={surfaceRef}
          source={playback.source}
          rate={rate}
          isPaused={isPaused}
          getStartSeconds={replay.getSeconds}
          onActivityChange={setActivity}
          onProgress={handleProgress}
          onEnd={replay.finish}
          onError={playback.reportError}
        />
      )}
      <PlayerOverlay
        fullScreen={fullScreen}
        canHide={isLoaded && !isStopped && !isDragging}
        isBuffering={!isLoaded || activity === 'buffering'}
        titleBar={
          <PlayerTitleBar
            title={fullScreen.isActive ? session.title : undefined}
            trailing={<ReplayActions replay={replay} showsRate={fullScreen.isActive} />}
          />
        }
        bottom={
          <>
            <IconButton
              icon={isStopped ? 'play' : 'pause'}
              color="onHero"
              size={28}
              label={t(isStopped ? 'play' : 'pause')}
              onPress={isStopped ? replay.play : replay.pause}
            />
            <SeekBar replay={replay} onDraggingChange={setIsDragging} />
          </>
        }
      />
    </>
  );
}
