import { randomUUID } from 'node:crypto';
import { queryDatabase } from '@ashore/dev/stack/database.mjs';
import { buildResponse, buildSection, publishPaper } from '@ashore/dev/stack/papers.mjs';
import { chooseOption, chooseRowAction } from '../support/console.js';
import { expect, test as baseTest } from '../support/fixtures.js';
import { launchApp } from '../support/launchApp.js';
import { listSingleChoiceQuestions, openQuestionBank } from '../support/notebook.js';
import { getOption, pressButton } from '../support/practice.js';

const test = baseTest.extend({
  /** Publishes a Politics paper of three questions worth 5 marks each. */
  createPaper: ({ createUser }, provide) =>
    provide(async (durationMin) => {
      const editor = await createUser({ role: 'editor' });
      const questions = (await listSingleChoiceQuestions(editor.api, 'politics')).slice(0, 3);
      const title = `Paper ${randomUUID().slice(0, 8)}`;
      const sections = [buildSection('Single choice', 5, questions)];
      const content = { title, subject: 'politics', durationMin, fullMarks: 15, sections };
      return { id: await publishPaper(editor.api, content), title, questions, editor };
    }),
});

async function openBriefing(page, student, paper) {
  await launchApp(page, student);
  await openQuestionBank(page);
  await pressButton(page, 'Mock exams');
  await pressButton(page, new RegExp(`^${paper.title}`));
}

async function startExam(page) {
  await pressButton(page, 'Start the exam');
  await page.getByRole('button', { name: 'Answer sheet' }).waitFor();
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function fetchResults(api) {
  return (await api.get('/mock-results')).data.items;
}

/**
 * The server's clock cannot be advanced, so this sets the page's clock, and the X-Server-Time that
 * it receives, `lagMs` behind instead. The returned function advances both by `lagMs`.
 */
async function lagPageClock(page, lagMs) {
  await page.clock.install({ time: Date.now() - lagMs });
  await page.route('**/*', async (route) => {
    if (route.request().resourceType() !== 'xhr') return route.fallback();
    const response = await route.fetch();
    const headers = { ...response.headers(), 'x-server-time': String(Date.now() - lagMs) };
    await route.fulfill({ response, headers });
  });
  return async () => {
    await page.unrouteAll({ behavior: 'wait' });
    // A sleeping phone's wall clock advances, but it runs no timers and its monotonic clock stops.
    await page.clock.setSystemTime(Date.now());
  };
}

test('two minutes in the background with one minute left auto-submit the paper @acceptance', async ({
  page,
  stack,
  student,
  createPaper,
}) => {
  const backgroundMs = 120_000;
  const paper = await createPaper(1);
  const passBackgroundTime = await lagPageClock(page, backgroundMs);
  await openBriefing(page, student, paper);
  // Starting is idempotent, so the app receives this result, which starts at the page's time.
  const { id } = (await student.api.post(`/mock-papers/${paper.id}/results`)).data;
  await queryDatabase(
    stack.settings.DATABASE_URL,
    `UPDATE mock_results SET started_at = started_at - $2::interval,
       deadline_at = deadline_at - $2::interval WHERE id = $1`,
    [id, `${backgroundMs} milliseconds`],
  );
  await startExam(page);
  await getOption(page, paper.questions[0].answer[0]).click();

  await setVisibility(page, 'hidden');
  expect(await fetchResults(student.api)).toMatchObject([{ state: 'open' }]);
  await passBackgroundTime();
  await setVisibility(page, 'visible');

  await expect(page.getByText('Time ran out, so your paper was submitted.')).toBeVisible();
  await expect(page.getByLabel('Score: 5 of 15')).toBeVisible();
  await expect
    .poll(() => fetchResults(student.api))
    .toMatchObject([{ state: 'submitted', score: 5 }]);
});

test('an offline submission reaches a closed exam after a kill, with a second device’s answer', async ({
  page,
  context,
  stack,
  student,
  createPaper,
}) => {
  const paper = await createPaper(60);
  const [first, second, third] = paper.questions;
  await openBriefing(page, student, paper);
  await startExam(page);
  const [{ id }] = await fetchResults(student.api);
  await student.api.post(`/mock-results/${id}/answers`, {
    answers: [
      { questionId: first.id, response: buildResponse(first, false), answeredAt: new Date() },
      { questionId: third.id, response: buildResponse(third, true), answeredAt: new Date() },
    ],
  });

  await context.setOffline(true);
  for (const question of [first, second]) {
    await getOption(page, question.answer[0]).click();
    await pressButton(page, 'Next');
  }
  await pressButton(page, 'Check and submit');
  await pressButton(page, 'Submit paper');
  await pressButton(page, 'Submit now');
  await expect(page.getByLabel('Score: 10 of 15')).toBeVisible();
  await page.close();

  const [{ deadlineAt }] = await queryDatabase(
    stack.settings.DATABASE_URL,
    `UPDATE mock_results SET deadline_at = now(), closes_at = now() WHERE id = $1
     RETURNING deadline_at AS "deadlineAt"`,
    [id],
  );
  await expect.poll(() => fetchResults(student.api)).toMatchObject([{ state: 'closed', score: 5 }]);
  await context.setOffline(false);
  await (await context.newPage()).goto('/');

  await expect
    .poll(() => fetchResults(student.api))
    .toMatchObject([{ state: 'submitted', score: 15 }]);
  const [{ submittedAt }] = await fetchResults(student.api);
  expect(Date.parse(submittedAt)).toBeLessThan(deadlineAt.getTime());
  expect((await student.api.get('/wrong-items')).data.items).toEqual([]);
});

test.describe('console', () => {
  async function createDraft(page, title, subjectName, structureName) {
    await page.getByRole('button', { name: 'New paper' }).first().click();
    const dialog = page.getByRole('dialog');
    await dialog.getByLabel('Title').fill(title);
    await chooseOption(dialog.getByRole('combobox', { name: 'Subject' }), subjectName);
    await dialog.getByRole('radio', { name: structureName }).check();
    await pressButton(page, 'Create');
    await page.getByRole('heading', { name: title }).waitFor();
  }

  test('an editor builds a paper by hand, and publishes it once the totals agree', async ({
    createUser,
    openConsole,
  }) => {
    const editor = await createUser({ role: 'editor' });
    const page = await openConsole(editor, 'papers');
    const title = `Paper ${randomUUID().slice(0, 8)}`;
    await createDraft(page, title, 'Politics', 'Build by hand');
    await pressButton(page, 'Add a section');
    await page.getByLabel('Name', { exact: true }).fill('Warm-up');
    await pressButton(page, 'Add questions');
    const checkboxes = page.getByRole('dialog').locator('tbody').getByRole('checkbox');
    await checkboxes.nth(0).check();
    await checkboxes.nth(1).check();
    await checkboxes.nth(2).check();
    await pressButton(page, /^Add 3/);
    await page.getByLabel('Marks of question 3').fill('2.5');
    await pressButton(page, 'Remove question 1');
    await pressButton(page, 'Add a section');
    await pressButton(page, 'Move Section 2 up');
    await pressButton(page, 'Remove Section 1');

    await pressButton(page, 'Publish');
    await expect(page.getByText(/isn’t ready for students/)).toBeVisible();
    await page.getByLabel('Full marks').fill('3.5');
    await pressButton(page, 'Publish');

    await expect(page.getByText('The paper is published')).toBeVisible();
    const { items } = (await editor.api.get('/mock-papers')).data;
    expect(items.find((paper) => paper.title === title).sections).toEqual([
      { name: 'Warm-up', type: 'single', questionCount: 2, totalPoints: 3.5 },
    ]);
  });

  test('a blueprint sets the sections of the real paper', async ({ createUser, openConsole }) => {
    const page = await openConsole(await createUser({ role: 'editor' }), 'papers');

    await createDraft(page, 'From a blueprint', 'Mathematics', 'As the real Maths I paper');

    const written = page.getByRole('region', { name: 'Section 3' });
    await expect(written.getByLabel('Planned marks')).toHaveValue('70');
    await expect(page.getByText('Section 3 has no questions.')).toBeVisible();
  });

  test('an editor sees the scores, and unpublishes the paper', async ({
    student,
    createPaper,
    openConsole,
  }) => {
    const paper = await createPaper(60);
    const { id } = (await student.api.post(`/mock-papers/${paper.id}/results`)).data;
    const [question] = paper.questions;
    const now = new Date();
    const answers = [{ questionId: question.id, response: question.answer, answeredAt: now }];
    await student.api.put(`/mock-results/${id}/submission`, { answers, submittedAt: now });

    const page = await openConsole(paper.editor, `papers/${paper.id}?tab=scores`);
    await expect(page.getByRole('group', { name: 'Mean objective score' })).toContainText('5');
    await page.getByRole('main').getByRole('link', { name: 'Mock papers' }).click();
    await chooseRowAction(page, paper.title, 'Unpublish');
    await pressButton(page, 'Unpublish');

    await expect(page.getByRole('row', { name: paper.title })).toContainText('Draft');
  });
});
