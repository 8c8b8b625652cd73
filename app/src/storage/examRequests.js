import { randomUUID } from 'expo-crypto';

import { getEventTime, markAnswersQueued, mergeAnswers } from '../domain/exam.js';
import { examAnswersRequest, examSelfMarkRequest, examSubmissionRequest } from './requestKinds.js';
import { isUnsent } from './requestQueue.js';

export function hasUnsentRequest(queueState, kind, resultId) {
  return queueState.requests.some(
    (request) =>
      isUnsent(request) && request.kind === kind.name && request.payload.resultId === resultId,
  );
}

/**
 * Queues the answers that changed since the last batch. It waits while that batch is unsent, or
 * hours offline would queue hundreds; the draft keeps the answers meanwhile.
 */
export async function queueAnswers({ exams, queue }, resultId) {
  const draft = exams.getDraft(resultId);
  if (!draft?.unqueuedIds.length) return;
  if (hasUnsentRequest(queue.getState(), examAnswersRequest, resultId)) return;
  const answers = draft.answers.filter(({ questionId }) => draft.unqueuedIds.includes(questionId));
  await queue.enqueue(examAnswersRequest, { id: randomUUID(), resultId, answers });
  await exams.updateDraft(resultId, (current) => markAnswersQueued(current, answers));
}

/**
 * Queues the submission with every answer of the draft, and only then drops the draft. Resolves to
 * the submission, or to undefined if there is no draft.
 */
export async function queueSubmission({ exams, queue, clock, refresh }, resultId) {
  const draft = exams.getDraft(resultId);
  if (!draft) return undefined;
  const at = getEventTime(draft, clock.getSteadyTimeMs());
  const submission = { id: randomUUID(), resultId, answers: draft.answers, at };
  await queue.enqueue(examSubmissionRequest, submission);
  await exams.removeDraft(resultId);
  // The score, the rank and the notebook all change on the server.
  refresh();
  return submission;
}

function applyRequest(result, { kind, payload }) {
  if (payload.resultId !== result.id) return result;
  if (kind === examSelfMarkRequest.name) {
    const otherMarks = result.selfMarks.filter((mark) => mark.questionId !== payload.questionId);
    return { ...result, selfMarks: [...otherMarks, payload] };
  }
  const answers = mergeAnswers(result.answers, payload.answers);
  return { ...result, answers, state: 'submitted', submittedAt: payload.at };
}

export const resultOverlay = {
  kinds: [examSubmissionRequest, examSelfMarkRequest],
  apply: (result, requests) => requests.reduce(applyRequest, result),
};

export const resultListOverlay = {
  kinds: [examSubmissionRequest],
  emptyData: [],
  apply(results, requests) {
    const submittedIds = requests.map(({ payload }) => payload.resultId);
    return results.map((result) =>
      submittedIds.includes(result.id)
        ? { ...result, state: 'submitted', isPending: true }
        : result,
    );
  },
};
