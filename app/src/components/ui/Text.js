import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { fontFamilies, getFontStyle, maxFontScale, typography, useTheme } from '../../styles';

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
  const fontFamily = fontFamilies[weight] ?? typography[variant].fontFamily;
  const text = Children.toArray(props.children).join('');
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color] },
        getFontStyle(fontFamily, text),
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
