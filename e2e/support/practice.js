import { completeOnboarding } from '@ashore/dev/stack/profile.mjs';
import { importQuestions } from '@ashore/dev/stack/questions.mjs';
import { stringify } from 'csv-stringify/sync';

import { test as baseTest } from './fixtures.js';
import { launchApp } from './launchApp.js';

// The demo content has no questions in this subject, so these tests disturb no others.
export const subject = 'economics-396';

/** Turns `options: ['x', 'y']` into the import columns optionA and optionB. */
function createImportRow({ options = [], ...columns }, examYear) {
  const optionColumns = options.map((text, index) => [`option${'ABCDEFGH'[index]}`, text]);
  return { ...columns, ...Object.fromEntries(optionColumns), examYear };
}

export const test = baseTest.extend({
  /**
   * `practise(examYear, questions)` imports `questions` as that year's paper, signs a new student
   * in and starts the paper. Each test uses its own year. Returns the student's account.
   */
  practise: ({ page, stack, createUser }, provide) =>
    provide(async (examYear, questions) => {
      const rows = questions.map((question) => createImportRow(question, examYear));
      const columns = [...new Set(rows.flatMap(Object.keys))];
      await importQuestions(stack.settings, subject, stringify(rows, { header: true, columns }));
      const account = await createUser();
      await signInToSubject(page, account);
      await startPaper(page, examYear);
      return account;
    }),
});

/** Signs `account` in as a student of `subject` and opens the Question Bank. */
export async function signInToSubject(page, account) {
  await completeOnboarding(account.api, {
    specialSubject: subject,
    levels: { [subject]: 3 },
    variants: {},
  });
  await launchApp(page, account);
  await page.getByRole('tab', { name: 'Question Bank' }).click();
}

export async function startPaper(page, examYear) {
  await page.getByText(/saved offline/).waitFor();
  await pressButton(page, 'Past papers');
  await page.getByRole('radio', { name: `${examYear} paper` }).click();
  await pressButton(page, 'Practice 20');
  await page.getByRole('button', { name: 'Answer sheet' }).waitFor();
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

export function getOption(page, letter, role = 'radio') {
  return page.getByRole(role, { name: new RegExp(`^${letter}\\. `) });
}

export async function submitOption(page, letter) {
  await getOption(page, letter).click();
  await pressButton(page, 'Submit');
}
