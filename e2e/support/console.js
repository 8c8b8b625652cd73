import { submitSignInForm } from './signIn.js';

/**
 * Browser context options for the console. Motion is off, because a click on a dialog or menu that
 * is about to animate can start and end on different elements.
 */
export const desktop = {
  viewport: { width: 1440, height: 900 },
  hasTouch: false,
  reducedMotion: 'reduce',
};

/** Returns the `storageState` of a browser whose console at `origin` is signed in as an account. */
export function createConsoleStorage(origin, { token }) {
  const localStorage = [{ name: 'ashore.console.token', value: token }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Opens `/console/<path>` and signs in through the hosted page, in either language. */
export async function signInToConsole(page, account, path = '') {
  await page.goto(`/console/${path}`);
  await page.getByRole('button', { name: /Sign in with|账号登录/ }).click();
  await submitSignInForm(page, account);
  await page.waitForURL(({ pathname }) => /^\/console\/(?!callback)/.test(pathname));
}

/** Picks the option called `optionName` from an Ant Design select. */
export async function chooseOption(combobox, optionName) {
  await combobox.click();
  const dropdown = combobox.page().locator('.ant-select-dropdown:visible').last();
  await dropdown.getByTitle(optionName, { exact: true }).click();
}

/** Opens the menu of the table row called `rowName` and picks `actionName`. */
export async function chooseRowAction(page, rowName, actionName) {
  await page.getByRole('button', { name: `Actions for ${rowName}`, exact: true }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}
