import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnsweredQuestions } from '../../hooks/useAnsweredQuestions';
import { Button, IconCircle, ListCard, ListRow, SectionHeader, SkeletonList } from '../ui';
import { AnsweredQuestionRow } from './AnsweredQuestionRow';

const pageSize = 20;

/** The questions that the teacher answered. `onPlayFrom(seconds)` jumps to one's moment. */
export function AnsweredQuestions({ sessionId, onPlayFrom }) {
  const { t } = useTranslation('playback');
  const { data: questions = [], isLoading, isError, refetch } = useAnsweredQuestions(sessionId);
  const [shownCount, setShownCount] = useState(pageSize);

  return (
    <>
      <SectionHeader title={t('questions.title')} />
      {isLoading ? (
        <SkeletonList count={2} />
      ) : (
        <ListCard>
          {isError && (
            <ListRow
              leading={<IconCircle icon="cloud-alert-outline" tone="danger" />}
              title={t('questions.loadFailed')}
              subtitle={t('questions.tapToRetry')}
              onPress={() => refetch()}
            />
          )}
          {!isError && questions.length === 0 && (
            <ListRow
              leading={<IconCircle icon="comment-question-outline" tone="neutral" />}
              title={t('questions.emptyTitle')}
              subtitle={t('questions.emptyMessage')}
            />
          )}
          {questions.slice(0, shownCount).map((question) => (
            <AnsweredQuestionRow key={question.id} question={question} onPlayFrom={onPlayFrom} />
          ))}
        </ListCard>
      )}
      {questions.length > shownCount && (
        <Button
          variant="secondary"
          label={t('questions.showMore')}
          onPress={() => setShownCount(shownCount + pageSize)}
        />
      )}
    </>
  );
}
