import { Platform, StyleSheet } from 'react-native';

/** The limit on the user's text size setting. */
export const maxFontScale = 2;

const maxHeadingFontSize = 36;
const minHeadingFontScale = 1.2;

/** The limit for text of `fontSize`. As in both platforms' own type scales, headings grow less. */
export function getMaxFontScale(fontSize) {
  return Math.min(maxFontScale, Math.max(minHeadingFontScale, maxHeadingFontSize / fontSize));
}

/** Inter has no Chinese glyphs; the platform falls back to its system font for those. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const fontWeights = {
  [fontFamilies.medium]: '500',
  [fontFamilies.semibold]: '600',
  [fontFamilies.bold]: '700',
};

const familyStyles = StyleSheet.create(
  Object.fromEntries(Object.values(fontFamilies).map((fontFamily) => [fontFamily, { fontFamily }])),
);

const chineseCharacterPattern = /[\u3400-\u9fff]/;

/**
 * Returns the font style for `text`. Each weight of Inter is a family of its own, so Chinese glyphs
 * would fall back at regular weight; emphasised Chinese text asks for the system font instead.
 */
export function getFontStyle(fontFamily, text) {
  const fontWeight = fontWeights[fontFamily];
  return fontWeight && chineseCharacterPattern.test(text)
    ? { fontFamily: 'System', fontWeight }
    : familyStyles[fontFamily];
}

function createTextStyle(fontSize, lineHeight, weight) {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight] };
}

export const typography = StyleSheet.create({
  display: createTextStyle(42, 48, 'bold'),
  title: createTextStyle(26, 32, 'bold'),
  figure: createTextStyle(22, 28, 'bold'),
  section: createTextStyle(17, 24, 'bold'),
  stem: createTextStyle(17, 28, 'regular'),
  button: createTextStyle(16, 22, 'semibold'),
  input: createTextStyle(16, 22, 'regular'),
  row: createTextStyle(15, 21, 'semibold'),
  body: createTextStyle(14, 20, 'regular'),
  label: createTextStyle(14, 20, 'semibold'),
  caption: createTextStyle(12, 17, 'regular'),
  badge: createTextStyle(12, 17, 'semibold'),
  code: { fontSize: 13, lineHeight: 20, fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
