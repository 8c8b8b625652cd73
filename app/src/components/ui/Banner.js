import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An inline notice with an optional `action: {label, onPress}`. */
export function Banner({ message, icon = 'information-outline', tone = 'warning', action, style }) {
  const { colors } = useTheme();
  const color = `${tone}Text`;
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }, style]}>
      <Icon name={icon} size={20} color={color} />
      <Text aria-live="polite" weight="medium" color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text weight="bold" color={color} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 10, fontSize: 13, lineHeight: 18 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
