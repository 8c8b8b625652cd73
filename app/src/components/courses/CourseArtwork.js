import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import {
  createThemedStyles,
  getSubjectAppearance,
  radii,
  transitionDurationMs,
  useTheme,
} from '../../styles';
import { Icon } from '../ui';

/** A course's cover. The subject's artwork lies under it, and shows while there is no cover. */
export function CourseArtwork({ subject, coverUrl, iconSize = 40, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { http } = useServices();
  const { tone, icon } = getSubjectAppearance(subject);
  return (
    <LinearGradient
      aria-hidden
      colors={[colors[`${tone}ArtStart`], colors[`${tone}ArtEnd`]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.frame, style]}
    >
      <View style={styles.corner}>
        <View style={styles.circle} />
      </View>
      <Icon name={icon} size={iconSize} color="onHero" />
      {coverUrl && (
        <Image
          source={http.baseUrl + coverUrl}
          recyclingKey={coverUrl}
          transition={transitionDurationMs}
          style={StyleSheet.absoluteFill}
        />
      )}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  corner: { position: 'absolute', top: 0, right: 0, height: '62%', aspectRatio: 1 },
  circle: {
    position: 'absolute',
    top: '-100%',
    width: '200%',
    height: '200%',
    borderRadius: radii.pill,
    backgroundColor: colors.artHighlight,
  },
}));
