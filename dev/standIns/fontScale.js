import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const defaultRootFontSize = 16;

/** Multiplies the text metrics of `Component` by `fontScale`, within its own props' limits. */
function scaleTextComponent(Component, fontScale) {
  const { render } = Component;
  Component.render = (props, ref) => {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity, style } = props;
    const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * multiplier,
      lineHeight: lineHeight && lineHeight * multiplier,
    };
    return render({ ...props, style: [style, scaledStyle] }, ref);
  };
}

/**
 * Makes the browser's font size setting stand in for the phone's, which react-native-web has no
 * equivalent of. `adjustsFontSizeToFit` is not emulated.
 */
export function applyBrowserFontScale() {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = rootFontSize / defaultRootFontSize;
  if (fontScale === 1) return;

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  scaleTextComponent(Text, fontScale);
  scaleTextComponent(TextInput, fontScale);
}
