export { radii, sizes, spacing, transitionDurationMs } from '@ashore/common/styles/metrics.js';
export { getSubjectLook } from '@ashore/common/styles/subjects.js';
export { createThemedStyles, useTheme } from './theme';
export { fontFamilies, getFontStyle, maxFontScale, typography } from './typography';
