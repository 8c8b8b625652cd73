// Node runs this module and its imports in benchmarks: keep the `.js` extensions, and import
// nothing from React Native.
import { z } from 'zod';

import { saveMockAnswers, saveMockSelfMark, submitMockExam } from '../api/examApi.js';
import { saveHomeworkAnswer } from '../api/homeworkApi.js';
import { setPlanTaskDone } from '../api/planApi.js';
import { savePlaybackPosition } from '../api/playbackApi.js';
import { createAttempts, deleteWrongItem, setWrongItemMastered } from '../api/practiceApi.js';
import {
  deleteReminder,
  saveReminder,
  setCourseReminder,
  setReminderMail,
} from '../api/reminderApi.js';
import { createQuestionReport, saveQuestionNote } from '../api/studyToolsApi.js';
import { examAnswersSchema, textListSchema, timestampSchema } from './sharedSchemas.js';

/**
 * How the queue delivers one kind of request. Delivery is at least once, so the operation must be
 * idempotent. A kind's `name` is stored on devices and must never change.
 *
 * @typedef {object} RequestKind
 * @property {string} name
 * @property {(payload: object) => string} getEntityKey A refused request holds back later requests
 *   with the same key.
 * @property {(client, payload: object) => Promise<unknown>} [send] Rejects with an ApiError.
 * @property {(client, payloads: object[]) => Promise<{id: string, status: string, code?: string}[]>}
 *   [sendBatch] Replaces `send`. Reports each payload `id` as accepted or refused.
 * @property {number} [maxBatchSize] Required with `sendBatch`.
 * @property {import('zod').ZodType} [payloadSchema] The fields without which an overlay would throw.
 *   A stored request that fails it is corrupt, and is skipped.
 */

const getQuestionKey = ({ questionId }) => `question/${questionId}`;

/** @type {RequestKind} The payload is an API attempt plus `correct`, `subject` and `chapter`. */
export const attemptRequest = {
  name: 'attempt',
  getEntityKey: getQuestionKey,
  payloadSchema: z.object({ at: timestampSchema }),
  maxBatchSize: 100,
  sendBatch: (client, payloads) =>
    createAttempts(
      client,
      payloads.map(({ correct, subject, chapter, ...attempt }) => attempt),
    ),
};

/** @type {RequestKind} */
export const notebookDeletionRequest = {
  name: 'notebookDeletion',
  getEntityKey: getQuestionKey,
  send: deleteWrongItem,
};

/** @type {RequestKind} */
export const notebookMarkRequest = {
  name: 'notebookMark',
  getEntityKey: getQuestionKey,
  send: setWrongItemMastered,
};

/** @type {RequestKind} */
export const planTickRequest = {
  name: 'planTick',
  getEntityKey: ({ taskId }) => `planTask/${taskId}`,
  send: setPlanTaskDone,
};

const getReminderKey = ({ reminderId }) => `reminder/${reminderId}`;

/** @type {RequestKind} */
export const reminderSaveRequest = {
  name: 'reminderSave',
  getEntityKey: getReminderKey,
  payloadSchema: z.object({ fields: z.object({ type: z.string() }) }),
  send: saveReminder,
};

/** @type {RequestKind} */
export const reminderDeletionRequest = {
  name: 'reminderDeletion',
  getEntityKey: getReminderKey,
  send: deleteReminder,
};

/** @type {RequestKind} */
export const courseReminderRequest = {
  name: 'courseReminder',
  getEntityKey: ({ courseId }) => `courseReminder/${courseId}`,
  send: setCourseReminder,
};

/** @type {RequestKind} */
export const reminderMailRequest = {
  name: 'reminderMail',
  getEntityKey: () => 'reminderMail',
  send: setReminderMail,
};

/** @type {RequestKind} A refused batch must not hold back the submission, so their keys differ. */
export const examAnswersRequest = {
  name: 'examAnswers',
  getEntityKey: ({ resultId }) => `mockAnswers/${resultId}`,
  send: saveMockAnswers,
};

const getMockResultKey = ({ resultId }) => `mockResult/${resultId}`;

/** @type {RequestKind} */
export const examSubmissionRequest = {
  name: 'examSubmission',
  getEntityKey: getMockResultKey,
  payloadSchema: z.object({ answers: examAnswersSchema }),
  send: submitMockExam,
};

/** @type {RequestKind} */
export const examSelfMarkRequest = {
  name: 'examSelfMark',
  getEntityKey: getMockResultKey,
  send: saveMockSelfMark,
};

/** @type {RequestKind} */
export const playbackPositionRequest = {
  name: 'playbackPosition',
  getEntityKey: ({ sessionId }) => `session/${sessionId}`,
  send: savePlaybackPosition,
};

/** @type {RequestKind} */
export const homeworkAnswerRequest = {
  name: 'homeworkAnswer',
  getEntityKey: ({ homeworkId, questionId }) => `homework/${homeworkId}/${questionId}`,
  payloadSchema: z.object({ response: textListSchema }),
  send: saveHomeworkAnswer,
};

/** @type {RequestKind} */
export const questionNoteRequest = {
  name: 'questionNote',
  getEntityKey: ({ questionId }) => `questionNote/${questionId}`,
  send: saveQuestionNote,
};

/** @type {RequestKind} */
export const questionReportRequest = {
  name: 'questionReport',
  getEntityKey: ({ id }) => `questionReport/${id}`,
  send: createQuestionReport,
};

/** Every kind that the queue can deliver. */
export const requestKinds = [
  attemptRequest,
  notebookDeletionRequest,
  notebookMarkRequest,
  planTickRequest,
  homeworkAnswerRequest,
  playbackPositionRequest,
  examAnswersRequest,
  examSubmissionRequest,
  examSelfMarkRequest,
  reminderSaveRequest,
  reminderDeletionRequest,
  courseReminderRequest,
  reminderMailRequest,
  questionNoteRequest,
  questionReportRequest,
];
