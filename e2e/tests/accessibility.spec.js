import { readFileSync } from 'node:fs';
import { catalogue } from '../catalogue/index.js';
import { test, visitContent, waitForPaint } from '../catalogue/visit.js';
import { expect } from '../support/fixtures.js';

const axeSource = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const allRules = {};
const colourRules = { runOnly: ['color-contrast'] };
const failingImpacts = ['serious', 'critical'];
const smallestPhone = { width: 320, height: 568 };
const minTouchTargetSize = 44;
const controlSelector = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab']
  .map((role) => `[role=${role}]`)
  .join();

/** Runs in the page: returns the names of the `controls` that are narrower or lower than `minSize`. */
function listSmallControls(controls, minSize) {
  return controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Runs in the page: ends CSS transitions, whose intermediate colours axe would measure. */
function finishTransitions() {
  const listTransitions = () =>
    document.getAnimations().filter((animation) => animation instanceof CSSTransition);
  // A finished transition of an inherited colour can start another in a descendant.
  while (listTransitions().length > 0) {
    listTransitions().forEach((transition) => transition.finish());
  }
}

/** Runs in the page. Only the violations are returned, because the whole report is slow to copy. */
async function runAxe(rules) {
  const { violations } = await window.axe.run({ ...rules, resultTypes: ['violations'] });
  return violations;
}

async function injectAxeIfMissing(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
}

async function listViolations(page, colorScheme, rules) {
  await page.emulateMedia({ colorScheme });
  await injectAxeIfMissing(page);
  await waitForPaint(page);
  await page.evaluate(finishTransitions);
  const violations = await page.evaluate(runAxe, rules);
  return violations
    .filter(({ impact }) => failingImpacts.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}

for (const screen of catalogue) {
  test(`${screen.name} has no serious axe violation and no small touch target`, async ({
    session,
  }) => {
    const { page } = session;
    await page.setViewportSize(screen.viewport ?? smallestPhone);
    await visitContent(screen, session, async (viewName) => {
      expect.soft(await listViolations(page, 'light', allRules), `${viewName}, light`).toEqual([]);
      expect.soft(await listViolations(page, 'dark', colourRules), `${viewName}, dark`).toEqual([]);
      if (screen.viewport) return;
      const controls = page.locator(controlSelector).filter({ visible: true });
      const smallControls = await controls.evaluateAll(listSmallControls, minTouchTargetSize);
      expect.soft(smallControls, `${viewName}, touch targets`).toEqual([]);
    });
  });
}
