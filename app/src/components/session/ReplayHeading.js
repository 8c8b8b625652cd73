import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPlaybackTime } from '../../domain/playback';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { sizes, spacing } from '../../styles';
import { SaveReplayButton } from '../downloads/SaveReplayButton';
import { Text, TextColumn, Touchable } from '../ui';

/** A replay's title, where it resumed or else its date, and Save. */
export function ReplayHeading({ session, replay }) {
  const { t } = useTranslation('playback');
  const { getTiming } = useSessionLabels();
  return (
    <View style={styles.heading}>
      <TextColumn>
        <Text role="heading" variant="section">
          {session.title}
        </Text>
        <View style={styles.caption}>
          <Text variant="caption" color="textMuted">
            {replay.isResumed
              ? t('replay.resumedFrom', { time: formatPlaybackTime(replay.resumeSeconds) })
              : getTiming(session)}
          </Text>
          {replay.isResumed && (
            <Touchable onPress={replay.startOver} style={styles.startOver}>
              <Text variant="badge" color="primary">
                {t('replay.startOver')}
              </Text>
            </Touchable>
          )}
        </View>
      </TextColumn>
      <SaveReplayButton session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  startOver: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -13 },
});
