import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { rootDirectory } from '@ashore/dev/stack/paths.mjs';
import { expect } from '@playwright/test';
import { waitForPaint } from './visit.js';

/**
 * Returns the pattern of an accessible name. `name` is a RegExp, or a `namespace:key` of the text
 * of `project`, which then matches at the start of a name with any interpolated values.
 */
export function getNamePattern(name, language, project = 'app') {
  if (name instanceof RegExp) return name;
  const [namespace, key] = name.split(':');
  const path = join(rootDirectory, project, 'src/locales', language, `${namespace}.json`);
  const text = key.split('.').reduce((node, part) => node[part], JSON.parse(readFileSync(path)));
  return new RegExp(`^${text.replace(/[.?()+]/g, '\\$&').replace(/{{.+?}}/g, '.+')}`);
}

/** Finds the first match in the open sheet or dialog, or else on the screen. */
async function findControl({ page, language }, role, name) {
  const modal = page.locator('[aria-modal=true]');
  const scope = (await modal.count()) > 0 ? modal.last() : page;
  return scope.getByRole(role, { name: getNamePattern(name, language) }).first();
}

export function press(name, role = 'button') {
  return async (session) => {
    await (await findControl(session, role, name)).click();
    await waitForPaint(session.page);
  };
}

export const choose = (name) => press(name, 'radio');
export const openTab = (tabName) => press(`common:tabs.${tabName}`, 'tab');
export const goBack = press('common:back');

export function fillField(text) {
  return async (session) => (await findControl(session, 'textbox', /./)).fill(text);
}

export function waitForText(name, state = 'visible') {
  return ({ page, language }) =>
    page
      .getByText(getNamePattern(name, language))
      .filter({ visible: true })
      .first()
      .waitFor({ state });
}

export async function closeSheet({ page }) {
  await page.keyboard.press('Escape');
  await expect(page.locator('[aria-modal=true]')).toHaveCount(0);
}

export function scrollBy(distance) {
  return async ({ page }) => {
    const { width, height } = page.viewportSize();
    await page.mouse.move(width / 2, height * 0.7);
    await page.mouse.wheel(0, distance);
    await waitForPaint(page);
  };
}

export const scrollToEnd = scrollBy(10_000);

/** Presses a row of a virtualised list, which renders the row only once it is near the viewport. */
export function scrollAndPress(name) {
  return async (session) => {
    const row = await findControl(session, 'button', name);
    await expect(async () => {
      if (!(await row.isVisible())) await scrollBy(400)(session);
      expect(await row.isVisible()).toBe(true);
    }).toPass({ timeout: 30_000, intervals: [100] });
    await row.click();
  };
}

export function stubResponse(path, json) {
  return ({ page }) =>
    page.route(
      ({ pathname }) => pathname === path,
      (route) => route.fulfill({ json }),
    );
}
