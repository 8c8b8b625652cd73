import { randomUUID } from 'node:crypto';
import { addSessions } from '@ashore/dev/stack/courses.mjs';
import { uploadDemoReplay } from '@ashore/dev/stack/live.mjs';
import { completeOnboarding } from '@ashore/dev/stack/profile.mjs';
import { subDays } from 'date-fns';
import { openCourse } from '../support/courses.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { launchApp } from '../support/launchApp.js';
import { buyCourse, publishPaidCourse } from '../support/purchases.js';
import { expectVideoToPlay } from '../support/video.js';

const verifyUrl = '**/entitlements/verify';

const test = baseTest.extend({
  /** A paid course with one replay, open on `page` as `student`. */
  course: async ({ page, student, createUser }, provide) => {
    const admin = await createUser({ role: 'admin' });
    const course = await publishPaidCourse(admin);
    const firstStart = subDays(new Date(), 1);
    const series = { titles: ['Opening class'], firstStart };
    const [session] = await addSessions(admin.api, course.id, series);
    await uploadDemoReplay(admin.api, session.id);
    await launchApp(page, student);
    await openCourse(page, course);
    await provide(course);
  },
});

const getOwnedBadge = (page) => page.getByText('Owned', { exact: true }).filter({ visible: true });
const getBuyButton = (page) => page.getByRole('button', { name: 'Buy', exact: true });

async function fetchIsOwned(account, course) {
  return (await account.api.get(`/courses/${course.id}`)).data.course.isOwned;
}

async function restorePurchases(page) {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
}

test('an unowned session shows Buy and no video, then Owned and the video after a purchase @acceptance', async ({
  page,
  student,
  course,
}) => {
  await page.getByRole('button', { name: /Opening class/ }).click();
  await expect(page.getByText('Get the course to watch this class')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await buyCourse(page);

  await expect(page.getByText('The course is yours.')).toBeVisible();
  await expect(getBuyButton(page)).toHaveCount(0);
  await expectVideoToPlay(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getOwnedBadge(page)).toBeVisible();
  expect(await fetchIsOwned(student, course)).toBe(true);
});

test('Restore purchases brings back a course after a reinstall @acceptance', async ({
  page,
  student,
  course,
  openDevice,
}) => {
  // The receipt never reaches the server, so only the store knows of the purchase.
  await page.route(verifyUrl, (route) => route.abort());
  const finishResponse = page.waitForResponse('**/finish');
  await buyCourse(page, { storeAccount: 'tester' });
  await finishResponse;
  await page.close();
  const newInstall = await openDevice();
  await launchApp(newInstall, student);
  expect(await fetchIsOwned(student, course)).toBe(false);

  await restorePurchases(newInstall);

  await expect(newInstall.getByText('1 course restored')).toBeVisible();
  await newInstall.getByRole('button', { name: 'Done' }).click();
  await openCourse(newInstall, course);
  await expect(getOwnedBadge(newInstall)).toBeVisible();
});

test('a cancelled purchase changes nothing', async ({ page, student, course }) => {
  const storeAccount = randomUUID();

  await buyCourse(page, { choice: 'Cancel purchase', storeAccount });

  await expect(getBuyButton(page)).toBeEnabled();
  expect(await (await page.request.get(`/sandbox-store/${storeAccount}`)).json()).toEqual([]);
  expect(await fetchIsOwned(student, course)).toBe(false);
});

test('a pending purchase shows Pending until the store confirms it', async ({ page, course }) => {
  const storeAccount = randomUUID();
  await buyCourse(page, { choice: 'Leave pending', storeAccount });
  await expect(page.getByText('Pending', { exact: true }).filter({ visible: true })).toBeVisible();

  await page.request.put(`/sandbox-store/${storeAccount}/${course.productId}`, {
    data: { status: 'confirmed' },
  });

  await expect(getOwnedBadge(page)).toBeVisible();
});

test('a pending purchase is confirmed in the sheet after a restart', async ({ page, course }) => {
  await buyCourse(page, { choice: 'Leave pending' });
  await expect(page.getByRole('button', { name: 'Check payment' })).toBeEnabled();
  await page.reload();
  await openCourse(page, course);

  await page.getByRole('button', { name: 'Check payment' }).click();
  await page.getByRole('button', { name: 'Confirm purchase' }).click();

  await expect(getOwnedBadge(page)).toBeVisible();
});

test('a purchase whose connection was lost is granted on the next launch', async ({
  page,
  student,
  course,
}) => {
  await page.route(verifyUrl, (route) => route.abort());
  await buyCourse(page);
  await expect(page.getByText('Payment received.')).toBeVisible();
  await page.goto('about:blank');
  await page.unroute(verifyUrl);

  await page.goto('/');

  await expect(page.getByText('The course is yours.')).toBeVisible();
  expect(await fetchIsOwned(student, course)).toBe(true);
});

test('a purchase of another account is refused with an explanation', async ({
  page,
  course,
  createUser,
  openDevice,
}) => {
  const storeAccount = randomUUID();
  await buyCourse(page, { storeAccount });
  await expect(getOwnedBadge(page)).toBeVisible();
  const otherStudent = await createUser();
  await completeOnboarding(otherStudent.api);
  const otherPage = await openDevice();
  await launchApp(otherPage, otherStudent);
  await openCourse(otherPage, course);

  await buyCourse(otherPage, { storeAccount });

  await expect(otherPage.getByText('belongs to another Ashore account')).toBeVisible();
  expect(await fetchIsOwned(otherStudent, course)).toBe(false);
});
