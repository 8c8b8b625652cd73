import { randomUUID } from 'node:crypto';
import { publishCourse } from '@ashore/dev/stack/courses.mjs';

/** Publishes a course with a product id of its own. */
export function publishPaidCourse(admin, fields) {
  const id = randomUUID();
  const defaults = { title: `Course ${id}`, productId: `course.${id}`, priceLabel: '¥199' };
  return publishCourse(admin.api, { ...defaults, ...fields });
}

/**
 * Presses Buy, then the sandbox sheet's button called `choice`. Tests share the store, so each
 * purchase uses a new store account unless it names one.
 */
export async function buyCourse(
  page,
  { choice = 'Confirm purchase', storeAccount = randomUUID() } = {},
) {
  await page.getByRole('button', { name: 'Buy', exact: true }).click();
  await page.getByRole('textbox', { name: 'Store account' }).fill(storeAccount);
  await page.getByRole('button', { name: choice }).click();
}
