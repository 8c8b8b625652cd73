import { randomUUID } from 'node:crypto';
import { chooseOption, chooseRowAction, desktop, signInToConsole } from '../support/console.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { readMailLink } from '../support/mail.js';

const test = baseTest.extend({
  admin: async ({ createUser }, provide) => provide(await createUser({ role: 'admin' })),
});
test.use(desktop);

async function submitInvitation(page, email) {
  await page.getByRole('button', { name: 'Invite staff' }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('radio', { name: /^Editor/ }).check();
  await page.getByRole('button', { name: 'Send invitation' }).click();
}

test('an invited editor creates an account and signs in', async ({
  admin,
  openConsole,
  page,
  stack,
}) => {
  const login = { email: `${randomUUID()}@ashore.test`, password: 'invited-editor-1' };
  await submitInvitation(await openConsole(admin, 'users'), login.email);

  await page.goto(await readMailLink(stack.inboxUrl, login.email));
  await page.getByLabel('Name').fill('Wang Lei');
  await page.getByLabel('Password').fill(login.password);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('link', { name: 'Open the console' }).click();
  await signInToConsole(page, login);

  await expect(page.getByRole('link', { name: 'Syllabus' })).toBeVisible();
});

test('an address that has an account is refused beside its field', async ({
  admin,
  openConsole,
}) => {
  const page = await openConsole(admin, 'users');

  await submitInvitation(page, admin.email);

  await expect(page.getByLabel('Email', { exact: true })).toHaveAccessibleDescription(
    /already has an account/,
  );
});

test('a withdrawn invitation leaves the list', async ({ admin, openConsole }) => {
  const email = `${randomUUID()}@ashore.test`;
  await admin.api.post('/staff/invitations', { email, role: 'teacher', language: 'zh' });
  const page = await openConsole(admin, 'users?tab=invitations');

  await chooseRowAction(page, email, 'Withdraw');
  await page.getByRole('button', { name: 'Withdraw' }).click();

  await expect(page.getByText('Invitation withdrawn')).toBeVisible();
  await expect(page.getByRole('row', { name: email })).toHaveCount(0);
});

test('filters survive a reload', async ({ admin, createUser, openConsole }) => {
  const name = `周老师 ${randomUUID()}`;
  await createUser({ role: 'teacher', name });
  await createUser({ role: 'student', name });
  const page = await openConsole(admin, 'users');
  await page.getByRole('searchbox').fill(name);
  await page.waitForURL(/search=/);
  await chooseOption(page.getByRole('combobox', { name: 'Role' }), 'Teacher');
  await page.waitForURL(/role=teacher/);

  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue(name);
  await expect(page.getByText('1–1 of 1')).toBeVisible();
});

test('a suspension ends the token and is audited', async ({ admin, createUser, openConsole }) => {
  const student = await createUser({ name: 'Qin' });
  const page = await openConsole(admin, `users?search=${student.email}`);

  await chooseRowAction(page, 'Qin', 'Suspend');
  await page.getByRole('button', { name: 'Suspend' }).click();
  await expect(page.getByRole('cell', { name: 'Suspended' })).toBeVisible();
  await chooseRowAction(page, 'Qin', 'View history');

  await expect(page.getByRole('row', { name: /Suspended an account Qin/ })).toBeVisible();
  await expect(student.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a role is changed with the keyboard alone', async ({ admin, createUser, openConsole }) => {
  const teacher = await createUser({ role: 'teacher', name: 'Zhou' });
  const page = await openConsole(admin, `users?search=${teacher.email}`);
  const menuButton = page.getByRole('button', { name: 'Actions for Zhou' });

  await menuButton.press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Change role' })).toBeFocused();
  await page.keyboard.press('Enter');
  await page.getByRole('radio', { name: /^Teacher/ }).press('ArrowDown');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('cell', { name: 'Editor' })).toBeVisible();
  await expect(menuButton).toBeFocused();
});

for (const reducedMotion of ['reduce', 'no-preference']) {
  test(`a row’s menu opens on screen with motion set to ${reducedMotion}`, async ({
    admin,
    createUser,
    openConsole,
  }) => {
    const { email } = await createUser();
    const path = `users?search=${encodeURIComponent(email)}`;
    const page = await openConsole(admin, path, { reducedMotion });

    await page
      .getByRole('row', { name: email })
      .getByRole('button', { name: /^Actions for/ })
      .click();

    await expect(page.getByRole('menuitem').first()).toBeInViewport();
  });
}
