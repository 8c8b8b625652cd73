import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'primary', tabular, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }, style]}>
      {icon && <Icon name={icon} size={14} color={`${tone}Text`} />}
      <Text variant="badge" color={`${tone}Text`} tabular={tabular} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
