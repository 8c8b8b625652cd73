export { radii, sizes, spacing, transitionDurationMs } from './metrics';
export { getSubjectLook } from './subjects';
export { createThemedStyles, useTheme } from './theme';
export { fontFamilies, maxFontScale, typography } from './typography';
