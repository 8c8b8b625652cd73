import { expect, test } from '../support/fixtures.js';
import { signIn } from '../support/signIn.js';

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const getSignInButton = (page) => page.getByRole('button', { name: 'Sign in or create account' });

async function openMe(page, account) {
  await signIn(page, account);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
}

test('a new name shows on a second device', async ({ page, student, openDevice }) => {
  await openMe(page, student);
  await pressButton(page, /^Name/);
  await page.getByRole('textbox', { name: 'Name' }).fill('林晓');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: '林晓', exact: true })).toBeVisible();

  const secondPage = await openDevice();
  await openMe(secondPage, student);

  await expect(secondPage.getByRole('heading', { name: '林晓', exact: true })).toBeVisible();
});

test('the account after a sign-out starts with its own onboarding', async ({
  page,
  student,
  createUser,
}) => {
  await openMe(page, student);
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await expect(getSignInButton(page)).toBeVisible();

  await signIn(page, await createUser({ name: 'Chen' }));

  await expect(page.getByRole('heading', { name: 'Step 1 of 3' })).toBeVisible();
});

test('deleting the account signs out a second device', async ({ page, student, openDevice }) => {
  const secondPage = await openDevice();
  await openMe(secondPage, student);
  // An app that is still syncing would report the deletion before the test relaunches it.
  await secondPage.goto('about:blank');
  await openMe(page, student);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await secondPage.goto('/');

  await expect(secondPage.getByText('This account has been deleted.')).toBeVisible();
  await expect(getSignInButton(secondPage)).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page, student }) => {
  await openMe(page, student);
  await pressButton(page, /^Appearance/);
  const heading = page.getByRole('heading', { name: 'Appearance' });

  await heading.hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();

  await expect(heading).toBeHidden();
});
