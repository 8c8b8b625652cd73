import { expect } from '@playwright/test';

/** Opens a course from the Courses tab. */
export async function openCourse(page, course) {
  const card = page.getByRole('button', { name: course.title });
  await page.getByRole('tab', { name: 'Courses' }).click();
  // The list is virtualised, and other tests add courses to it.
  await expect(async () => {
    await page.mouse.move(100, 300);
    await page.mouse.wheel(0, 400);
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100] });
  await card.click();
}
