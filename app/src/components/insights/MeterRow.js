import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { ProgressBar, Text } from '../ui';

/** A `title` and its `value` over a bar and a `caption`, read out as one sentence. */
export function MeterRow({ title, value, badge, caption, progress, tone }) {
  return (
    <View
      accessible
      role="group"
      aria-label={[title, value, badge?.props.label, caption].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.labels}>
        <View style={styles.title}>
          <Text weight="medium" style={styles.name}>
            {title}
          </Text>
          {badge}
        </View>
        <Text weight="bold" tabular>
          {value}
        </Text>
      </View>
      <ProgressBar label={title} progress={progress} tone={tone} />
      {Boolean(caption) && (
        <Text variant="caption" color="textMuted" tabular>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
