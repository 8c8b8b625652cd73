import { addSessions } from '@ashore/dev/stack/courses.mjs';
import { uploadDemoReplay } from '@ashore/dev/stack/live.mjs';
import { subDays } from 'date-fns';
import { test as baseTest, expect } from '../support/fixtures.js';
import { launchApp } from '../support/launchApp.js';
import { publishPaidCourse } from '../support/purchases.js';
import { expectVideoToPlay, getVideoSeconds } from '../support/video.js';

const test = baseTest.extend({
  /** A session with a 60-second replay, in a course that `student` owns. */
  replay: async ({ student, createUser }, provide) => {
    const admin = await createUser({ role: 'admin' });
    const course = await publishPaidCourse(admin);
    const series = { titles: ['Opening class'], firstStart: subDays(new Date(), 1) };
    const [session] = await addSessions(admin.api, course.id, series);
    await uploadDemoReplay(admin.api, session.id);
    await admin.api.post(`/staff/courses/${course.id}/roster`, { email: student.email });
    const revoke = () => admin.api.delete(`/staff/courses/${course.id}/roster/${student.user.id}`);
    await provide({ session, revoke });
  },
});

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function openOwnedCourse(page, session) {
  await page.getByRole('tab', { name: 'Courses' }).click();
  await page.getByRole('button', { name: session.courseTitle }).click();
  await page.getByRole('button', { name: session.title }).waitFor();
}

async function openReplay(page, session) {
  await openOwnedCourse(page, session);
  await page.getByRole('button', { name: session.title }).click();
}

async function seekToMiddle(page) {
  await expectVideoToPlay(page);
  await page.getByRole('slider').click();
  await expect.poll(() => getVideoSeconds(page)).toBeGreaterThan(29);
}

async function expectToResumeFrom(page, seconds) {
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  expect(await getVideoSeconds(page)).toBeGreaterThanOrEqual(seconds);
  await expect(page.getByText(/^Resumed from/)).toBeVisible();
}

test('a replay resumes on a second device', async ({ page, student, replay, openDevice }) => {
  await launchApp(page, student);
  await openReplay(page, replay.session);
  await seekToMiddle(page);
  const positionResponse = page.waitForResponse('**/position');
  await getButton(page, 'Pause').click();
  await positionResponse;

  const secondDevice = await openDevice();
  await launchApp(secondDevice, student);
  await openReplay(secondDevice, replay.session);

  await expectToResumeFrom(secondDevice, 29);
});

test('a replay resumes after the app is killed in playback', async ({ page, student, replay }) => {
  await launchApp(page, student);
  await openReplay(page, replay.session);
  await seekToMiddle(page);
  await expect.poll(() => getVideoSeconds(page)).toBeGreaterThan(37);

  await page.reload();
  await openReplay(page, replay.session);

  await expectToResumeFrom(page, 29);
});

test('an expired link is requested again once', async ({ page, student, replay }) => {
  let linkCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/playback-link')) linkCount += 1;
  });
  // A link lasts hours, so the first one gets the answer that an expired link would.
  await page.route('**/media/**', (route) =>
    linkCount === 1 ? route.fulfill({ status: 403 }) : route.continue(),
  );
  await launchApp(page, student);

  await openReplay(page, replay.session);

  await expect.poll(() => linkCount).toBe(2);
  await expectVideoToPlay(page);
  expect(linkCount).toBe(2);
});

test('a course revoked while it is cached shows Buy', async ({ page, student, replay }) => {
  await launchApp(page, student);
  await openOwnedCourse(page, replay.session);
  await replay.revoke();

  await page.getByRole('button', { name: replay.session.title }).click();

  await expect(page.getByText('Get the course to watch this class')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeVisible();
});

test('a replay plays at twice the speed', async ({ page, student, replay }) => {
  await launchApp(page, student);
  await openReplay(page, replay.session);

  await page.getByRole('radio', { name: '2×', exact: true }).click();

  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 2);
});

test('a saved replay plays offline after a restart', async ({ page, student, replay }) => {
  await launchApp(page, student);
  await openReplay(page, replay.session);
  await getButton(page, 'Save').click();
  await getButton(page, 'Saved').waitFor();

  await page.reload();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Downloads/ }).click();
  await page.getByRole('button', { name: /^Opening class/ }).click();

  await expectVideoToPlay(page);
});
