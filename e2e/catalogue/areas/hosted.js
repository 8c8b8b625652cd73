import { randomUUID } from 'node:crypto';
import { getServerUrl, startServer } from '@ashore/dev/stack/server.mjs';
import { createTemporaryDeployment } from '@ashore/dev/stack/temporaryServer.mjs';
import { readMailLink } from '../../support/mail.js';
import { test } from '../visit.js';

const flowQuery = new URLSearchParams({
  redirectUri: 'ashore://auth',
  codeChallenge: 'c'.repeat(43),
  state: 's'.repeat(32),
});
const password = 'browser-test-2';
const createEmail = () => `${randomUUID().slice(0, 8)}@ashore.test`;

function openPage(path) {
  return ({ page }) => page.goto(`${path}?${flowQuery}`);
}

async function submitForm(page, fields) {
  for (const [name, value] of Object.entries(fields)) {
    await page.locator(`input[name=${name}]`).fill(value);
  }
  await Promise.all([page.waitForEvent('load'), page.locator('[type=submit]').first().click()]);
}

async function requestReset(session) {
  const { email, api } = await session.createUser();
  await api.patch('/me', { language: session.language });
  session.email = email;
  await submitForm(session.page, { email });
}

async function inviteTeacher(session) {
  const { api } = await session.getDemoAccount('admin');
  session.email = createEmail();
  const invitation = { email: session.email, role: 'teacher', language: session.language };
  await api.post('/staff/invitations', invitation);
}

async function openMailLink({ page, stack, email }) {
  await page.goto(await readMailLink(stack.inboxUrl, email));
}

async function requestResetWithoutMail({ page, cleanups }) {
  const { settings, remove } = await createTemporaryDeployment();
  const server = await startServer(settings, test.info().outputPath('server.log'));
  cleanups.push(() => server.stop(), remove);
  await page.goto(`${getServerUrl(settings)}/auth/forgot-password?${flowQuery}`);
}

export const hostedScreens = [
  {
    name: 'hosted',
    open: [openPage('/auth/sign-in')],
    views: {
      'wrong-password': [({ page }) => submitForm(page, { email: createEmail(), password })],
      register: [openPage('/auth/register')],
      'invalid-fields': [({ page }) => submitForm(page, { email: 'lin', password: 'short' })],
      'confirm-email': [
        ({ page }) => submitForm(page, { displayName: 'Lin', email: createEmail(), password }),
      ],
      'forgot-password': [openPage('/auth/forgot-password')],
      'reset-sent': [requestReset],
      'reset-password': [openMailLink],
      'reset-done': [({ page }) => submitForm(page, { password })],
      'expired-link': [openMailLink],
      invitation: [inviteTeacher, openMailLink],
      'invitation-accepted': [({ page }) => submitForm(page, { displayName: 'Wang', password })],
      'mail-disabled': [requestResetWithoutMail],
      terms: [openPage('/terms')],
      privacy: [openPage('/privacy')],
    },
  },
];
