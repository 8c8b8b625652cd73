import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useZoom } from '../../hooks/useZoom';
import { createThemedStyles, spacing } from '../../styles';
import { IconButton, Text } from '../ui';
import { Overlay } from '../ui/Overlay';

/** A full-screen figure with pinch, drag and double tap, and buttons that zoom without gestures. */
export function FigureViewer({ uri, title, description, cachePolicy, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('question');
  const insets = useSafeAreaInsets();
  const { gesture, animatedStyle, onLayout, zoomIn, zoomOut } = useZoom();
  return (
    <Overlay label={t('figure.label')} visible onClose={onClose}>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.toolbar}>
          <IconButton icon="close" label={t('figure.close')} onPress={onClose} />
          <Text variant="row" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="magnify-minus-outline" label={t('figure.zoomOut')} onPress={zoomOut} />
          <IconButton icon="magnify-plus-outline" label={t('figure.zoomIn')} onPress={zoomIn} />
        </View>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
            <Animated.View style={[styles.fill, animatedStyle]}>
              <Image
                source={{ uri }}
                cachePolicy={cachePolicy}
                accessible
                accessibilityLabel={description}
                contentFit="contain"
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.card },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.figureBackground },
  fill: { flex: 1 },
}));
