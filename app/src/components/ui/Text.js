import { Children } from 'react';
import { PixelRatio, Text as NativeText, StyleSheet } from 'react-native';
import { fontFamilies, getFontStyle, maxFontScale, typography, useTheme } from '../../styles';

/** Larger text gets more lines, so that it is truncated at about the same word. */
function scaleLineLimit({ numberOfLines, adjustsFontSizeToFit, maxFontSizeMultiplier }) {
  if (!numberOfLines || adjustsFontSizeToFit) return numberOfLines;
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier ?? maxFontScale);
  return Math.max(numberOfLines, Math.round(numberOfLines * fontScale));
}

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
      // Unlike View, the native Text does not read `aria-live`.
      accessibilityLiveRegion={props['aria-live']}
      style={[
        typography[variant],
        { color: colors[color] },
        getFontStyle(fontFamily, text),
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...props}
      numberOfLines={scaleLineLimit(props)}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
