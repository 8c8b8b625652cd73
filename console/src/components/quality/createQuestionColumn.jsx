import { QuestionSummary } from '../questions/QuestionSummary';

/** The table column that links a row's question to the editor. */
export function createQuestionColumn(title) {
  return {
    title,
    key: 'question',
    render: ({ questionId, subject, content }) => (
      <QuestionSummary subjectCode={subject} content={content} to={`/questions/${questionId}`} />
    ),
  };
}
