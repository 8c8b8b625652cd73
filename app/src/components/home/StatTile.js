import { StyleSheet, View } from 'react-native';
import { spacing, useFontScale } from '../../styles';
import { Card, IconCircle, Text } from '../ui';

const minTileWidth = 130;

/**
 * One figure that opens the screen behind it. Tiles share a wrapping row, and one that
 * `isAlone` in it has the insets of a list row.
 */
export function StatTile({ icon, tone, value, label, isLoading, isAlone, onPress }) {
  const flexBasis = minTileWidth * useFontScale();
  return (
    <Card
      aria-busy={isLoading}
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.tile, isAlone && styles.wideTile, { flexBasis }]}
    >
      <IconCircle icon={icon} tone={tone} size={isAlone ? 40 : 36} />
      <View style={styles.text}>
        <Text variant="section" tabular>
          {value}
        </Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
  },
  wideTile: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  text: { flex: 1 },
});
