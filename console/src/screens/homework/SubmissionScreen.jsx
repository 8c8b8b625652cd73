import { useParams } from 'react-router';
import { SubmissionReview } from '../../components/homework/SubmissionReview';
import { QueryState } from '../../components/ui';
import { useHomework, useSubmission } from '../../hooks/useHomework';

export function SubmissionScreen() {
  const { homeworkId, userId } = useParams();
  const homeworkQuery = useHomework(homeworkId);
  const submissionQuery = useSubmission(homeworkId, userId);
  return (
    <QueryState query={homeworkQuery}>
      {(detail) => (
        <QueryState query={submissionQuery}>
          {(submission) => <SubmissionReview key={userId} {...detail} {...submission} />}
        </QueryState>
      )}
    </QueryState>
  );
}
