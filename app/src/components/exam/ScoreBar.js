import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { ProgressBar, Text } from '../ui';

const minGoodShare = 0.7;

/** A labelled score with its bar. `isPending` shows a dash in place of a score of zero. */
export function ScoreBar({ label, score, totalPoints, isPending = false }) {
  const share = score / totalPoints;
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <Text weight="medium" style={styles.name}>
          {label}
        </Text>
        <Text color="textMuted" tabular>
          <Text weight="bold">{isPending && score === 0 ? '–' : score}</Text> / {totalPoints}
        </Text>
      </View>
      <ProgressBar
        label={label}
        progress={share}
        tone={share >= minGoodShare ? 'success' : 'warning'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
  labels: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
