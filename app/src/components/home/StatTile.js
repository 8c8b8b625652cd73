import { StyleSheet, View } from 'react-native';
import { spacing, useFontScale } from '../../styles';
import { Card, IconCircle, Text } from '../ui';

const minTileWidth = 130;

/** One figure that opens the screen behind it. Tiles share a wrapping row. */
export function StatTile({ icon, tone, value, label, isLoading, onPress }) {
  const flexBasis = minTileWidth * useFontScale();
  return (
    <Card
      aria-busy={isLoading}
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis }]}
    >
      <IconCircle icon={icon} tone={tone} size={36} />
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
  text: { flex: 1 },
});
