import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { typography, useFontScale } from '../../styles';

const styles = StyleSheet.create({
  option: { fontSize: 16, lineHeight: 24 },
  passage: { fontSize: 16, lineHeight: 26 },
  body: { fontSize: 15, lineHeight: 24 },
});

// Stems and options are set as on an exam paper, with full-size fractions and limits.
const variants = {
  stem: { textStyle: typography.stem, isDisplayStyle: true },
  option: { textStyle: styles.option, isDisplayStyle: true },
  passage: { textStyle: styles.passage, isDisplayStyle: false },
  body: { textStyle: styles.body, isDisplayStyle: false },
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
  return useMemo(() => {
    const { textStyle, isDisplayStyle } = variants[variant];
    return { textStyle, color, emSize: textStyle.fontSize * fontScale, isDisplayStyle };
  }, [variant, color, fontScale]);
}
