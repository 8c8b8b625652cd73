import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPlaybackTime, skipSeconds } from '../../domain/playback';
import { useObservable } from '../../hooks/useObservable';
import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import { Text } from '../ui';

const thumbSize = 12;
const accessibilityActions = [{ name: 'increment' }, { name: 'decrement' }];

/** The elapsed time, a slider and the length of a `replay`. A drag seeks when it is released. */
export function SeekBar({ replay, onDraggingChange }) {
  const styles = useStyles();
  const { t } = useTranslation('playback');
  const { durationSeconds } = replay;
  const playedSeconds = useObservable(replay.position).seconds ?? replay.resumeSeconds ?? 0;
  const [draggedSeconds, setDraggedSeconds] = useState(null);
  const track = useRef({ pageX: 0, width: 1 });
  const seconds = Math.floor(draggedSeconds ?? playedSeconds);
  const percentage = `${Math.min(seconds / durationSeconds, 1) * 100}%`;
  const elapsed = formatPlaybackTime(seconds);
  const duration = formatPlaybackTime(durationSeconds);

  function getTouchedSeconds({ nativeEvent }) {
    const fraction = (nativeEvent.pageX - track.current.pageX) / track.current.width;
    return Math.min(Math.max(fraction, 0), 1) * durationSeconds;
  }

  function startDrag(event) {
    track.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDraggedSeconds(getTouchedSeconds(event));
    onDraggingChange(true);
  }

  function endDrag() {
    setDraggedSeconds(null);
    onDraggingChange(false);
  }

  return (
    <View style={styles.row}>
      <Text variant="badge" color="onHero" tabular aria-hidden>
        {elapsed}
      </Text>
      <View
        accessible
        role="slider"
        aria-label={t('position')}
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={seconds}
        aria-valuetext={t('positionValue', { elapsed, duration })}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={({ nativeEvent }) =>
          replay.seek(seconds + (nativeEvent.actionName === 'increment' ? 1 : -1) * skipSeconds)
        }
        onLayout={({ nativeEvent }) => {
          track.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={(event) => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderRelease={(event) => {
          replay.seek(getTouchedSeconds(event));
          endDrag();
        }}
        onResponderTerminate={endDrag}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: percentage }]} />
          <View
            style={[styles.thumb, { left: percentage }, draggedSeconds !== null && styles.dragged]}
          />
        </View>
      </View>
      <Text variant="badge" color="onHero" tabular aria-hidden>
        {duration}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.heroTrack,
    pointerEvents: 'none',
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.playerAccent },
  thumb: {
    position: 'absolute',
    width: thumbSize,
    height: thumbSize,
    marginLeft: -thumbSize / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.onHero,
  },
  dragged: { transform: [{ scale: 1.5 }] },
}));
