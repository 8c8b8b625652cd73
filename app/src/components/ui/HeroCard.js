import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../styles';

/** The blue gradient card. Its text uses the `onHero` and `onHeroMuted` tokens. */
export function HeroCard({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.hero },
});
