import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getNextRate, skipSeconds } from '../../domain/playback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaybackSource } from '../../hooks/usePlaybackSource';
import { getErrorMessage } from '../../locales/errorMessages';
import { Button, IconButton } from '../ui';
import { PlayerMessage } from './PlayerMessage';
import { PlayerOverlay } from './PlayerOverlay';
import { PlayerTitleBar } from './PlayerTitleBar';
import { RoundButton } from './RoundButton';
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

  const rateButton = (
    <Button
      variant="onHero"
      size="small"
      label={`${rate}×`}
      aria-label={t('replay.changeSpeed', { rate })}
      onPress={() => replay.setRate(getNextRate(rate))}
    />
  );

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
            {...(fullScreen.isActive && { title: session.title, trailing: rateButton })}
          />
        }
        middle={
          <>
            <RoundButton
              icon="rewind-10"
              label={t('replay.rewind', { count: skipSeconds })}
              onPress={() => replay.seek(replay.getSeconds() - skipSeconds)}
            />
            <RoundButton
              icon="fast-forward-10"
              label={t('replay.forward', { count: skipSeconds })}
              onPress={() => replay.seek(replay.getSeconds() + skipSeconds)}
            />
          </>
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
