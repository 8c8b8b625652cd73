import { signIn } from '@ashore/dev/stack/accounts.mjs';
import { getLogin } from '@ashore/dev/seed/logins.mjs';
import { test as baseTest, expect } from '../support/fixtures.js';

const language = process.env.DEMO_LANGUAGE ?? 'en';
const locales = { en: 'en-GB', zh: 'zh-CN' };
const paintDelayMs = 150;
const demoAccounts = new Map();

/**
 * What the steps of one visit share.
 *
 * @typedef {object} Session
 * @property {import('@playwright/test').Page} page
 * @property {'en' | 'zh'} language
 * @property {object} stack
 * @property {Function} createUser
 * @property {(loginKey: string) => Promise<object>} getDemoAccount Signs in once per worker.
 * @property {(() => Promise<void>)[]} cleanups Run when the visit ends.
 */
export const test = baseTest.extend({
  locale: locales[language],
  contextOptions: { reducedMotion: 'reduce' },

  session: async ({ page, stack, createUser }, provide) => {
    function getDemoAccount(loginKey) {
      if (!demoAccounts.has(loginKey)) {
        demoAccounts.set(loginKey, signIn(stack.settings, getLogin(loginKey, language)));
      }
      return demoAccounts.get(loginKey);
    }
    const cleanups = [];
    await provide({ page, language, stack, createUser, getDemoAccount, cleanups });
    for (const cleanUp of cleanups) await cleanUp();
  },
});

export function waitForPaint(page) {
  return page.evaluate(async (delayMs) => {
    await document.fonts.ready;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await new Promise(requestAnimationFrame);
  }, paintDelayMs);
}

function getLoadingIndicators(page) {
  return page.locator('[aria-busy=true], .ant-skeleton').filter({ visible: true });
}

async function runSteps(steps, session) {
  for (const runStep of steps) await runStep(session);
}

async function waitUntilLoaded(page) {
  await waitForPaint(page);
  await expect(getLoadingIndicators(page)).toHaveCount(0);
}

async function showView(steps, session) {
  await runSteps(steps, session);
  await waitUntilLoaded(session.page);
}

/** Opens `screen`, then each of its views, and awaits `onView(viewName)` on every one. */
export async function visitContent(screen, session, onView) {
  await showView(screen.open, session);
  await onView(screen.name);
  for (const [viewName, steps] of Object.entries(screen.views ?? {})) {
    await showView(steps, session);
    await onView(`${screen.name}--${viewName}`);
  }
}

async function visitEmpty(screen, session, onView) {
  await showView(screen.empty, session);
  await onView(`${screen.name}--empty`);
}

/** Runs in the page, so that a held request stays pending however long the capture takes. */
function disableRequestTimeouts() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

/** Holds the screen's requests for the loading state, then fails them for the error state. */
async function visitLoadingAndError(screen, session, onView) {
  await session.page.addInitScript(disableRequestTimeouts);
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await session.page.route(
    ({ pathname }) => screen.dataPath.test(pathname),
    async (route) => {
      await failure;
      await route.fulfill({ status: 500, json: { code: 'internal', message: 'internal error' } });
    },
  );
  await runSteps(screen.open, session);
  await getLoadingIndicators(session.page).first().waitFor();
  await onView(`${screen.name}--loading`);
  failRequests();
  await waitUntilLoaded(session.page);
  await onView(`${screen.name}--error`);
}

async function visitOffline(screen, session, onView) {
  await showView(screen.open, session);
  await session.page.context().setOffline(true);
  await waitUntilLoaded(session.page);
  await onView(`${screen.name}--offline`);
}

/** Returns a `{title, visit(session, onView)}` for each state that needs a fresh page. */
export function listStateVisits(screen) {
  return [
    { title: 'content', visitState: visitContent, isPresent: true },
    { title: 'empty', visitState: visitEmpty, isPresent: screen.empty },
    { title: 'loading and error', visitState: visitLoadingAndError, isPresent: screen.dataPath },
    { title: 'offline', visitState: visitOffline, isPresent: screen.hasOfflineState },
  ]
    .filter(({ isPresent }) => isPresent)
    .map(({ title, visitState }) => ({
      title,
      visit: (session, onView) => visitState(screen, session, onView),
    }));
}
