import { catalogue } from '../catalogue/index.js';
import { listStateVisits, test, waitForPaint } from '../catalogue/visit.js';
import { getScreenshotPath } from './output.js';

const language = process.env.DEMO_LANGUAGE;
const schemes = process.env.SCREENSHOT_SCHEMES.split(',');
const fontScale = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);
const phoneHeights = { 320: 568, 390: 844 };
// Steps run at the smallest size, so that a view scrolled to its end is at its end in every size.
const phoneViewports = process.env.SCREENSHOT_WIDTHS.split(',')
  .map(Number)
  .sort((a, b) => a - b)
  .map((width) => ({ width, height: phoneHeights[width] ?? phoneHeights[390] }));

function listViewports(screen) {
  if (screen.viewport) return [screen.viewport];
  if (!screen.isLandscape) return phoneViewports;
  return phoneViewports.map(({ width, height }) => ({ width: height, height: width }));
}

/** Switches the viewport and the colour scheme in place, which is cheaper than a visit each. */
async function captureVariants(page, viewName, viewports) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const scheme of schemes) {
      await page.emulateMedia({ colorScheme: scheme });
      await waitForPaint(page);
      const path = getScreenshotPath(viewName, {
        language,
        scheme,
        width: viewport.width,
        fontScale,
      });
      await page.screenshot({ path, animations: 'disabled' });
    }
  }
  await page.setViewportSize(viewports[0]);
}

for (const screen of catalogue) {
  for (const { title, visit } of listStateVisits(screen)) {
    test(`${screen.name} ${title}`, async ({ session }) => {
      const viewports = listViewports(screen);
      await session.page.setViewportSize(viewports[0]);
      await visit(session, (viewName) => captureVariants(session.page, viewName, viewports));
    });
  }
}
