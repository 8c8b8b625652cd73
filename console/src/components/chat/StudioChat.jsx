import { TeamOutlined } from '@ant-design/icons';
import { Alert, Segmented, Skeleton } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionChat } from '../../hooks/useSessionChat';
import { getErrorMessage } from '../../locales/errorMessages';
import { Badge, ErrorState, Panel } from '../ui';
import styles from './Chat.module.css';
import { ChatComposer } from './ChatComposer';
import { MessageFeed } from './MessageFeed';
import { MuteList } from './MuteList';
import { UnansweredList } from './UnansweredList';

/** The chat of a class as its teacher sees it, with the viewer count and moderation. */
export function StudioChat({ sessionId }) {
  const { t } = useTranslation('chat');
  const chat = useSessionChat(sessionId);
  const [tab, setTab] = useState('all');
  const openQuestions = chat.questions.filter((question) => !question.answered);
  const tabs = [
    { value: 'all', label: t('tabs.all') },
    { value: 'unanswered', label: t('tabs.unanswered', { total: openQuestions.length }) },
    { value: 'muted', label: t('tabs.muted', { total: chat.mutes.length }) },
  ];

  function renderTab() {
    if (!chat.hasLoaded) {
      return chat.error ? (
        <ErrorState error={chat.error} onRetry={chat.actions.reconnect} />
      ) : (
        <div role="status" aria-label={t('loading')} className={styles.list}>
          <Skeleton active avatar />
        </div>
      );
    }
    if (tab === 'unanswered') return <UnansweredList chat={chat} questions={openQuestions} />;
    if (tab === 'muted') return <MuteList chat={chat} />;
    return <MessageFeed chat={chat} />;
  }

  function sendMessage(text) {
    setTab('all');
    chat.actions.sendMessage({ text, isQuestion: false });
  }

  const viewerBadge = chat.connectionState === 'connected' && (
    <Badge tone="primary">
      <TeamOutlined aria-hidden /> {t('viewers', { count: chat.viewerCount })}
    </Badge>
  );
  return (
    <Panel isFlush title={t('title')} actions={viewerBadge}>
      <div className={styles.chat}>
        <Segmented
          block
          aria-label={t('tabs.label')}
          options={tabs}
          value={tab}
          onChange={setTab}
        />
        {chat.hasLoaded && chat.connectionState === 'reconnecting' && (
          <Alert showIcon type="warning" title={t('reconnecting')} />
        )}
        {chat.hasLoaded && chat.connectionState === 'refused' && (
          <Alert showIcon type="error" title={getErrorMessage(chat.error)} />
        )}
        <div className={styles.tab}>{renderTab()}</div>
        <ChatComposer onSend={sendMessage} />
      </div>
    </Panel>
  );
}
