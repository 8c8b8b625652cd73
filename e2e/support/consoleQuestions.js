import { randomUUID } from 'node:crypto';
import { expect, test as baseTest } from './fixtures.js';
import { subject } from './practice.js';

export const test = baseTest.extend({
  editor: async ({ createUser }, provide) =>
    provide(await createUser({ role: 'editor', name: 'Chen' })),

  /** A search term that only this test's stems hold. */
  tag: async ({ editor }, provide) => provide(editor.user.id.slice(-8)),

  /** `createQuestion(content, {isDraft})` stores a single-choice question unless `content` differs. */
  createQuestion: ({ editor: { api } }, provide) =>
    provide(async (content, { isDraft = false } = {}) => {
      const defaults = {
        type: 'single',
        stem: randomUUID(),
        options: ['Yes', 'No'],
        answer: ['A'],
      };
      const { data: draft } = await api.post('/staff/questions', {
        subject,
        content: { ...defaults, acceptedAnswers: [], explanation: '', ...content },
      });
      if (isDraft) return draft;
      return (await api.post(`/staff/questions/${draft.id}/publish`, { revision: draft.revision }))
        .data;
    }),
});

export async function getQuestion({ api }, id) {
  return (await api.get(`/staff/questions/${id}`)).data;
}

export async function searchQuestions({ api }, search) {
  return (await api.get('/staff/questions', { params: { search } })).data.items;
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Presses Publish in the editor and waits until nothing is left to publish. */
export async function publishQuestion(page) {
  const button = page.getByRole('button', { name: 'Publish', exact: true });
  await button.click();
  await expect(page.getByText(/^Last changed/)).toBeVisible();
  await expect(button).toBeDisabled();
}

export function uploadFile(page, name, content) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  return page.locator('input[type=file]').setInputFiles(file);
}
