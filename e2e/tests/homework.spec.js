import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { addSessions, publishCourse } from '@ashore/dev/stack/courses.mjs';
import { setHomework } from '@ashore/dev/stack/homework.mjs';
import { subDays } from 'date-fns';
import { test as baseTest, expect } from '../support/fixtures.js';
import { launchApp } from '../support/launchApp.js';
import { getOption, pressButton } from '../support/practice.js';

const photoPath = fileURLToPath(
  new URL('../../dev/content/figures/derivative-plot.png', import.meta.url),
);
const choiceContent = {
  type: 'single',
  stem: 'What is 1 + 1?',
  options: ['1', '2'],
  answer: ['B'],
};

const test = baseTest.extend({
  /** A course with one past session, its teacher, and `student` as an owner. */
  classroom: async ({ createUser, student }, provide) => {
    const [admin, teacher] = await Promise.all([
      createUser({ role: 'admin' }),
      createUser({ role: 'teacher', name: 'Ms Zhou' }),
    ]);
    const course = await publishCourse(admin.api, {
      title: `Course ${randomUUID()}`,
      teacherIds: [teacher.user.id],
    });
    const [session] = await addSessions(teacher.api, course.id, {
      titles: ['Opening class'],
      firstStart: subDays(new Date(), 3),
    });
    await student.api.post(`/courses/${course.id}/join`);
    await provide({ course, session, teacher });
  },
});

async function startHomework(page, student) {
  await launchApp(page, student);
  await pressButton(page, 'Homework due, 1');
  await pressButton(page, /Week one/);
  await pressButton(page, 'Start');
}

async function submitHomework(page) {
  await pressButton(page, 'Submit');
  await pressButton(page, 'Submit now');
}

test('homework due yesterday shows Late once submitted @acceptance', async ({
  page,
  student,
  classroom: { teacher, session },
}) => {
  const dueAt = subDays(new Date(), 1);
  await setHomework(teacher.api, session, { title: 'Week one', dueAt, contents: [choiceContent] });
  await startHomework(page, student);
  await getOption(page, 'B').click();

  await submitHomework(page);

  await expect(page.getByText('Late', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Scored 1 of 1')).toBeVisible();
});

test('a teacher imports, sets and marks homework, and the student sees the mark', async ({
  page,
  student,
  openConsole,
  classroom: { teacher, course },
}) => {
  const staffPage = await openConsole(teacher, `courses/${course.id}?tab=questions`);

  await test.step('import a course question and set it', async () => {
    await pressButton(staffPage, 'Import');
    await staffPage.locator('input[type=file]').setInputFiles({
      name: 'week-one.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(
        'type,stem,answer,explanation\nwritten,Prove the claim.,By induction.,Start at one.',
      ),
    });
    await pressButton(staffPage, /^Publish/);
    await pressButton(staffPage, /^View/);
    await staffPage.getByRole('tab', { name: 'Homework' }).click();
    await pressButton(staffPage, 'Set homework');
    await staffPage.getByLabel('Title').fill('Week one');
    await pressButton(staffPage, 'From this course');
    await pressButton(staffPage, 'Add');
    await pressButton(staffPage, 'Done');
    await pressButton(staffPage, 'Set for the class');
    await expect(staffPage.getByRole('link', { name: 'Week one' })).toBeVisible();
  });

  await test.step('submit typed text and a photo', async () => {
    await startHomework(page, student);
    await page.getByRole('textbox', { name: 'Your answer' }).fill('See my photo.');
    const chooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose photo');
    await (await chooser).setFiles(photoPath);
    await expect(page.getByRole('button', { name: 'Photo 1', exact: true })).toBeVisible();
    await submitHomework(page);
    await expect(page.getByText('1 to be marked')).toBeVisible();
  });

  await test.step('mark it and export the scores', async () => {
    await staffPage.getByRole('link', { name: 'Week one' }).click();
    await pressButton(staffPage, 'Mark, Lin');
    await expect(staffPage.getByText('See my photo.')).toBeVisible();
    await expect(staffPage.getByAltText('Photo 1')).not.toHaveJSProperty('naturalWidth', 0);
    await staffPage.getByLabel('Marks').fill('8.5');
    await staffPage.getByLabel('Comment for the student').fill('State the base case.');
    await pressButton(staffPage, 'Save mark');
    await expect(staffPage.getByText('Mark saved')).toBeVisible();
    await pressButton(staffPage, 'Back to the class');
    const download = staffPage.waitForEvent('download');
    await pressButton(staffPage, 'Export scores');
    expect((await download).suggestedFilename()).toBe('Week one scores.xlsx');
  });

  await page.reload();
  await pressButton(page, 'Homework due, 0');
  await page.getByRole('radio', { name: 'Handed in' }).click();
  await pressButton(page, /Week one/);
  await expect(page.getByLabel('Scored 8.5 of 10')).toBeVisible();
  await expect(page.getByText('State the base case.')).toBeVisible();
});
