import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { addSessions, publishCourse, uploadMaterial } from '@ashore/dev/stack/courses.mjs';
import { addDays } from 'date-fns';
import { openCourse } from '../support/courses.js';
import { expect, test } from '../support/fixtures.js';
import { launchApp } from '../support/launchApp.js';

const handoutContent = '%PDF-1.7 handout';

/** Publishes a course with a class tomorrow and a handout. */
async function createCourse(admin, fields) {
  const course = await publishCourse(admin.api, { title: `Course ${randomUUID()}`, ...fields });
  const firstStart = addDays(new Date(), 1);
  await addSessions(admin.api, course.id, { titles: ['Opening class'], firstStart });
  await uploadMaterial(admin.api, course.id, { fileName: 'Notes.pdf', content: handoutContent });
  return course;
}

test('joining a free course puts its class on Home and in the plan', async ({
  page,
  student,
  createUser,
}) => {
  const course = await createCourse(await createUser({ role: 'admin' }));
  await launchApp(page, student);
  await expect(page.getByRole('heading', { name: 'No courses yet' })).toBeVisible();

  await openCourse(page, course);
  await page.getByRole('button', { name: 'Join for free' }).click();
  await expect(page.getByText('You’ve joined.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: 'Open, Opening class' })).toBeVisible();
  const { weeks } = (await student.api.get('/plans/current')).data;
  expect(weeks.flatMap((week) => week.tasks).filter(({ kind }) => kind === 'session')).toHaveLength(
    1,
  );
});

test('a saved handout opens offline after a restart', async ({ page, student, createUser }) => {
  const admin = await createUser({ role: 'admin' });
  const course = await createCourse(admin, { productId: randomUUID(), priceLabel: '¥99' });
  await admin.api.post(`/staff/courses/${course.id}/roster`, { email: student.email });
  await launchApp(page, student);
  await page.getByRole('tab', { name: 'Courses' }).click();
  await page.getByRole('button', { name: course.title }).click();
  await page.getByRole('radio', { name: 'Materials' }).click();
  await page.getByRole('button', { name: 'Save Notes for offline' }).click();
  await expect(page.getByText('Saved offline')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Courses' }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: course.title }).click();
  await page.getByRole('radio', { name: 'Materials' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Notes, .*Saved offline/ }).click();

  expect(await text(await (await download).createReadStream())).toBe(handoutContent);
});
