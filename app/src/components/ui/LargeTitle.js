import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles';
import { Text } from './Text';

/** The title of a tab screen, with an optional `overline` above it and `trailing` actions. */
export function LargeTitle({ title, overline, trailing }) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {Boolean(overline) && (
          <Text variant="caption" color="textMuted">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
