import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../styles';
import { EmptyState, ErrorState, SkeletonList } from '../ui';
import { MessageList } from './MessageList';

/** The messages under `filter`, `all` or `questions`, or the reason that there are none. */
export function ChatTab({ chat, filter }) {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  const { pendingMessages, actions } = chat;
  const sentMessages = filter === 'all' ? chat.messages : chat.questions;
  const messages = useMemo(
    () => [
      ...sentMessages,
      ...pendingMessages.filter((message) => filter === 'all' || message.isQuestion),
    ],
    [sentMessages, pendingMessages, filter],
  );

  function renderPlaceholder() {
    if (chat.hasLoaded) {
      return (
        <EmptyState
          icon={filter === 'all' ? 'forum-outline' : 'help-circle-outline'}
          title={t(`empty.${filter}.title`)}
          message={t(`empty.${filter}.${chat.isHost ? 'host' : 'student'}`)}
        />
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title={t('offlineTitle')}
          message={t('offlineHint')}
        />
      );
    }
    if (chat.error) {
      return <ErrorState title={t('loadFailed')} error={chat.error} onRetry={actions.reconnect} />;
    }
    return <SkeletonList count={3} style={styles.skeleton} />;
  }

  if (messages.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>
    );
  }
  return (
    <MessageList
      messages={messages}
      isHost={chat.isHost}
      actions={actions}
      onLoadEarlier={
        chat.windows[filter].hasEarlier ? () => actions.loadEarlier(filter) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  skeleton: { padding: spacing.lg },
});
