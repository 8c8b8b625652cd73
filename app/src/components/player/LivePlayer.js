import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaybackSource } from '../../hooks/usePlaybackSource';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Icon, IconButton, Text } from '../ui';
import { PlayerMessage } from './PlayerMessage';
import { PlayerOverlay } from './PlayerOverlay';
import { PlayerTitleBar } from './PlayerTitleBar';
import { VideoSurface } from './VideoSurface';

const stallTimeoutMs = 12_000;
const minRetryDelayMs = 2000;

/** The stream of a live session. It retries until it is unmounted, each time at the live edge. */
export function LivePlayer({ session, viewerCount, isMuted, onMutedChange, fullScreen }) {
  const styles = useStyles();
  const { t } = useTranslation('playback');
  const isOnline = useIsOnline();
  const playback = usePlaybackSource(session.id, 'live');
  const [activity, setActivity] = useState('buffering');
  const { source, error, attemptIndex } = playback;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The random delay spreads out the viewers of a class, whose streams all fail at once.
  const reload = useEffectEvent(playback.reload);
  useEffect(() => {
    if (!error) return undefined;
    const timeoutId = setTimeout(() => reload(), minRetryDelayMs * (1 + Math.random()));
    return () => clearTimeout(timeoutId);
  }, [error]);

  const reportError = useEffectEvent(playback.reportError);
  useEffect(() => {
    if (!source || activity !== 'buffering') return undefined;
    const timeoutId = setTimeout(() => reportError('Stream stalled'), stallTimeoutMs);
    return () => clearTimeout(timeoutId);
  }, [source, activity]);

  const titleBar = (
    <PlayerTitleBar
      title={session.title}
      trailing={
        <View style={styles.liveBadge}>
          <Text variant="badge" color="onHero">
            {t('live.badge')}
          </Text>
        </View>
      }
    />
  );

  if (!source) {
    const notice = attemptIndex === 0 && !error ? 'connecting' : 'reconnecting';
    return (
      <>
        {titleBar}
        {isOnline ? (
          <PlayerMessage isBusy title={t(`live.${notice}`)} message={t(`live.${notice}Hint`)} />
        ) : (
          <PlayerMessage icon="wifi-off" title={t('offline')} message={t('live.offlineHint')} />
        )}
      </>
    );
  }

  return (
    <>
      <VideoSurface
        key={attemptIndex}
        source={source}
        isMuted={isMuted}
        onActivityChange={setActivity}
        onProgress={playback.reportProgress}
        onEnd={() => playback.reportError('Stream ended while the session is live')}
        onError={playback.reportError}
      />
      <PlayerOverlay
        fullScreen={fullScreen}
        canHide={activity !== 'stopped'}
        isBuffering={activity === 'buffering'}
        titleBar={titleBar}
        bottom={
          <>
            {activity === 'stopped' && (
              <IconButton icon="play" color="onHero" label={t('play')} onPress={playback.reload} />
            )}
            <View
              accessible
              aria-label={t('live.viewerCountLabel', { count: viewerCount })}
              style={styles.viewers}
            >
              <Icon name="account-multiple-outline" size={16} color="onHero" />
              <Text variant="badge" color="onHero" tabular>
                {viewerCount.toLocaleString('en')}
              </Text>
            </View>
            <IconButton
              icon={isMuted ? 'volume-off' : 'volume-high'}
              color="onHero"
              size={22}
              label={t(isMuted ? 'live.unmute' : 'live.mute')}
              onPress={() => onMutedChange(!isMuted)}
            />
          </>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  liveBadge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.live,
  },
  viewers: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
}));
