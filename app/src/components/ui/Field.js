import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import { Text } from './Text';

/** Lays out a form control under its `label` and above its `error` or `hint`. */
export function Field({ label, error, hint, style, children }) {
  const message = error || hint;

  // iOS has no live regions.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="caption" weight="medium" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(message) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

/** The outline that text, select and date fields share. */
export const useFieldBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
