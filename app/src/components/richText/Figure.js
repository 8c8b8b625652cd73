import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFigure } from '../../hooks/useFigure';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Banner, Icon, Skeleton, Touchable } from '../ui';
import { FigureViewer } from './FigureViewer';

const maxHeight = 240;
const placeholderHeight = 160;

/** A figure from the device's figure store, which opens full screen on a tap. */
export function Figure({ name, alt, maxWidth }) {
  const styles = useStyles();
  const { t } = useTranslation('question');
  const { uri, hasFailed, retry } = useFigure(name);
  const [imageSize, setImageSize] = useState(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const description = alt || t('figure.label');

  if (hasFailed) {
    return (
      <Banner
        tone="neutral"
        icon="image-off-outline"
        message={t('figure.unavailable', { description })}
        action={{ label: t('retry'), onPress: retry }}
      />
    );
  }
  if (!uri) return <Skeleton height={placeholderHeight} radius={radii.control} />;

  const height = imageSize
    ? Math.min(maxHeight, imageSize.height, (maxWidth * imageSize.height) / imageSize.width)
    : placeholderHeight;
  return (
    <>
      <Touchable
        aria-label={t('figure.enlarge', { description })}
        onPress={() => setIsViewerOpen(true)}
        style={styles.frame}
      >
        <Image
          source={{ uri }}
          accessibilityLabel={description}
          contentFit="contain"
          onLoad={({ source }) => setImageSize(source)}
          style={{ height }}
        />
        <View style={styles.zoomHint}>
          <Icon name="magnify-plus-outline" size={18} color="textMuted" />
        </View>
      </Touchable>
      {isViewerOpen && (
        <FigureViewer
          uri={uri}
          title={t('figure.label')}
          description={description}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: 44,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.figureBackground,
  },
  zoomHint: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
