import { catalogue } from '../catalogue/index.js';
import { listStateVisits, test, waitForPaint } from '../catalogue/visit.js';
import { getScreenshotPath } from './output.js';

const language = process.env.DEMO_LANGUAGE;
const schemes = process.env.SCREENSHOT_SCHEMES.split(',');
const phoneHeights = { 320: 568, 390: 844 };
const phoneViewports = process.env.SCREENSHOT_WIDTHS.split(',').map((width) => ({
  width: Number(width),
  height: phoneHeights[width] ?? phoneHeights[390],
}));

/** Switches the viewport and the colour scheme in place, which is cheaper than a visit each. */
async function captureVariants(page, viewName, viewports) {
  const originalViewport = page.viewportSize();
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const scheme of schemes) {
      await page.emulateMedia({ colorScheme: scheme });
      await waitForPaint(page);
      const path = getScreenshotPath(viewName, { language, scheme, width: viewport.width });
      await page.screenshot({ path, animations: 'disabled' });
    }
  }
  await page.setViewportSize(originalViewport);
}

for (const screen of catalogue) {
  for (const { title, visit } of listStateVisits(screen)) {
    test(`${screen.name} ${title}`, async ({ session }) => {
      const viewports = screen.viewport ? [screen.viewport] : phoneViewports;
      await visit(session, (viewName) => captureVariants(session.page, viewName, viewports));
    });
  }
}
