import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runServerCommand } from './server.mjs';

/** Imports CSV text with `ashore import-questions` and returns its report. */
export async function importQuestions(settings, subjectCode, csvText) {
  const directory = await mkdtemp(join(tmpdir(), 'ashore-import-'));
  try {
    const file = join(directory, 'questions.csv');
    await writeFile(file, csvText);
    const commandArguments = ['import-questions', '--subject', subjectCode, file];
    return JSON.parse((await runServerCommand(settings, commandArguments)).stdout);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns every question of a subject that students can practise. */
export async function listQuestions(api, subjectCode) {
  const questions = [];
  let page = { hasMore: true };
  while (page.hasMore) {
    const params = { subject: subjectCode, cursor: page.cursor };
    page = (await api.get('/questions', { params })).data;
    questions.push(...page.items);
  }
  return questions.filter((question) => !question.retired);
}
