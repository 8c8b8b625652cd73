import AxeBuilder from '@axe-core/playwright';
import { catalogue } from '../catalogue/index.js';
import { test, visitContent, waitForPaint } from '../catalogue/visit.js';
import { expect } from '../support/fixtures.js';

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

async function listViolations(page, colorScheme, axe) {
  await page.emulateMedia({ colorScheme });
  await waitForPaint(page);
  // Legacy mode analyses in the page, without opening a second one for each run.
  const { violations } = await axe.setLegacyMode().analyze();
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
      const allRules = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
      const colourRules = new AxeBuilder({ page }).withRules(['color-contrast']);

      expect.soft(await listViolations(page, 'light', allRules), `${viewName}, light`).toEqual([]);
      expect.soft(await listViolations(page, 'dark', colourRules), `${viewName}, dark`).toEqual([]);
      if (screen.viewport) return;
      const controls = page.locator(controlSelector).filter({ visible: true });
      const smallControls = await controls.evaluateAll(listSmallControls, minTouchTargetSize);
      expect.soft(smallControls, `${viewName}, touch targets`).toEqual([]);
    });
  });
}
