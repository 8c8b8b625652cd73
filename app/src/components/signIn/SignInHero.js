import { sceneColors } from '@ashore/common/styles/illustration.js';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../styles';
import { Text } from '../ui';
import { SeaScene } from './SeaScene';

/** The share of the window's height above the name, so that short phones keep the scene in view. */
const topMarginRatio = 0.05;

export function SignInHero() {
  const { t } = useTranslation('signIn');
  const scene = sceneColors[useTheme().name];
  const paddingTop = useSafeAreaInsets().top + useWindowDimensions().height * topMarginRatio;
  return (
    <LinearGradient
      testID="sign-in-hero"
      colors={[scene.skyTop, scene.skyBottom]}
      style={[styles.hero, { paddingTop }]}
    >
      <View style={styles.text}>
        <Text role="heading" variant="display" color="onHero">
          {t('appName')}
        </Text>
        <Text variant="stem" color="onHero">
          {t('tagline')}
        </Text>
      </View>
      <SeaScene />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'space-between' },
  text: { gap: spacing.xs, paddingHorizontal: 28 },
});
