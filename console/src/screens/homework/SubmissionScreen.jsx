import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { SubmissionReview } from '../../components/homework/SubmissionReview';
import { PageHeader, QueryState } from '../../components/ui';
import { useHomework, useSubmission } from '../../hooks/useHomework';

export function SubmissionScreen() {
  const { t } = useTranslation('homework');
  const { homeworkId, userId } = useParams();
  const homeworkQuery = useHomework(homeworkId);
  const submissionQuery = useSubmission(homeworkId, userId);
  const isLoaded = homeworkQuery.data && submissionQuery.data;
  return (
    <>
      {!isLoaded && (
        <PageHeader
          title={t('mark.studentAnswer')}
          parent={{ to: `/homework/${homeworkId}`, label: t('title') }}
        />
      )}
      <QueryState query={homeworkQuery}>
        {(detail) => (
          <QueryState query={submissionQuery}>
            {(submission) => <SubmissionReview key={userId} {...detail} {...submission} />}
          </QueryState>
        )}
      </QueryState>
    </>
  );
}
