import { addDays, format } from 'date-fns';
import { expect, test } from '../support/fixtures.js';
import { signIn } from '../support/signIn.js';
import { listStorageKeys } from '../support/storage.js';

async function submitOnboarding(page, daysToExam) {
  await page.getByRole('radio', { name: 'Top' }).click();
  await page.getByRole('button', { name: /^Specialised subject/ }).click();
  await page.getByRole('radio', { name: 'Computer Science 408' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByRole('heading', { name: 'Where are you now?' })).toBeVisible();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: /^Exam date/ }).click();
  const examDate = format(addDays(new Date(), daysToExam), 'yyyy-MM-dd');
  await page.getByLabel('Exam date', { exact: true }).fill(examDate);
  await page.getByRole('button', { name: 'Generate my plan' }).click();
}

async function fetchFirstTask(api) {
  const { data: plan } = await api.get('/plans/current');
  return plan.weeks[0].tasks[0];
}

test('an exam 200 days away gives phases of 90, 70 and 40 days @acceptance', async ({
  page,
  createUser,
}) => {
  await signIn(page, await createUser());

  await submitOnboarding(page, 200);

  await expect(page.getByRole('heading', { name: 'Plan', exact: true })).toBeVisible();
  await expect(page.getByText(/^(Foundation|Strengthening|Sprint|\d+ days)$/)).toHaveText([
    'Foundation',
    '90 days',
    'Strengthening',
    '70 days',
    'Sprint',
    '40 days',
  ]);
});

test('a past exam date shows an error and makes no plan @acceptance', async ({
  page,
  createUser,
}) => {
  const account = await createUser();
  await signIn(page, account);

  await submitOnboarding(page, -1);

  await expect(page.getByText('The exam date must be after today.')).toBeVisible();
  await expect(account.api.get('/plans/current')).rejects.toThrow(/plan_not_found|404/);
});

test('an offline tick survives a reload and is sent on reconnect', async ({ page, student }) => {
  const firstTask = page.getByRole('checkbox').first();
  await signIn(page, student);
  await expect(firstTask).not.toBeChecked();
  // A fetched plan is shown first and stored a moment later.
  await expect
    .poll(() => listStorageKeys(page))
    .toContainEqual(expect.stringContaining('["plan"]'));

  // The page's own files must still load, as a phone's bundle does, so only API calls fail.
  await page.route('**/*', (route) =>
    route.request().headers().authorization ? route.abort() : route.continue(),
  );
  await firstTask.click();
  await expect(firstTask).toBeChecked();
  await page.reload();

  await expect(firstTask).toBeChecked();
  expect((await fetchFirstTask(student.api)).done).toBe(false);

  await page.unrouteAll();
  await expect.poll(async () => (await fetchFirstTask(student.api)).done).toBe(true);
});
