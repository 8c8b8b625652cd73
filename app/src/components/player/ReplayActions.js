import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getNextRate, skipSeconds } from '../../domain/playback';
import { sizes, spacing } from '../../styles';
import { IconButton, Text, Touchable } from '../ui';

/** The skip buttons and, with `showsRate`, a button that steps through the speeds. */
export function ReplayActions({ replay, showsRate }) {
  const { t } = useTranslation('playback');
  const { rate } = replay;
  return (
    <View style={styles.row}>
      {showsRate && (
        <Touchable
          aria-label={t('replay.changeSpeed', { rate })}
          onPress={() => replay.setRate(getNextRate(rate))}
          style={styles.rate}
        >
          <Text variant="row" color="onHero" align="center">{`${rate}×`}</Text>
        </Touchable>
      )}
      <IconButton
        icon="rewind-10"
        color="onHero"
        label={t('replay.rewind', { count: skipSeconds })}
        onPress={() => replay.seek(replay.getSeconds() - skipSeconds)}
      />
      <IconButton
        icon="fast-forward-10"
        color="onHero"
        label={t('replay.forward', { count: skipSeconds })}
        onPress={() => replay.seek(replay.getSeconds() + skipSeconds)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.sm },
  rate: { minWidth: sizes.control, justifyContent: 'center' },
});
