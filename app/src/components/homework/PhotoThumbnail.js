import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, radii } from '../../styles';
import { FigureViewer } from '../richText/FigureViewer';
import { Icon, IconButton, Touchable } from '../ui';

/** A photo that opens full screen. With `onRemove` it has a Remove button. */
export function PhotoThumbnail({ photo, number, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('homework');
  const uri = useServices().http.baseUrl + photo.url;
  const [isOpen, setIsOpen] = useState(false);
  const label = t('photo.label', { number });
  return (
    <View>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={styles.frame}>
        <Icon name="image-outline" color="textMuted" />
        <Image
          source={{ uri, cacheKey: photo.id }}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {onRemove && (
        <IconButton
          icon="trash-can-outline"
          size={20}
          color="onHero"
          style={styles.remove}
          label={t('photo.remove', { number })}
          onPress={onRemove}
        />
      )}
      {isOpen && (
        <FigureViewer
          uri={uri}
          cachePolicy="memory"
          title={label}
          description={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopRightRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.scrim,
  },
  frame: {
    width: 104,
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
