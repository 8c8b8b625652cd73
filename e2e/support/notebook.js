import { listQuestions } from '@ashore/dev/stack/questions.mjs';
import { buildAttemptPayload } from './openHeadlessDevice.js';

/** The subject's single-choice questions that stand alone, without a passage. */
export async function listSingleChoiceQuestions(api, subjectCode) {
  const questions = await listQuestions(api, subjectCode);
  return questions.filter((question) => question.type === 'single' && !question.passage);
}

/** Answers `count` Politics questions wrongly through the API, and returns them. */
export async function addMistakes(api, count) {
  const questions = (await listSingleChoiceQuestions(api, 'politics')).slice(0, count);
  const attempts = questions.map((question) => {
    const at = new Date().toISOString();
    const { correct, subject, ...attempt } = buildAttemptPayload(question, { correct: false, at });
    return attempt;
  });
  await api.post('/attempts', { attempts });
  return questions;
}

export async function openQuestionBank(page) {
  await page.getByRole('tab', { name: 'Question Bank' }).click();
}

export async function openNotebook(page) {
  await openQuestionBank(page);
  await page.getByRole('button', { name: 'Notebook', exact: true }).click();
}
