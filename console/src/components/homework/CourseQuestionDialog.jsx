import { useTranslation } from 'react-i18next';
import { publishCourseQuestion } from '../../api/homeworkApi';
import { createContent } from '../../domain/question';
import { useHomeworkChange } from '../../hooks/useHomework';
import { useRegradeOffer } from '../../hooks/useRegradeOffer';
import { QuestionFormDialog } from '../questionEditor/QuestionFormDialog';

/** Writes a question for `course`, or edits `question`. `onSaved` gets the CourseQuestion. */
export function CourseQuestionDialog({ course, question, onSaved, onClose }) {
  const { t } = useTranslation('homework');
  const change = useHomeworkChange();
  const offerRegrade = useRegradeOffer();

  async function saveQuestion(content) {
    const saved = await change(publishCourseQuestion, course.id, {
      questionId: question?.id,
      content,
    });
    onSaved(saved);
    if (saved.canRegrade) offerRegrade([saved.id]);
  }

  return (
    <QuestionFormDialog
      title={t(question ? 'courseQuestions.edit' : 'courseQuestions.write')}
      submitLabel={t('courseQuestions.save')}
      subject={course.subject}
      initialContent={createContent(question?.content)}
      onSubmit={saveQuestion}
      onClose={onClose}
    />
  );
}
