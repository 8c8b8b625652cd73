import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { ProgressBar, Text, TextColumn } from '../ui';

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
        <TextColumn style={styles.title}>
          <Text weight="medium" style={styles.name}>
            {title}
          </Text>
          {badge}
        </TextColumn>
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
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
