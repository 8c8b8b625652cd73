import { desktop } from '../../support/console.js';
import { getNamePattern, stubResponse } from '../steps.js';

export const { viewport } = desktop;

/** Opens `/console/<path>`. `path` is a string, or a function that resolves it from the session. */
export function openPage(path) {
  return async (session) => {
    const resolvedPath = typeof path === 'string' ? path : await path(session);
    await session.page.goto(`/console/${resolvedPath}`);
    await session.page.getByRole('heading').first().waitFor();
  };
}

/** Stores the token of a demo account, so that the next page opens signed in. */
export function signInAs(loginKey) {
  return async ({ page, getDemoAccount }) => {
    const { token } = await getDemoAccount(loginKey);
    await page.goto('/console/icon.svg');
    await page.evaluate((value) => localStorage.setItem('ashore.console.token', value), token);
  };
}

/** Returns the id of the first item at `listPath` that `isMatch` accepts, as the demo admin. */
export async function findId({ getDemoAccount }, listPath, isMatch = () => true) {
  const { api } = await getDemoAccount('admin');
  return (await api.get(listPath)).data.items.find(isMatch).id;
}

/** Clicks the first match in the top dialog, or else on the page. `name` is as in getNamePattern. */
export function click(role, name) {
  return async ({ page, language }) => {
    const dialogs = page.getByRole('dialog');
    const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
    await scope
      .getByRole(role, { name: getNamePattern(name, language, 'console') })
      .first()
      .click();
  };
}

/** Closes a dialog that has no unsaved input. */
export async function closeDialog({ page }) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/**
 * Returns the catalogue entry of the page at `path`, as `loginKey` sees it. `apiPath` is the request
 * of its loading and error states. With `isList`, an empty response to it gives the empty state.
 */
export function describePage({ name, loginKey, path, apiPath, isList, ...screen }) {
  const open = [signInAs(loginKey), openPage(path)];
  return {
    name: `console-${name}`,
    viewport,
    open,
    dataPath: apiPath && new RegExp(`^${apiPath}$`),
    empty: isList && [stubResponse(apiPath, { items: [], totalCount: 0 }), ...open],
    ...screen,
  };
}
