import { CheckCircleOutlined } from '@ant-design/icons';
import { isUserMuted } from '@ashore/common/chat/chatState.js';
import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';
import styles from './Chat.module.css';
import { MessageItem } from './MessageItem';

const pageSize = 50;

/** The open questions, longest waiting first. */
export function UnansweredList({ chat, questions }) {
  const { t } = useTranslation('chat');
  const [visibleCount, setVisibleCount] = useState(pageSize);
  if (questions.length === 0) {
    return (
      <EmptyState
        icon={<CheckCircleOutlined />}
        tone="success"
        title={t('empty.unanswered')}
        message={t('empty.unansweredHint')}
      />
    );
  }
  return (
    <div className={styles.list}>
      {questions.slice(0, visibleCount).map((question) => (
        <MessageItem
          key={question.id}
          message={question}
          isMuted={isUserMuted(chat, question.userId)}
          actions={chat.actions}
        />
      ))}
      {questions.length > visibleCount && (
        <Button block type="link" onClick={() => setVisibleCount(visibleCount + pageSize)}>
          {t('showMore')}
        </Button>
      )}
    </div>
  );
}
