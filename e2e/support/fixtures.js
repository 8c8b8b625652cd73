import { randomUUID } from 'node:crypto';
import { createAccount } from '@ashore/dev/stack/accounts.mjs';
import { completeOnboarding } from '@ashore/dev/stack/profile.mjs';
import { test as baseTest } from '@playwright/test';
import { createConsoleStorage, desktop } from './console.js';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  /** `{appUrl, inboxUrl, settings}` of the server that all tests share. */
  stack: [JSON.parse(process.env.E2E_STACK ?? '{}'), { option: true }],

  baseURL: ({ stack }, provide) => provide(stack.appUrl),

  /** Creates a user of this test's own and returns `{email, password, user, token, api}`. */
  createUser: ({ stack }, provide) =>
    provide(({ role = 'student', name = 'Lin' } = {}) => {
      const email = `${randomUUID()}@ashore.test`;
      return createAccount(stack.settings, { email, password: 'browser-test-1', name, role });
    }),

  /** A student who has a profile and a plan. */
  student: async ({ createUser }, provide) => {
    const account = await createUser();
    await completeOnboarding(account.api);
    await provide(account);
  },

  /** Opens a page with its own storage, as on a second phone. Takes browser context options. */
  openDevice: async ({ browser }, provide) => {
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Opens `/console/<path>` at desktop size, with the token of `account`, and returns the page. */
  openConsole: ({ stack, openDevice }, provide) =>
    provide(async (account, path = '', contextOptions) => {
      const storageState = createConsoleStorage(stack.appUrl, account);
      const page = await openDevice({ ...desktop, storageState, ...contextOptions });
      await page.goto(`/console/${path}`);
      await page.getByRole('heading').first().waitFor();
      return page;
    }),
});
