import { fetchWrongItems } from '../api/practiceApi.js';
import { applyNotebookEvents } from '../domain/notebook.js';
import { attemptRequest, notebookDeletionRequest, notebookMarkRequest } from './requestKinds.js';

const eventKindByRequestKind = {
  [attemptRequest.name]: 'attempt',
  [notebookDeletionRequest.name]: 'delete',
  [notebookMarkRequest.name]: 'mark',
};

export const notebookOverlay = {
  kinds: [attemptRequest, notebookDeletionRequest, notebookMarkRequest],
  emptyData: [],
  apply: (items, requests) =>
    applyNotebookEvents(
      items,
      requests.map(({ kind, payload }) => ({ ...payload, kind: eventKindByRequestKind[kind] })),
    ),
};

/** Fetches the notebook, stores its questions separately, and returns the items without them. */
export async function fetchNotebook(client, { notebookQuestions, queue }) {
  const items = await fetchWrongItems(client);
  const hasLoggedRequest = (questionId) =>
    queue.getState().requests.some(({ payload }) => payload.questionId === questionId);
  const questions = items.map((item) => item.question);
  // With storage full the list is still worth showing, and the next fetch stores its questions.
  await notebookQuestions
    .replaceAll(questions, hasLoggedRequest)
    .catch((error) => console.warn('Notebook questions not stored', error));
  return items.map(({ question, ...item }) => ({
    ...item,
    subject: question.subject,
    chapter: question.chapter,
    version: question.version,
    retired: question.retired,
  }));
}
