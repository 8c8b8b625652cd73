import { getDemoVideoPath, waitForBroadcast } from '@ashore/dev/stack/live.mjs';
import { test as baseTest, expect } from '../support/fixtures.js';
import { launchApp } from '../support/launchApp.js';
import { endClass, fakeCaptureOptions, scheduleClass, startClass } from '../support/live.js';
import { expectVideoToPlay } from '../support/video.js';

const test = baseTest.extend({
  /** A scheduled class whose teacher has its studio open. */
  lesson: async ({ createUser, openConsole }, provide) => {
    const admin = await createUser({ role: 'admin' });
    const teacher = await createUser({ role: 'teacher', name: 'Ms Zhou' });
    const session = await scheduleClass({ admin, teacher });
    const studio = await openConsole(teacher, `live/${session.id}`);
    const waitForRecordedSeconds = (seconds) =>
      waitForBroadcast(teacher.api, session.id, (status) => status.recordedSeconds >= seconds);
    await provide({ teacher, session, studio, waitForRecordedSeconds });
  },
});

test.use({ launchOptions: fakeCaptureOptions });

async function getReplaySeconds(studio) {
  const video = studio.getByRole('region', { name: 'Replay', exact: true }).locator('video');
  await expect.poll(() => video.evaluate((element) => element.duration)).toBeGreaterThan(0);
  return video.evaluate((element) => element.duration);
}

test('a student watches the teacher’s camera live, then the replay', async ({
  lesson,
  student,
  page,
}) => {
  const { session, studio, waitForRecordedSeconds } = lesson;
  await student.api.post(`/courses/${session.courseId}/join`);
  await launchApp(page, student);
  await page.getByRole('tab', { name: 'Courses' }).click();
  await page.getByRole('button', { name: session.courseTitle }).click();
  await page.getByRole('button', { name: session.title }).click();
  await expect(page.getByText('Waiting for the teacher')).toBeVisible();

  await startClass(studio);
  await expectVideoToPlay(page);

  await waitForRecordedSeconds(8);
  await endClass(studio);
  await page.getByRole('button', { name: 'Watch replay' }).click();
  await expectVideoToPlay(page);
});

test('a dropped connection loses none of the class', async ({ lesson }) => {
  const { studio, waitForRecordedSeconds } = lesson;
  await startClass(studio);
  await waitForRecordedSeconds(2);

  await studio.context().setOffline(true);
  await expect(studio.getByText(/Keep this tab open\. [5-9] s of video/)).toBeVisible();
  await studio.context().setOffline(false);
  await endClass(studio);

  expect(await getReplaySeconds(studio)).toBeGreaterThanOrEqual(2 + 5);
});

test('a reloaded studio resumes the class, and the replay has both parts', async ({ lesson }) => {
  const { studio, waitForRecordedSeconds } = lesson;
  await startClass(studio);
  await waitForRecordedSeconds(2);

  studio.once('dialog', (dialog) => dialog.accept());
  await studio.reload();
  await studio.getByRole('button', { name: 'Resume' }).click();
  await waitForRecordedSeconds(8);
  await endClass(studio);

  expect(await getReplaySeconds(studio)).toBeGreaterThan(7);
});

test('a second studio takes over and the first says so', async ({ lesson, openConsole }) => {
  const { teacher, session, studio, waitForRecordedSeconds } = lesson;
  await startClass(studio);
  await waitForRecordedSeconds(1);

  const secondStudio = await openConsole(teacher, `live/${session.id}`);
  await secondStudio.getByRole('button', { name: 'Resume' }).click();

  await expect(studio.getByText('Another tab or teacher has taken over')).toBeVisible();
  await endClass(secondStudio);
});

test('an uploaded recording becomes the replay', async ({ lesson: { studio } }) => {
  await studio.locator('input[type=file]').setInputFiles(getDemoVideoPath());

  expect(await getReplaySeconds(studio)).toBeCloseTo(60, 0);
});

test('a file that is not a video is refused with the reason', async ({ lesson: { studio } }) => {
  const file = { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('lecture notes') };

  await studio.locator('input[type=file]').setInputFiles(file);

  await expect(studio.getByText('This file isn’t a playable video.')).toBeVisible();
});
