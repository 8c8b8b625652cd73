import { radii } from '@ashore/common/styles/metrics.js';
import { theme } from 'antd';

const fontFamily =
  "'Inter Variable', 'PingFang SC', 'Microsoft YaHei', 'Noto Sans CJK SC', system-ui, sans-serif";

// Read once, because Ant Design remounts the page when its `motion` token changes.
const prefersReducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)').matches;

/** Maps the app's colours onto Ant Design's tokens. */
export function buildAntTheme({ isDark, colors }) {
  const baseAlgorithm = isDark ? theme.darkAlgorithm : theme.defaultAlgorithm;
  const toneTokens = {
    colorPrimary: colors.primary,
    colorInfo: colors.primary,
    colorLink: colors.primaryText,
    colorLinkHover: colors.primaryText,
    colorSuccess: colors.success,
    colorWarning: colors.warning,
    colorError: colors.danger,
  };
  return {
    // The dark algorithm would darken the tones, which are already chosen for a dark background.
    algorithm: [baseAlgorithm, (_seed, tokens) => ({ ...tokens, ...toneTokens })],
    token: {
      ...toneTokens,
      fontFamily,
      motion: !prefersReducedMotion,
      controlHeight: 36,
      borderRadius: 8,
      borderRadiusLG: radii.card,
      colorPrimaryBg: colors.primarySoft,
      colorInfoBg: colors.primarySoft,
      colorSuccessBg: colors.successSoft,
      colorWarningBg: colors.warningSoft,
      colorErrorBg: colors.dangerSoft,
      colorPrimaryBorder: colors.primary,
      colorInfoBorder: colors.primarySoft,
      colorSuccessBorder: colors.successSoft,
      colorWarningBorder: colors.warningSoft,
      colorErrorBorder: colors.dangerSoft,
      colorText: colors.text,
      colorTextSecondary: colors.textMuted,
      colorTextTertiary: colors.textMuted,
      colorTextPlaceholder: colors.textMuted,
      colorBgLayout: colors.background,
      colorBgContainer: colors.card,
      colorBgElevated: colors.card,
      colorBgMask: colors.scrim,
      colorBorder: colors.borderStrong,
      colorBorderSecondary: colors.border,
      lineWidthFocus: 2,
    },
    components: {
      Button: {
        fontWeight: 600,
        primaryColor: colors.onPrimary,
        dangerColor: colors.onPrimary,
        primaryShadow: 'none',
        defaultShadow: 'none',
        dangerShadow: 'none',
      },
      // With the default radius, a checkbox looks like a radio button.
      Checkbox: { borderRadiusSM: 3, colorBorder: colors.textMuted, colorWhite: colors.onPrimary },
      Form: { labelColor: colors.text, itemMarginBottom: 24, verticalLabelPadding: '0 0 6px' },
      Modal: { titleFontSize: 17 },
      Radio: { colorBorder: colors.textMuted, radioColor: colors.onPrimary },
      Segmented: { trackBg: colors.track, itemSelectedBg: colors.raised },
      Select: { colorTextDisabled: colors.textMuted },
      Skeleton: { gradientFromColor: colors.track, gradientToColor: colors.background },
      Table: {
        headerBg: colors.card,
        headerColor: colors.textMuted,
        headerSplitColor: colors.transparent,
        rowHoverBg: colors.background,
        rowSelectedHoverBg: colors.primarySoft,
        cellPaddingBlock: 12,
      },
    },
  };
}
