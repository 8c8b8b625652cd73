import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../styles';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextColumn } from './TextColumn';
import { Touchable } from './Touchable';

/** An inline notice with an optional `action: {label, onPress}`. */
export function Banner({ message, icon = 'information-outline', tone = 'warning', action, style }) {
  const { colors } = useTheme();
  const color = `${tone}Text`;
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }, style]}>
      <Decoration>
        <Icon name={icon} size={20} color={color} />
      </Decoration>
      <TextColumn>
        <Text aria-live="polite" weight="medium" color={color} style={styles.message}>
          {message}
        </Text>
      </TextColumn>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { paddingVertical: 10, fontSize: 13, lineHeight: 18 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
