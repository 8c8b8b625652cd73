import { getAuthorTone } from '@ashore/common/chat/getAuthorTone.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Badge, Button, IconCircle, showErrorToast, Text } from '../ui';
import { PendingStatus } from './PendingStatus';

/** A stored message, or one of the user's pending messages, which has no sequence number yet. */
export const MessageRow = memo(function MessageRow({ message, user, isHost, actions }) {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const isPending = message.sequence === undefined;
  const isOwn = isPending || message.userId === user.id;
  const name = isOwn ? user.displayName : message.displayName;
  const tone = isOwn ? 'primary' : getAuthorTone(message);
  const isOpenQuestion = message.isQuestion && !message.answered;

  return (
    <View testID="chat-message" style={[styles.row, isOwn && styles.ownRow]}>
      <IconCircle name={name} tone={tone} size={32} />
      <View style={[styles.column, isOwn && styles.ownColumn]}>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {name}
        </Text>
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <Text variant="row" weight="regular" selectable style={styles.text}>
            {message.text}
          </Text>
          {Boolean(message.reply) && (
            <Text color="textMuted" style={styles.reply}>
              {t('reply', { reply: message.reply })}
            </Text>
          )}
          {message.isTeacher && !isOwn && <Badge tone="maths" label={t('teacher')} />}
          {isOpenQuestion && (
            <Badge tone="warning" icon="help-circle-outline" label={t('question')} />
          )}
          {message.answered && <Badge tone="success" icon="check-circle" label={t('answered')} />}
        </View>
        {isHost && isOpenQuestion && !isPending && (
          <Button
            variant="secondary"
            size="small"
            icon="check"
            label={t('markAnswered')}
            onPress={() => actions.markAnswered(message.id).catch(showErrorToast)}
          />
        )}
        {isPending && <PendingStatus message={message} actions={actions} />}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 5,
  },
  ownRow: { flexDirection: 'row-reverse' },
  column: { flex: 1, maxWidth: '80%', alignItems: 'flex-start', gap: 2 },
  ownColumn: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  ownBubble: { backgroundColor: colors.primarySoft },
  text: { maxWidth: '100%' },
  reply: {
    maxWidth: '100%',
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.success,
  },
}));
