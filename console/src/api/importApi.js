import { ApiError } from '@ashore/common/api/ApiError.js';
import { toRequestContent } from '../domain/question';
import { downloadWorkbook } from './downloadWorkbook';
import { createQuestion, fetchQuestion, saveDraft } from './questionApi';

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

/**
 * Stores the corrected content of a rejected row as a draft, of `questionId` if there is one. It
 * refuses to replace a pending draft, which may be someone else's work, unless that is still the
 * `draftRevision` that an earlier call stored.
 */
export async function saveRowFix(client, subject, { questionId, draftRevision, content }) {
  const requestContent = toRequestContent(content);
  if (!questionId) return createQuestion(client, { subject, content: requestContent });
  const question = await fetchQuestion(client, questionId);
  // Publishing would reinstate it, which an import never does.
  if (question.state === 'retired') {
    throw new ApiError({
      code: 'fixed_question_retired',
      message: `question ${questionId} is retired`,
    });
  }
  if (question.hasDraft && question.revision !== draftRevision) {
    throw new ApiError({
      code: 'question_has_draft',
      message: `question ${questionId} has a draft`,
    });
  }
  return saveDraft(client, question, requestContent);
}

export function downloadImportTemplate(client, params, fileName) {
  return downloadWorkbook(client, '/staff/import-template', params, fileName);
}
