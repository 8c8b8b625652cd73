import AxeBuilder from '@axe-core/playwright';
import { catalogue } from '../catalogue/index.js';
import { test, visitContent, waitForPaint } from '../catalogue/visit.js';
import { expect } from '../support/fixtures.js';

const failingImpacts = ['serious', 'critical'];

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
  test(`${screen.name} has no serious axe violation`, async ({ session }) => {
    const { page } = session;
    if (screen.viewport) await page.setViewportSize(screen.viewport);
    await visitContent(screen, session, async (viewName) => {
      const allRules = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
      const colourRules = new AxeBuilder({ page }).withRules(['color-contrast']);

      expect.soft(await listViolations(page, 'light', allRules), `${viewName}, light`).toEqual([]);
      expect.soft(await listViolations(page, 'dark', colourRules), `${viewName}, dark`).toEqual([]);
    });
  });
}
