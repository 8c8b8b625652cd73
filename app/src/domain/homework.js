import { isBlankResponse } from './question';

export const maxPhotosPerAnswer = 4;

export function isSubmitted(homework) {
  return homework.submittedAt !== undefined;
}

/** The server's state, or `overdue` for unsubmitted homework that is past its due date. */
export function getDisplayState(homework, now) {
  return !isSubmitted(homework) && new Date(homework.dueAt) < now ? 'overdue' : homework.state;
}

/** Open homework by due date, then submitted homework with the latest due date first. */
export function splitHomework(homeworkList) {
  return {
    open: homeworkList.filter((homework) => !isSubmitted(homework)),
    submitted: homeworkList.filter(isSubmitted).reverse(),
  };
}

export function isAnswered({ response, photos }) {
  return photos.length > 0 || !isBlankResponse(response);
}

/** The status of an answer's cell on the answer sheet. An unmarked answer is `answered`. */
export function getAnswerStatus(answer) {
  if (answer.correct !== undefined) return answer.correct ? 'correct' : 'wrong';
  return isAnswered(answer) ? 'answered' : 'unanswered';
}

/** Returns `homework` as a draft if it was not started and one of `drafts` belongs to it. */
export function applyDraftState(homework, drafts) {
  const hasDraft = drafts.some(({ homeworkId }) => homeworkId === homework.id);
  return hasDraft && homework.state === 'not_started' ? { ...homework, state: 'draft' } : homework;
}

/** Applies `drafts`, oldest first, to a HomeworkDetail. Submitted homework is left as it is. */
export function applyDrafts(detail, drafts) {
  const { homework, answers } = detail;
  if (isSubmitted(homework)) return detail;
  const responseByQuestionId = new Map(
    drafts
      .filter(({ homeworkId }) => homeworkId === homework.id)
      .map(({ questionId, response }) => [questionId, response]),
  );
  return {
    ...detail,
    homework: applyDraftState(homework, drafts),
    answers: answers.map((answer) => ({
      ...answer,
      response: responseByQuestionId.get(answer.questionId) ?? answer.response,
    })),
  };
}

/** @returns {import('./reminder').ReminderTarget} */
export function toHomeworkTarget(homework) {
  const { id, title, courseId, courseTitle, dueAt } = homework;
  return { id, title, courseId, courseTitle, at: dueAt, isActive: !isSubmitted(homework) };
}
