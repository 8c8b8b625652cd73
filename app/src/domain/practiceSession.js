import { isBlankResponse } from './question';

/**
 * @typedef {object} PracticeAnswer
 * @property {string} attemptId Fixed at the start, so submitting again after a kill adds nothing.
 * @property {'answering' | 'selfMarking' | 'graded'} stage
 * @property {string[]} response
 * @property {boolean} isTyped The response is text, not option letters.
 * @property {boolean} [correct] Once graded.
 * @property {number} [selfMarkedPoints]
 *
 * @typedef {object} PracticeSession The questions themselves are stored apart.
 * @property {string} id
 * @property {string} [subject] Absent when the questions span subjects.
 * @property {boolean} isRedo
 * @property {number} index Of the question on screen.
 * @property {PracticeAnswer[]} answers One for each question, in order.
 * @property {boolean} isFinished
 * @property {Record<string, number | null>} [masteryBefore] By chapter id, at the start.
 * @property {import('./planWork').PlanWork} [planWork] What finishing it ticks in the plan.
 */

/** @returns {PracticeSession} */
export function createSession({ questions, isRedo = false, createId }) {
  const [{ subject }] = questions;
  return {
    id: createId(),
    subject: questions.every((question) => question.subject === subject) ? subject : undefined,
    isRedo,
    index: 0,
    isFinished: false,
    answers: questions.map((question) => ({
      attemptId: createId(),
      stage: 'answering',
      response: [],
      isTyped: question.type === 'fill' || question.type === 'written',
    })),
  };
}

export function updateAnswer(session, answerIndex, changes) {
  const answers = session.answers.map((answer, index) =>
    index === answerIndex ? { ...answer, ...changes } : answer,
  );
  return { ...session, answers };
}

/** @returns {'unanswered' | 'correct' | 'wrong'} */
export function getAnswerStatus(answer) {
  if (answer.stage !== 'graded') return 'unanswered';
  return answer.correct ? 'correct' : 'wrong';
}

export function summarizeSession({ answers }) {
  const countStatus = (status) =>
    answers.filter((answer) => getAnswerStatus(answer) === status).length;
  const unansweredCount = countStatus('unanswered');
  return {
    questionCount: answers.length,
    answeredCount: answers.length - unansweredCount,
    unansweredCount,
    correctCount: countStatus('correct'),
    wrongCount: countStatus('wrong'),
  };
}

export function canContinueSession(session) {
  return Boolean(session) && !session.isFinished && summarizeSession(session).unansweredCount > 0;
}

/** Reports whether replacing `session` would lose text that the student typed. */
export function hasUnsubmittedText(session) {
  return (
    canContinueSession(session) &&
    session.answers.some(
      (answer) => answer.isTyped && answer.stage !== 'graded' && !isBlankResponse(answer.response),
    )
  );
}

/** Scores the graded answers of each chapter, the lowest accuracy first. */
export function summarizeByChapter({ answers }, questions) {
  const scores = new Map();
  questions.forEach(({ subject, chapter }, index) => {
    if (answers[index].stage !== 'graded') return;
    const score = scores.get(chapter) ?? { subject, chapter, answeredCount: 0, correctCount: 0 };
    score.answeredCount += 1;
    if (answers[index].correct) score.correctCount += 1;
    scores.set(chapter, score);
  });
  return [...scores.values()]
    .map((score) => ({ ...score, accuracy: score.correctCount / score.answeredCount }))
    .sort((a, b) => a.accuracy - b.accuracy);
}
