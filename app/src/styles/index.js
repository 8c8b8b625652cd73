export { radii, sizes, spacing, transitionDurationMs } from '@ashore/common/styles/metrics.js';
export { getSubjectAppearance } from '@ashore/common/styles/subjects.js';
export { useFontScale, useIsLargeText } from './fontScale';
export { createThemedStyles, useTheme } from './theme';
export {
  fontFamilies,
  getFontStyle,
  getMaxFontScale,
  maxFontScale,
  typography,
} from './typography';
