import { desktop, signInToConsole } from '../support/console.js';
import { expect, test } from '../support/fixtures.js';
import { submitSignInForm } from '../support/signIn.js';

test.use(desktop);

test('signing in returns to the page that was asked for', async ({ page, createUser }) => {
  await signInToConsole(page, await createUser({ role: 'editor' }), 'syllabus/maths?show=gaps');

  await expect(page.getByRole('heading', { name: 'Mathematics' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Needs work' })).toBeChecked();
});

test('signing in never returns to an address outside the console', async ({
  page,
  stack,
  createUser,
}) => {
  const { host } = new URL(stack.appUrl);

  await signInToConsole(page, await createUser({ role: 'editor' }), `/${host}/terms`);

  await expect(page.getByRole('heading', { name: 'There’s no such page' })).toBeVisible();
});

test('a callback that this tab did not start is refused', async ({ page }) => {
  await page.goto('/console/callback?code=code&state=state');

  await expect(page.getByRole('alert')).toHaveText(/That sign-in didn’t start here/);
});

test('the hosted page offers staff no student registration', async ({ page }) => {
  await page.goto('/console/');

  await page.getByRole('button', { name: 'Sign in with your staff account' }).click();

  await expect(page.getByText('Use your staff account')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Create an account' })).toHaveCount(0);
});

test('a first page whose code fails to load offers a reload', async ({
  createUser,
  openConsole,
}) => {
  const page = await openConsole(await createUser({ role: 'editor' }));
  await page.route(/ReportsScreen/, (route) => route.abort());

  await page.goto('/console/reports');

  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
});

test('a student is told that the console is for staff', async ({ page, createUser }) => {
  await signInToConsole(page, await createUser());

  await expect(page.getByRole('heading', { name: 'This console is for staff' })).toBeVisible();
});

test('a teacher can neither see nor open an admin page', async ({ createUser, openConsole }) => {
  const page = await openConsole(await createUser({ role: 'teacher' }), 'users');

  await expect(page.getByText('This page isn’t open to your role')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Users' })).toHaveCount(0);
});

test('signing out revokes the token', async ({ createUser, openConsole }) => {
  const page = await openConsole(await createUser({ role: 'editor' }));
  const revocation = page.waitForResponse((response) => response.request().method() === 'DELETE');

  await page.getByRole('button', { name: 'Sign out' }).click();

  expect((await revocation).status()).toBe(204);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('the language choice survives a reload', async ({ createUser, openConsole }) => {
  const page = await openConsole(await createUser({ role: 'teacher' }));
  await page.getByRole('radiogroup', { name: 'Language' }).getByText('中文').click();

  await page.reload();

  await expect(page.getByRole('heading', { name: '概览' })).toBeVisible();
});

test('a form keeps its input across an ended session', async ({ createUser, openConsole }) => {
  const admin = await createUser({ role: 'admin' });
  const page = await openConsole(admin, 'users');
  const email = `colleague-${admin.email}`;
  await page.getByRole('button', { name: 'Invite staff' }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  const otherAdmin = await createUser({ role: 'admin' });
  await otherAdmin.api.put(`/staff/users/${admin.user.id}/suspension`);
  await otherAdmin.api.delete(`/staff/users/${admin.user.id}/suspension`);
  await page.getByRole('button', { name: 'Send invitation' }).click();

  const newTab = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Sign in again' }).click();
  await (await newTab).getByRole('button', { name: /Sign in with/ }).click();
  await submitSignInForm(await newTab, admin);
  await page.bringToFront();
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
});

test('a page that failed to load recovers on retry', async ({ createUser, openConsole }) => {
  const page = await openConsole(await createUser({ role: 'admin' }));
  await page.route('**/staff/users*', (route) => route.abort());
  await page.getByRole('link', { name: 'Users' }).click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Ashore');
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('columnheader', { name: 'Joined' })).toBeVisible();
});

test('the overview shows the attempts that the API counts', async ({ createUser, openConsole }) => {
  const page = await openConsole(await createUser({ role: 'teacher' }));
  const response = page.waitForResponse('**/staff/activity?dayCount=90');

  await page.getByText('90 days', { exact: true }).click();

  const { attemptCount } = (await (await response).json()).current;
  expect(attemptCount).toBeGreaterThan(0);
  await expect(page.getByRole('group', { name: 'Attempts' })).toContainText(
    attemptCount.toLocaleString('en'),
  );
  await expect(page.getByRole('application', { name: 'Attempts per day' })).toBeVisible();
});
