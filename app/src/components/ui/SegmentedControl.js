import { View } from 'react-native';
import { createThemedStyles, radii, sizes, useIsLargeText, useTheme } from '../../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A radio group named `label`, over `options: [{value, label, accessibilityLabel?}]`.
 * With `tone`, the selected segment is filled in that tone. Segments are equally wide, unless
 * `fitsLabels` is set or text is large: they then follow their labels, and wrap.
 */
export function SegmentedControl({ label, options, value, onChange, tone, fitsLabels, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLabelWidths = useIsLargeText() || fitsLabels;
  const selectedTextColor = tone ? 'onPrimary' : 'text';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLabelWidths && styles.wrapping, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasLabelWidths ? styles.labelWidth : styles.equalWidth]}
          >
            <View
              style={[
                styles.segment,
                hasLabelWidths && styles.padded,
                isSelected && [styles.selected, { backgroundColor: colors[tone ?? 'raised'] }],
              ]}
            >
              <Text
                align="center"
                color={isSelected ? selectedTextColor : 'textMuted'}
                weight={isSelected ? 'semibold' : 'medium'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.track },
  wrapping: { flexWrap: 'wrap' },
  target: { minHeight: sizes.touchTarget, padding: 3 },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, minWidth: sizes.touchTarget, maxWidth: '100%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: 8,
  },
  padded: { paddingHorizontal: 6 },
  selected: { boxShadow: `0 1px 3px ${colors.shadow}` },
}));
