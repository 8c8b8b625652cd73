import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMaterialFile } from '../../hooks/useMaterialFile';
import { spacing } from '../../styles';
import { formatByteCount } from '../../utils/formatByteCount';
import { Icon, IconButton, IconCircle, ListRow } from '../ui';

const appearancesByExtension = {
  pdf: { icon: 'file-pdf-box', tone: 'danger' },
  docx: { icon: 'file-word-box', tone: 'primary' },
  pptx: { icon: 'file-powerpoint-box', tone: 'warning' },
  xlsx: { icon: 'file-excel-box', tone: 'success' },
  png: { icon: 'image', tone: 'english' },
  jpg: { icon: 'image', tone: 'english' },
  mp3: { icon: 'headphones', tone: 'maths' },
  zip: { icon: 'zip-box', tone: 'neutral' },
};

/** A handout. The row opens it, and its button saves, cancels or removes the offline copy. */
export function MaterialRow({ material, isLocked }) {
  const { t } = useTranslation('courses');
  const file = useMaterialFile(material);
  const { title, extension, byteCount } = material;
  const description = `${extension.toUpperCase()} · ${formatByteCount(byteCount)}`;
  const rowProps = { title, leading: <IconCircle {...appearancesByExtension[extension]} /> };

  if (isLocked) {
    return (
      <ListRow
        {...rowProps}
        accessible
        aria-label={`${title}, ${description}, ${t('locked')}`}
        subtitle={description}
        trailing={<Icon name="lock-outline" size={20} color="textMuted" />}
      />
    );
  }

  function describeFile() {
    if (file.isDownloading) {
      const status = t('material.downloading', { percent: Math.round(file.progress * 100) });
      return { status, action: 'cancel', icon: 'close-circle-outline', color: 'textMuted' };
    }
    if (file.uri) {
      const status = t('material.saved');
      return { status, action: 'remove', icon: 'trash-can-outline', color: 'textMuted' };
    }
    return { action: 'save', icon: 'tray-arrow-down', color: 'primary' };
  }

  const { status, action, icon, color } = describeFile();
  return (
    <ListRow
      {...rowProps}
      subtitle={status ? `${description} · ${status}` : description}
      onPress={file.open}
      trailing={
        <IconButton
          icon={icon}
          color={color}
          size={22}
          label={t(`material.${action}`, { title })}
          onPress={file[action]}
          style={styles.action}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { marginRight: -spacing.sm },
});
