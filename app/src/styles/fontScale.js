import { useWindowDimensions } from 'react-native';
import { maxFontScale } from './typography';

/** Below this ratio of window width to font scale, a row of text and controls no longer fits. */
const minRowWidth = 270;

/** The user's text size setting, for what the platform does not scale itself. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}

/** Whether text is so large for this window that side-by-side content should stack. */
export function useIsLargeText() {
  return useWindowDimensions().width / useFontScale() < minRowWidth;
}
