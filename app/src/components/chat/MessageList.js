import { useFollowLatest } from '@ashore/common/chat/useFollowLatest.js';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuth } from '../../context/AuthContext';
import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import { Button, Icon, showErrorToast, Text, Touchable } from '../ui';
import { MessageRow } from './MessageRow';

const getMessageId = (message) => message.id;
const scrollAnchoring = { startRenderingFromBottom: true };

/** A virtualised list that follows new messages only while the reader is at its end. */
export function MessageList({ messages, isHost, actions, onLoadEarlier }) {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { user } = useAuth();
  const listRef = useRef(null);
  const [isLoadingEarlier, setIsLoadingEarlier] = useState(false);
  const scrollToEnd = useCallback(
    () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    [],
  );
  const { unreadCount, trackScroll, keepAtEnd, followLatest } = useFollowLatest(
    messages,
    scrollToEnd,
  );

  const renderMessage = useCallback(
    ({ item }) => <MessageRow message={item} user={user} isHost={isHost} actions={actions} />,
    [user, isHost, actions],
  );

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    trackScroll(contentOffset.y, contentSize.height - layoutMeasurement.height);
  }

  async function loadEarlier() {
    setIsLoadingEarlier(true);
    await onLoadEarlier().catch(showErrorToast);
    setIsLoadingEarlier(false);
  }

  return (
    <View style={styles.frame} onLayout={keepAtEnd}>
      <FlashList
        ref={listRef}
        tabIndex={0}
        testID="chat-messages"
        data={messages}
        keyExtractor={getMessageId}
        renderItem={renderMessage}
        maintainVisibleContentPosition={scrollAnchoring}
        onScroll={handleScroll}
        onContentSizeChange={keepAtEnd}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          onLoadEarlier && (
            <Button
              variant="text"
              size="small"
              label={t('loadEarlier')}
              loading={isLoadingEarlier}
              onPress={loadEarlier}
            />
          )
        }
      />
      {unreadCount > 0 && (
        <Touchable onPress={followLatest} style={styles.pillTarget}>
          <View style={styles.pill}>
            <Icon name="arrow-down" size={16} color="onPrimary" />
            <Text variant="label" color="onPrimary">
              {t('newMessages', { count: unreadCount })}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1 },
  content: { paddingVertical: spacing.sm },
  pillTarget: {
    position: 'absolute',
    bottom: spacing.xs,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
