import { useWindowDimensions } from 'react-native';

const baseFontSize = 11;
/** Larger labels would overlap their neighbours on a 320-point screen. */
const maxLabelFontScale = 1.2;

/** The size of a chart's labels. SVG text does not follow the user's text size setting itself. */
export function useLabelFontSize() {
  return baseFontSize * Math.min(useWindowDimensions().fontScale, maxLabelFontScale);
}
