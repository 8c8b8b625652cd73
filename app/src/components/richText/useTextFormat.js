import { typography, useFontScale } from '../../styles';

// Stems and options are set as on an exam paper, with full-size fractions and limits.
const variants = {
  stem: { textStyle: typography.stem, isDisplayStyle: true },
  option: { textStyle: { fontSize: 16, lineHeight: 24 }, isDisplayStyle: true },
  passage: { textStyle: { fontSize: 16, lineHeight: 26 }, isDisplayStyle: false },
  body: { textStyle: { fontSize: 15, lineHeight: 24 }, isDisplayStyle: false },
};

/**
 * @typedef {object} TextFormat
 * @property {object} textStyle
 * @property {string} color A colour token.
 * @property {number} emSize The font size in points, after the user's text size setting.
 * @property {boolean} isDisplayStyle
 */

/** @returns {TextFormat} */
export function useTextFormat(variant, color = 'text') {
  const fontScale = useFontScale();
  const { textStyle, isDisplayStyle } = variants[variant];
  const emSize = textStyle.fontSize * fontScale;
  return { textStyle, color, emSize, isDisplayStyle };
}
