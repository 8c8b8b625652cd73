import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice of a set. `role` is radio, or checkbox where several can be selected. */
export function Chip({ label, selected = false, role = 'radio', style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text
          color={selected ? 'onPrimary' : 'text'}
          weight={selected ? 'semibold' : 'medium'}
          align="center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
