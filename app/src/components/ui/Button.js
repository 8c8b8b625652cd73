import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'primarySoft', content: 'primaryText' },
  danger: { fill: 'danger', content: 'onPrimary' },
  onHero: { fill: 'onHero', content: 'heroStart' },
  text: { fill: 'transparent', content: 'primary' },
  muted: { fill: 'transparent', content: 'textMuted' },
};

/**
 * `variant` is primary, secondary, danger, onHero, text or muted; `size` is regular or small.
 * A small button is drawn 36 points high inside a full-size touch target.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  loading = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, content } = variants[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.target, loading && styles.loading, style]}
      {...props}
    >
      <View
        style={[
          styles.surface,
          isSmall && styles.small,
          fill === 'transparent' && styles.unfilled,
          { backgroundColor: colors[fill] },
        ]}
      >
        {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && !loading && <Icon name={icon} size={isSmall ? 18 : 20} color={content} />}
        <Text
          variant={isSmall ? 'label' : 'button'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  loading: { opacity: 1 },
  surface: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  small: { minHeight: 36, paddingHorizontal: 14 },
  unfilled: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
