import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, Pressable, View } from 'react-native';
import { createThemedStyles, radii, spacing, useTheme } from '../../styles';
import { IconButton } from '../ui';

const hideDelayMs = 4000;

/**
 * The controls over a video: `titleBar` and a `bottom` row that ends with the full-screen
 * button. While `canHide`, they hide after a few seconds without a touch, and a tap toggles them.
 */
export function PlayerOverlay({ titleBar, bottom, canHide, isBuffering, fullScreen }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('playback');
  const [isHidden, setIsHidden] = useState(false);
  const [touchCount, setTouchCount] = useState(0);
  if (isHidden && !canHide) setIsHidden(false);

  useEffect(() => {
    if (!canHide || isHidden) return undefined;
    const timeoutId = setTimeout(async () => {
      // Screen reader navigation causes no touches, and hiding would take its focus away.
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) setIsHidden(true);
    }, hideDelayMs);
    return () => clearTimeout(timeoutId);
  }, [canHide, isHidden, touchCount]);

  return (
    <View style={styles.overlay} onTouchStart={() => setTouchCount(touchCount + 1)}>
      <Pressable
        role="button"
        aria-label={t(isHidden ? 'showControls' : 'hideControls')}
        disabled={!canHide}
        onPress={() => setIsHidden(!isHidden)}
        style={styles.layer}
      />
      {isBuffering && (
        <View style={[styles.layer, styles.centred]}>
          <View style={styles.spinner}>
            <ActivityIndicator aria-label={t('common:loading')} color={colors.onHero} />
          </View>
        </View>
      )}
      {!isHidden && (
        <>
          <LinearGradient colors={[colors.playerScrim, colors.playerScrim, colors.playerClear]}>
            {titleBar}
          </LinearGradient>
          <LinearGradient
            colors={[colors.playerClear, colors.playerScrim, colors.playerScrim]}
            style={styles.bottom}
          >
            {bottom}
            <IconButton
              icon={fullScreen.isActive ? 'fullscreen-exit' : 'fullscreen'}
              color="onHero"
              size={26}
              label={t(fullScreen.isActive ? 'exitFullScreen' : 'fullScreen')}
              onPress={fullScreen.toggle}
            />
          </LinearGradient>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { flex: 1, justifyContent: 'space-between' },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  centred: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  spinner: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.playerScrim },
  bottom: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
}));
