import { randomUUID } from 'node:crypto';
import { addSessions, publishCourse } from '@ashore/dev/stack/courses.mjs';
import playwrightConfig from '../playwright.config.js';

/** Launch options that give Chromium a generated camera, microphone and screen, already allowed. */
export const fakeCaptureOptions = {
  ...playwrightConfig.use.launchOptions,
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};

/** Publishes a free course of `teacher` with one class that starts now, and returns the class. */
export async function scheduleClass({ admin, teacher, title = 'Limits and continuity' }) {
  const fields = {
    title: `Calculus clinic ${randomUUID().slice(0, 8)}`,
    teacherIds: [teacher.user.id],
  };
  const course = await publishCourse(admin.api, fields);
  const series = { titles: [title], firstStart: new Date() };
  const [session] = await addSessions(teacher.api, course.id, series);
  return session;
}

async function pressAndConfirm(studio, name) {
  await studio.getByRole('button', { name }).click();
  await studio.getByRole('dialog').getByRole('button', { name }).click();
}

export async function startClass(studio) {
  await pressAndConfirm(studio, /^(Start class|开始上课)$/);
  await studio.getByRole('timer').waitFor();
}

export function endClass(studio) {
  return pressAndConfirm(studio, /^(End class|下课)$/);
}
