import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useDateFormat } from '../../hooks/useDateFormat';
import { ActionBar, PageHeader, UnsavedChangesGuard } from '../ui';
import { AnswerPanel } from './AnswerPanel';
import { MarkForm } from './MarkForm';
import { HomeworkStateBadge } from './HomeworkStateBadge';

const isWritten = ({ content }) => content.type === 'written';

/** One student's answers, the written ones first, because only they need the teacher. */
export function SubmissionReview({ homework, questions, student, answers, nextUnmarkedUserId }) {
  const { t } = useTranslation('homework');
  const navigate = useNavigate();
  const formatDate = useDateFormat();
  const [isDirtyByQuestionId, setIsDirtyByQuestionId] = useState({});
  const resultsPath = `/homework/${homework.id}`;
  const rows = questions
    .map((question, index) => ({ ...question, number: index + 1, answer: answers[index] }))
    .toSorted((first, second) => isWritten(second) - isWritten(first));
  const status = [
    `${t('score')} ${student.score} / ${homework.totalPoints}`,
    student.unmarkedCount > 0 && t('unmarkedCount', { count: student.unmarkedCount }),
  ];

  return (
    <>
      <PageHeader
        title={student.displayName}
        parent={{ to: resultsPath, label: homework.title }}
        badge={<HomeworkStateBadge state={student.state} />}
        description={`${student.email} · ${formatDate(student.submittedAt, 'dateTime')}`}
      />
      {rows.map(({ id, number, content, answer }) => (
        <AnswerPanel key={id} number={number} content={content} answer={answer}>
          {isWritten({ content }) && (
            <MarkForm
              target={{ homeworkId: homework.id, userId: student.userId, questionId: id }}
              answer={answer}
              fullPoints={content.points}
              onDirtyChange={(isDirty) =>
                setIsDirtyByQuestionId((current) => ({ ...current, [id]: isDirty }))
              }
            />
          )}
        </AnswerPanel>
      ))}
      <ActionBar status={status.filter(Boolean).join(' · ')}>
        <Button onClick={() => navigate(resultsPath)}>{t('mark.backToClass')}</Button>
        {nextUnmarkedUserId && (
          <Button
            type="primary"
            onClick={() => navigate(`${resultsPath}/submissions/${nextUnmarkedUserId}`)}
          >
            {t('mark.next')}
          </Button>
        )}
      </ActionBar>
      <UnsavedChangesGuard isDirty={Object.values(isDirtyByQuestionId).includes(true)} />
    </>
  );
}
