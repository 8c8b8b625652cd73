import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../locales/errorMessages';
import { spacing } from '../../styles';
import { Button, Text } from '../ui';

/** "Sending", or why a message was not sent, with Retry and Delete. */
export function PendingStatus({ message, actions }) {
  const { t } = useTranslation('chat');
  if (!message.error) {
    return (
      <Text variant="caption" color="textMuted">
        {t('sending')}
      </Text>
    );
  }
  return (
    <>
      <Text role="alert" variant="caption" color="danger" align="right">
        {t('notSent', { reason: getErrorMessage(message.error) })}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="muted"
          size="small"
          label={t('common:delete')}
          onPress={() => actions.discardMessage(message.id)}
        />
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('common:retry')}
          onPress={() => actions.resendMessage(message)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.lg, marginTop: -spacing.sm },
});
