import { View } from 'react-native';
import { createThemedStyles, radii, sizes, useTheme } from '../../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A radio group named `label`, over `options: [{value, label, accessibilityLabel?}]`.
 * With `tone`, the selected segment is filled in that tone.
 */
export function SegmentedControl({ label, options, value, onChange, tone, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const selectedTextColor = tone ? 'onPrimary' : 'text';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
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
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: 8,
  },
  selected: { boxShadow: `0 1px 3px ${colors.shadow}` },
}));
