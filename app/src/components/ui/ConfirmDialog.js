import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Asks before an action. While `loading`, it cannot be dismissed. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  const { t } = useTranslation();

  function handleCancel() {
    if (!loading) {
      onCancel();
    }
  }

  return (
    <Overlay label={title} visible={visible} onClose={handleCancel} style={styles.overlay}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView bounces={false} persistentScrollbar contentContainerStyle={styles.content}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            disabled={loading}
            onPress={handleCancel}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: 20,
    paddingVertical: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, paddingHorizontal: 20 },
  actions: { gap: spacing.sm, paddingHorizontal: 20 },
}));
