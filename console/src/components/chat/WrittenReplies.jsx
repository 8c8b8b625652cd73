import { CheckCircleOutlined } from '@ant-design/icons';
import { fetchAllQuestions } from '@ashore/common/api/chatApi.js';
import { useQuery } from '@tanstack/react-query';
import { Button, Pagination, Segmented } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../hooks/useApiClient';
import { EmptyState, Panel, QueryState } from '../ui';
import styles from './Chat.module.css';
import { MessageLayout } from './MessageLayout';
import { ReplyDialog } from './ReplyDialog';

const pageSize = 10;
const refreshIntervalMs = 15_000;

/** A class's questions, to answer in writing. Students see the replies on the replay. */
export function WrittenReplies({ sessionId }) {
  const { t } = useTranslation('chat');
  const client = useApiClient();
  const [{ filter, page }, setView] = useState({ filter: 'unanswered', page: 1 });
  const [repliedQuestion, setRepliedQuestion] = useState(null);
  const query = useQuery({
    queryKey: ['chatQuestions', sessionId],
    queryFn: () => fetchAllQuestions(client, sessionId, 'questions'),
    refetchInterval: refreshIntervalMs,
  });

  function renderQuestion(question) {
    const replyButton = (
      <Button onClick={() => setRepliedQuestion(question)}>
        {question.reply ? t('replies.edit') : t('replies.write')}
      </Button>
    );
    return (
      <MessageLayout key={question.id} message={question} trailing={replyButton}>
        {question.reply && <p className={styles.reply}>{question.reply}</p>}
      </MessageLayout>
    );
  }

  function renderPanel(questions) {
    const questionsByFilter = {
      unanswered: questions.filter((question) => !question.answered),
      answered: questions.filter((question) => question.answered),
    };
    const options = Object.entries(questionsByFilter).map(([value, { length }]) => ({
      value,
      label: t(`tabs.${value}`, { total: length }),
    }));
    const matches = questionsByFilter[filter];
    const currentPage = Math.min(page, Math.ceil(matches.length / pageSize) || 1);
    return (
      <Panel
        title={t('replies.title')}
        description={t('replies.description')}
        actions={
          <Segmented
            options={options}
            value={filter}
            onChange={(value) => setView({ filter: value, page: 1 })}
          />
        }
      >
        {matches.length === 0 && (
          <EmptyState icon={<CheckCircleOutlined />} tone="success" title={t(`empty.${filter}`)} />
        )}
        {matches.slice((currentPage - 1) * pageSize, currentPage * pageSize).map(renderQuestion)}
        <Pagination
          hideOnSinglePage
          align="end"
          showSizeChanger={false}
          current={currentPage}
          pageSize={pageSize}
          total={matches.length}
          onChange={(value) => setView({ filter, page: value })}
        />
      </Panel>
    );
  }

  return (
    <>
      <QueryState query={query}>{renderPanel}</QueryState>
      {repliedQuestion && (
        <ReplyDialog question={repliedQuestion} onClose={() => setRepliedQuestion(null)} />
      )}
    </>
  );
}
