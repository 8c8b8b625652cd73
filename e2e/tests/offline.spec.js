import { completeOnboarding } from '@ashore/dev/stack/profile.mjs';
import { expect, test } from '../support/fixtures.js';
import { launchApp } from '../support/launchApp.js';
import { addMistakes, openNotebook, openQuestionBank } from '../support/notebook.js';
import { pressButton, submitOption } from '../support/practice.js';
import { openSignInPage, submitSignInForm } from '../support/signIn.js';
import { listStorageKeys } from '../support/storage.js';

const pressFirstButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).first().click();

async function openDownloadedBank(page) {
  await openQuestionBank(page);
  await expect(page.getByText('Updated today · saved offline')).toBeVisible();
}

/** Starts a practice, answers `count` questions with option A, and returns to the bank. */
async function practiseQuestions(page, count) {
  await pressButton(page, 'Practice 20');
  for (let index = 0; index < count; index += 1) {
    await expect(page.getByRole('heading', { name: `${index + 1} / 20` })).toBeVisible();
    await submitOption(page, 'A');
    await pressButton(page, 'Next');
  }
  await pressButton(page, 'Close');
}

async function deleteFirstItem(page) {
  await pressFirstButton(page, 'Delete');
  await pressButton(page, 'Delete from notebook');
  await expect(page.getByRole('alertdialog')).toBeHidden();
}

async function fetchAttemptCount(api) {
  return (await api.get('/me/progress')).data.attemptCount;
}

async function fetchWrongItems(api) {
  return (await api.get('/wrong-items')).data.items;
}

test('a deleted notebook item stays gone after a restart @acceptance', async ({
  page,
  student,
}) => {
  const [question] = await addMistakes(student.api, 1);
  await launchApp(page, student);
  await openNotebook(page);
  await expect(page.getByText(question.stem.slice(0, 30))).toBeVisible();

  await deleteFirstItem(page);
  await expect(page.getByText('No wrong answers yet')).toBeVisible();
  await page.reload();
  await openNotebook(page);

  await expect(page.getByText('No wrong answers yet')).toBeVisible();
  await expect.poll(() => fetchWrongItems(student.api)).toEqual([]);
  expect(await fetchAttemptCount(student.api)).toBe(1);
});

test('five answers given in airplane mode reach the server @acceptance', async ({
  page,
  context,
  student,
}) => {
  await launchApp(page, student);
  await openDownloadedBank(page);
  await context.setOffline(true);

  await practiseQuestions(page, 5);
  await expect(
    page
      .getByText('You’re offline. 5 answers will be sent later.')
      .filter({ visible: true })
      .last(),
  ).toBeVisible();
  expect(await fetchAttemptCount(student.api)).toBe(0);
  await context.setOffline(false);

  await expect.poll(() => fetchAttemptCount(student.api)).toBe(5);
  await expect(page.getByText('You’re offline')).toHaveCount(0);
});

test('a second device shows the notebook that the first changed offline', async ({
  page,
  context,
  student,
  openDevice,
}) => {
  await addMistakes(student.api, 4);
  await launchApp(page, student);
  await openNotebook(page);
  await expect(page.getByRole('heading', { name: 'Politics · 4' })).toBeVisible();
  await context.setOffline(true);
  await deleteFirstItem(page);
  await pressFirstButton(page, 'Mark as mastered');
  await expect(page.getByText('1 mastered so far')).toBeVisible();
  await context.setOffline(false);
  const countToReview = async () =>
    (await fetchWrongItems(student.api)).filter((item) => !item.mastered).length;
  await expect.poll(countToReview).toBe(2);

  const secondPage = await openDevice();
  await launchApp(secondPage, student);
  await openNotebook(secondPage);

  const items = await fetchWrongItems(student.api);
  for (const devicePage of [page, secondPage]) {
    await expect(devicePage.getByRole('heading', { name: 'Politics · 2' })).toBeVisible();
    await expect(devicePage.getByText('1 mastered so far')).toBeVisible();
    for (const { question } of items.filter((item) => !item.mastered)) {
      await expect(devicePage.getByText(question.stem.slice(0, 30))).toBeVisible();
    }
  }
});

test('the next account sees nothing of the last, and sends none of its answers', async ({
  page,
  student,
  createUser,
}) => {
  const nextStudent = await createUser({ name: 'Mei' });
  await completeOnboarding(nextStudent.api);
  await addMistakes(student.api, 2);
  await launchApp(page, student);
  await openDownloadedBank(page);
  await page.route('**/attempts', (route) => route.abort());
  await practiseQuestions(page, 1);

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');
  await submitSignInForm(await openSignInPage(page), nextStudent);
  await page.unroute('**/attempts');
  await openNotebook(page);

  await expect(page.getByText('No wrong answers yet')).toBeVisible();
  expect(await fetchAttemptCount(nextStudent.api)).toBe(0);
  expect(await listStorageKeys(page)).not.toContainEqual(expect.stringContaining(student.user.id));
});
