import { sceneColors } from '@ashore/common/styles/illustration.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../styles';

const sceneWidth = 390;
const sceneHeight = 180;

/** A boat that nears the shore. The shore has the card colour, so it runs into the page below. */
export function SeaScene() {
  const theme = useTheme();
  const scene = sceneColors[theme.name];
  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${sceneWidth} ${sceneHeight}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Circle cx={286} cy={60} r={44} fill={scene.sun} />
        <Path d="M0 88C55 62 110 64 175 80S320 102 390 72V180H0Z" fill={scene.farWave} />
        <Path d="M128 8C158 32 174 62 178 98H128Z" fill={scene.mainsail} />
        <Path d="M121 32C101 50 91 72 89 98H121Z" fill={scene.jib} />
        <Path d="M80 105H186L168 128H98Z" fill={scene.hull} />
        <Path d="M0 124C60 108 120 114 195 124S330 134 390 116V180H0Z" fill={scene.nearWave} />
        <Path d="M0 160C65 144 125 150 195 161S330 172 390 152V180H0Z" fill={theme.colors.card} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the seam that a fractional height leaves above the page.
  scene: { width: '100%', aspectRatio: sceneWidth / sceneHeight, marginBottom: -1 },
});
