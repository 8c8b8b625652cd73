/**
 * @typedef {{questionId: string, response: string[], answeredAt: string}} ExamAnswer
 *
 * @typedef {object} ExamDraft What this device holds of an exam that it has not submitted.
 * @property {string} id The result's id.
 * @property {string} paperId
 * @property {string} title
 * @property {string} deadlineAt
 * @property {ExamAnswer[]} answers Those given on this device.
 * @property {string[]} unqueuedIds The questions whose answer changed since the last batch.
 * @property {string[]} flaggedIds
 * @property {number} index Of the question on screen.
 */

/** @returns {ExamDraft} */
export function createDraft({ id, paperId, title, deadlineAt }) {
  return { id, paperId, title, deadlineAt, answers: [], unqueuedIds: [], flaggedIds: [], index: 0 };
}

/** Keeps the latest answer to each question. Of two at the same time, the later listed wins. */
export function mergeAnswers(...answerLists) {
  const answersById = new Map();
  for (const answer of answerLists.flat()) {
    const stored = answersById.get(answer.questionId);
    if (!stored || Date.parse(answer.answeredAt) >= Date.parse(stored.answeredAt)) {
      answersById.set(answer.questionId, answer);
    }
  }
  return [...answersById.values()];
}

export function findResponse(answers, questionId) {
  return answers.find((answer) => answer.questionId === questionId)?.response ?? [];
}

/**
 * Returns the time to record for a change or a submission at `nowMs`. It follows every earlier
 * answer even if the clock was corrected backwards, and never passes the deadline, so a keystroke
 * between the deadline and the automatic submission counts.
 */
export function getEventTime(draft, nowMs) {
  const earliestTimesMs = draft.answers.map((answer) => Date.parse(answer.answeredAt) + 1);
  const timeMs = Math.min(Math.max(nowMs, ...earliestTimesMs), Date.parse(draft.deadlineAt));
  return new Date(timeMs).toISOString();
}

export function setDraftResponse(draft, questionId, response, nowMs) {
  const answer = { questionId, response, answeredAt: getEventTime(draft, nowMs) };
  return {
    ...draft,
    answers: mergeAnswers(draft.answers, [answer]),
    unqueuedIds: [...new Set([...draft.unqueuedIds, questionId])],
  };
}

/** An answer that changed again after `queuedAnswers` was taken stays unqueued. */
export function markAnswersQueued(draft, queuedAnswers) {
  const isQueued = (questionId) =>
    queuedAnswers.includes(draft.answers.find((answer) => answer.questionId === questionId));
  return { ...draft, unqueuedIds: draft.unqueuedIds.filter((id) => !isQueued(id)) };
}

export function toggleDraftFlag(draft, questionId) {
  const flaggedIds = draft.flaggedIds.includes(questionId)
    ? draft.flaggedIds.filter((id) => id !== questionId)
    : [...draft.flaggedIds, questionId];
  return { ...draft, flaggedIds };
}

export function getRemainingSeconds(deadlineAt, nowMs) {
  return Math.max(0, Math.ceil((Date.parse(deadlineAt) - nowMs) / 1000));
}

export function countQuestions(paper) {
  return paper.sections.reduce((count, section) => count + section.questionCount, 0);
}

/** Returns the section of each question, in order. */
export function listQuestionSections(sections) {
  return sections.flatMap((section) => Array(section.questionCount).fill(section));
}

/** The exams in progress: the server's open results, and drafts that its list lacks so far. */
export function listOpenExams(results, drafts) {
  const unlistedDrafts = drafts.filter((draft) => !results.some(({ id }) => id === draft.id));
  return [...results.filter(({ state }) => state === 'open'), ...unlistedDrafts];
}
