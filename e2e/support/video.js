import { expect } from '@playwright/test';

export function getVideoSeconds(page) {
  return page.locator('video').evaluate((video) => video.currentTime);
}

/** Resolves once the page's video is playing and its position has advanced. */
export async function expectVideoToPlay(page) {
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  const startSeconds = await getVideoSeconds(page);
  await expect.poll(() => getVideoSeconds(page)).toBeGreaterThan(startSeconds + 0.5);
}
