import { ArrowDownOutlined, CommentOutlined } from '@ant-design/icons';
import { isUserMuted } from '@ashore/common/chat/chatState.js';
import { useFollowLatest } from '@ashore/common/chat/useFollowLatest.js';
import { useMutation } from '@tanstack/react-query';
import { Button } from 'antd';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { EmptyState } from '../ui';
import styles from './Chat.module.css';
import { MessageItem } from './MessageItem';
import { PendingItem } from './PendingItem';

const pageSize = 100;

/** The latest messages, following new ones while the reader is at the end. */
export function MessageFeed({ chat }) {
  const { t } = useTranslation('chat');
  const { showError } = useFeedback();
  const { messages, pendingMessages, actions } = chat;
  const listRef = useRef(null);
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const { unreadCount, trackScroll, keepAtEnd, followLatest } = useFollowLatest(
    [...messages, ...pendingMessages],
    () => listRef.current?.scrollTo({ top: listRef.current.scrollHeight }),
  );
  // New messages must not push out the ones being read.
  const visibleMessages = messages.slice(-(visibleCount + unreadCount));
  const hasHiddenMessages = visibleMessages.length < messages.length;
  const earlierPage = useMutation({
    mutationFn: async () => hasHiddenMessages || actions.loadEarlier('all'),
    onSuccess: () => setVisibleCount((count) => count + pageSize),
    onError: showError,
  });

  useLayoutEffect(keepAtEnd);

  function handleScroll({ currentTarget: { scrollTop, scrollHeight, clientHeight } }) {
    trackScroll(scrollTop, scrollHeight - clientHeight);
  }

  if (messages.length + pendingMessages.length === 0) {
    return (
      <EmptyState icon={<CommentOutlined />} title={t('empty.all')} message={t('empty.allHint')} />
    );
  }
  return (
    <>
      <div
        ref={listRef}
        role="log"
        aria-label={t('tabs.all')}
        tabIndex={0}
        className={styles.list}
        onScroll={handleScroll}
      >
        {(hasHiddenMessages || chat.windows.all.hasEarlier) && (
          <Button
            block
            type="link"
            loading={earlierPage.isPending}
            onClick={() => earlierPage.mutate()}
          >
            {t('loadEarlier')}
          </Button>
        )}
        {visibleMessages.map((message) => (
          <MessageItem
            key={message.id}
            message={message}
            isMuted={isUserMuted(chat, message.userId)}
            actions={actions}
          />
        ))}
        {pendingMessages.map((message) => (
          <PendingItem key={message.id} message={message} actions={actions} />
        ))}
      </div>
      {unreadCount > 0 && (
        <Button
          type="primary"
          shape="round"
          icon={<ArrowDownOutlined aria-hidden />}
          className={styles.pill}
          onClick={followLatest}
        >
          {t('newMessages', { count: unreadCount })}
        </Button>
      )}
    </>
  );
}
