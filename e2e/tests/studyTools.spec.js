import { randomUUID } from 'node:crypto';
import { createStudents } from '@ashore/dev/stack/students.mjs';
import { test } from '../support/consoleQuestions.js';
import { expect } from '../support/fixtures.js';
import { pressButton, signInToSubject, submitOption } from '../support/practice.js';

// The statistics job runs once a minute.
const statisticsTimeoutMs = 90_000;

/** Has one new student answer `question` with each of `letters`. */
async function addAnswers(stack, api, question, letters) {
  const students = await createStudents(stack.settings, letters.length);
  for (const [index, { token }] of students.entries()) {
    const attempt = {
      id: randomUUID(),
      questionId: question.id,
      questionVersion: 1,
      context: 'practice',
      response: [letters[index]],
      at: new Date(),
    };
    const headers = { Authorization: `Bearer ${token}` };
    await api.post('/attempts', { attempts: [attempt] }, { headers });
  }
}

test('a question with a wrong key is found, noted, reported, printed and checked', async ({
  page,
  stack,
  editor,
  tag,
  createUser,
  createQuestion,
  openConsole,
}) => {
  test.slow();
  const question = await createQuestion({
    stem: `求极限 $\\lim_{x\\to0}\\frac{x-\\sin x}{x^3}$ (${tag})`,
    options: ['$0$', '$\\frac13$', '$\\frac16$', '$1$'],
    answer: ['B'],
    explanation: 'Expand $\\sin x=x-\\frac{x^3}{6}+o(x^3)$.',
  });
  const student = await createUser();
  await addAnswers(stack, student.api, question, [...'BBBB', ...'C'.repeat(15), 'A']);
  await signInToSubject(page, student);
  await page.getByText(/saved offline/).waitFor();
  const fetchStatistics = async () =>
    (await student.api.get(`/questions/${question.id}/statistics`)).data.statistics;
  await expect
    .poll(fetchStatistics, { timeout: statisticsTimeoutMs })
    .toMatchObject({ studentCount: 20 });

  await test.step('search and answer', async () => {
    await pressButton(page, 'Search questions');
    await page.getByRole('searchbox').fill(`极限 ${tag}`);
    await pressButton(page, 'Practise all');
    await submitOption(page, 'C');
    await expect(page.getByText('20% get this right · most slip on C')).toBeVisible();
  });

  await test.step('note and report', async () => {
    await pressButton(page, 'Add a note');
    await page.getByRole('textbox', { name: 'My note' }).fill('<b>Taylor</b> gives 1/6');
    await pressButton(page, 'Save');
    await pressButton(page, 'Report a problem');
    await page.getByRole('radio', { name: 'The answer' }).click();
    await page.getByLabel('Details (optional)').fill('It should be C');
    await pressButton(page, 'Send report');
    await expect(page.getByText('Thanks. An editor will check it.')).toBeVisible();
  });

  await test.step('print the notebook', async () => {
    await pressButton(page, 'Finish');
    await pressButton(page, 'Open notebook');
    await pressButton(page, 'Export as PDF');
    await pressButton(page, 'Create PDF');
    const printedPage = page.frameLocator('#printed-page');
    await expect(printedPage.locator('svg')).toHaveCount(6);
    await expect(printedPage.locator('.note')).toContainText('<b>Taylor</b> gives 1/6');
  });

  await test.step('resolve the report and confirm the key', async () => {
    const consolePage = await openConsole(editor, 'reports');
    const row = consolePage.getByRole('row', { name: tag });
    await expect(row).toContainText('It should be C');
    await row.getByRole('button', { name: 'Resolve' }).click();
    await expect(row).toBeHidden();
    await consolePage.getByRole('link', { name: 'Answer checks' }).click();
    await expect(row).toContainText(/C · 7[56]%/);
    await row.getByRole('button', { name: 'Key is right' }).click();
    await expect(row).toBeHidden();
  });
});
