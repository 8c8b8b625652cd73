import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes } from '../../styles';
import { FontScaleLimit, Screen } from '../ui';

const videoAspectRatio = 16 / 9;
const maxPlayerFontScale = 1.3;
/** Room for the chat's tabs, a message and the composer. With the keyboard open, the video gives way. */
const minBodyHeight = 240;

/**
 * A Screen under a 16:9 `player`. In full screen the player covers the body, and neither is mounted
 * again, so playback and a typed message carry on. Other props go to Screen.
 */
export function PlayerScreen({ player, isFullScreen = false, children, ...screenProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const frame = isFullScreen
    ? [
        styles.fullScreen,
        { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom },
      ]
    : {
        height: insets.top + width / videoAspectRatio,
        minHeight: insets.top + sizes.touchTarget,
        paddingTop: insets.top,
      };
  const header = (
    <View testID="player-frame" style={[styles.frame, frame]}>
      {isFocused && <StatusBar style="light" hidden={isFullScreen} />}
      <View style={styles.fill}>
        <FontScaleLimit value={maxPlayerFontScale}>{player}</FontScaleLimit>
      </View>
    </View>
  );

  return (
    <Screen
      header={header}
      scrollable={false}
      contentStyle={{ minHeight: minBodyHeight + insets.bottom }}
      {...screenProps}
    >
      <View aria-hidden={isFullScreen} style={styles.fill}>
        {children}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.player },
  fullScreen: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 1 },
  fill: { flex: 1 },
}));
