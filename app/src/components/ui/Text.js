import { Children, useContext } from 'react';
import { PixelRatio, Text as NativeText, StyleSheet } from 'react-native';
import {
  createThemedStyles,
  fontFamilies,
  getFontStyle,
  getMaxFontScale,
  typography,
} from '../../styles';
import { FontScaleLimit } from './FontScaleLimit';

/** Larger text gets more lines, so that it is truncated at about the same word. */
function scaleLineLimit({ numberOfLines, adjustsFontSizeToFit }, maxFontScale) {
  if (!numberOfLines || adjustsFontSizeToFit) return numberOfLines;
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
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
  const colorStyles = useColorStyles();
  const frameLimit = useContext(FontScaleLimit);
  const maxFontScale =
    props.maxFontSizeMultiplier ??
    Math.min(frameLimit, getMaxFontScale(typography[variant].fontSize));
  const fontFamily = fontFamilies[weight] ?? typography[variant].fontFamily;
  const text = Children.toArray(props.children).join('');
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      // Unlike View, the native Text does not read `aria-live`.
      accessibilityLiveRegion={props['aria-live']}
      style={[
        typography[variant],
        colorStyles[color],
        getFontStyle(fontFamily, text),
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...props}
      numberOfLines={scaleLineLimit(props, maxFontScale)}
    />
  );
}

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
