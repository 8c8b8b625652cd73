import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Touchable } from './Touchable';

/** A padded surface, which becomes a button when it has `onPress`. */
export function Card({ onPress, style, ...props }) {
  const styles = useStyles();
  if (onPress) {
    return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
  }
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
