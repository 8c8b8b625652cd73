import { ApiError } from '@ashore/common/api/ApiError.js';
import { toRequestContent } from '../domain/question';
import { downloadWorkbook } from './downloadWorkbook';
import { publishCourseQuestion } from './homeworkApi';
import { createQuestion, fetchQuestion, publishQuestion, saveDraft } from './questionApi';

/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

export const maxImportBytes = 100 * 1024 * 1024;
const importTimeoutMs = 300_000;

/** @returns {Promise<Schemas['ImportUpload']>} */
export async function uploadImportFile(client, file, requestConfig) {
  const headers = { 'Content-Type': 'application/octet-stream' };
  const { data } = await client.post('/staff/imports', file, { ...requestConfig, headers });
  return data;
}

/** @returns {Promise<Schemas['ImportReport'] | {refusal: Schemas['ImportProblem']}>} */
export async function previewImport(client, { uploadId, ...params }) {
  const { status, data } = await client.get(
    `/staff/imports/${encodeURIComponent(uploadId)}/preview`,
    {
      params,
      timeout: importTimeoutMs,
      // An ApiError would drop the refusal's `params`, which its translation needs.
      validateStatus: (status) => status === 200 || status === 422,
    },
  );
  return status === 422 ? { refusal: data } : data;
}

/** @returns {Promise<Schemas['ImportReport']>} */
export async function confirmImport(client, { uploadId, ...body }) {
  const path = `/staff/imports/${encodeURIComponent(uploadId)}/confirm`;
  const { data } = await client.post(path, body, { timeout: importTimeoutMs });
  return data;
}

/** Refuses to replace a pending draft, which may be someone else's work. */
async function saveFirstDraft(client, questionId, content) {
  const question = await fetchQuestion(client, questionId);
  if (question.hasDraft) {
    throw new ApiError({
      code: 'question_has_draft',
      message: `question ${questionId} has a draft`,
    });
  }
  return saveDraft(client, question, content);
}

/** Publishes the corrected content of a rejected row, as `questionId` if the row matched one. */
export async function publishRowFix(client, { subject, courseId }, { questionId, content }) {
  if (courseId) return publishCourseQuestion(client, courseId, { questionId, content });
  const requestContent = toRequestContent(content);
  const draft = questionId
    ? await saveFirstDraft(client, questionId, requestContent)
    : await createQuestion(client, { subject, content: requestContent });
  return publishQuestion(client, draft);
}

export function downloadImportTemplate(client, params, fileName) {
  return downloadWorkbook(client, '/staff/import-template', params, fileName);
}
