import { Text as NativeText, StyleSheet } from 'react-native';
import { fontFamilies, maxFontScale, typography, useTheme } from '../../styles';

/**
 * `variant` is a key of `typography`, `color` a colour token and `weight` a key of `fontFamilies`.
 * `tabular` gives digits equal widths, for timers and scores.
 */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
