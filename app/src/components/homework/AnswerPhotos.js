import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { maxPhotosPerAnswer } from '../../domain/homework';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../locales/errorMessages';
import { spacing } from '../../styles';
import { Banner, Button, ConfirmDialog, showErrorToast, Text } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';

/**
 * The photos of a written answer, read-only without `upload`. `upload` is the mutation of
 * `{questionId, file}`; it keeps a failed file for Retry.
 */
export function AnswerPhotos({ answer: { questionId, photos }, upload, onDelete }) {
  const { t } = useTranslation('homework');
  const { photoPicker } = useServices();
  const isOnline = useIsOnline();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [photoIdToRemove, setPhotoIdToRemove] = useState(null);
  const removal = useMutation({
    mutationFn: (photoId) => onDelete(photoId),
    onError: (error) => showErrorToast(error),
    onSettled: () => setPhotoIdToRemove(null),
  });
  if (!upload && photos.length === 0) return null;

  async function addPhoto(pickPhoto) {
    setIsCameraDenied(false);
    try {
      const file = await pickPhoto();
      if (file) upload.mutate({ questionId, file });
    } catch (error) {
      if (error.code === 'camera_denied') setIsCameraDenied(true);
      else showErrorToast(error);
    }
  }

  function getHintKey() {
    if (upload.isPending) return 'photo.uploading';
    return isOnline ? 'photo.hint' : 'photo.offline';
  }

  const canAdd = upload && isOnline && !upload.isPending && photos.length < maxPhotosPerAnswer;
  const buttonProps = { variant: 'secondary', disabled: !canAdd, style: styles.button };
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            number={index + 1}
            onRemove={upload && (() => setPhotoIdToRemove(photo.id))}
          />
        ))}
      </View>
      {upload && (
        <>
          <View style={styles.row}>
            <Button
              {...buttonProps}
              icon="camera-outline"
              label={t('photo.take')}
              onPress={() => addPhoto(photoPicker.takePhoto)}
            />
            <Button
              {...buttonProps}
              icon="image-outline"
              label={t('photo.choose')}
              onPress={() => addPhoto(photoPicker.choosePhoto)}
            />
          </View>
          <Text aria-live="polite" variant="caption" color="textMuted">
            {t(getHintKey(), { max: maxPhotosPerAnswer })}
          </Text>
        </>
      )}
      {upload?.isError && upload.variables.questionId === questionId && (
        <Banner
          tone="danger"
          message={getErrorMessage(upload.error)}
          action={{ label: t('common:retry'), onPress: () => upload.mutate(upload.variables) }}
        />
      )}
      {isCameraDenied && (
        <Banner
          message={t('photo.cameraDenied')}
          action={{ label: t('photo.settings'), onPress: () => Linking.openSettings() }}
        />
      )}
      <ConfirmDialog
        destructive
        visible={photoIdToRemove !== null}
        title={t('photo.removeTitle')}
        message={t('photo.removeMessage')}
        confirmLabel={t('common:delete')}
        loading={removal.isPending}
        onConfirm={() => removal.mutate(photoIdToRemove)}
        onCancel={() => setPhotoIdToRemove(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
