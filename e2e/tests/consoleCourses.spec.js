import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { addSessions, publishCourse } from '@ashore/dev/stack/courses.mjs';
import { addDays, format } from 'date-fns';
import { chooseOption, chooseRowAction } from '../support/console.js';
import { test as baseTest, expect } from '../support/fixtures.js';

const coverFile = fileURLToPath(new URL('../../app/assets/icon.png', import.meta.url));

const test = baseTest.extend({
  admin: async ({ createUser }, provide) => provide(await createUser({ role: 'admin' })),
  teacher: async ({ createUser }, provide) =>
    provide(await createUser({ role: 'teacher', name: `Teacher ${randomUUID().slice(0, 8)}` })),
  /** A published course that `teacher` teaches. */
  course: async ({ admin, teacher }, provide) => {
    const fields = { title: `Course ${randomUUID()}`, teacherIds: [teacher.user.id] };
    await provide(await publishCourse(admin.api, fields));
  },
});

const fetchDetail = async (account, courseId) =>
  (await account.api.get(`/courses/${courseId}`)).data;

function pressInDialog(page, name) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

async function fillPicker(page, name, text) {
  const picker = page.getByRole('textbox', { name });
  await picker.click();
  await picker.fill(text);
  // A picker takes its value when the focus leaves it.
  await page.getByRole('spinbutton', { name: 'Length' }).click();
}

test('an admin creates and publishes a paid course', async ({
  admin,
  teacher,
  student,
  openConsole,
}) => {
  const productId = `course.${randomUUID()}`;
  const page = await openConsole(admin, 'courses');
  await page.getByRole('button', { name: 'New course' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Probability sprint');
  await chooseOption(page.getByRole('combobox', { name: 'Subject' }), 'Politics');
  await page.getByRole('combobox', { name: 'Teachers' }).fill(teacher.email);
  await page.getByText(teacher.email).last().click();
  await page.getByRole('textbox', { name: 'Price label' }).fill('¥99');
  await page.getByRole('textbox', { name: 'Product ID' }).fill(` ${productId} `);
  await page.locator('input[type=file]').setInputFiles(coverFile);
  await page.getByRole('button', { name: 'Remove' }).waitFor();
  await pressInDialog(page, 'Save');

  await page.getByRole('button', { name: 'Publish' }).click();
  await pressInDialog(page, 'Publish');

  await expect(page.getByText('Published', { exact: true })).toBeVisible();
  const { course } = await fetchDetail(student, page.url().split('/').at(-1));
  expect(course).toMatchObject({
    productId,
    priceLabel: '¥99',
    coverUrl: expect.stringMatching(/^\/figures\//),
    teachers: [{ id: teacher.user.id }],
  });
});

test('a price without a product id is refused beside its field', async ({
  admin,
  course,
  openConsole,
}) => {
  const page = await openConsole(admin, `courses/${course.id}`);
  await page.getByRole('button', { name: 'Edit course' }).click();
  const priceField = page.getByRole('textbox', { name: 'Price label' });
  await priceField.fill('¥99');

  await pressInDialog(page, 'Save');

  await expect(priceField).toHaveAccessibleDescription(/both the product ID and the price label/);
});

test('a teacher sees only their own courses', async ({ admin, teacher, course, openConsole }) => {
  const otherCourse = await publishCourse(admin.api, { title: `Course ${randomUUID()}` });

  const page = await openConsole(teacher, 'courses');

  await expect(page.getByRole('table').getByRole('link')).toHaveText([course.title]);
  await expect(page.getByRole('button', { name: 'New course' })).toHaveCount(0);
  await page.goto(`/console/courses/${otherCourse.id}`);
  await expect(page.getByRole('heading', { name: 'There’s no such page' })).toBeVisible();
});

test('a teacher adds a weekly series in one step', async ({ teacher, course, openConsole }) => {
  const firstDate = addDays(new Date(), 3);
  const page = await openConsole(teacher, `courses/${course.id}`);
  await page.getByRole('button', { name: 'Add sessions' }).click();
  await page.getByRole('textbox', { name: 'Titles' }).fill('Limits\n\n Derivatives \nIntegrals\n');
  await fillPicker(page, 'First date', format(firstDate, 'yyyy-MM-dd'));
  await fillPicker(page, 'Time', '19:30');

  await pressInDialog(page, 'Add');

  await expect(page.getByRole('heading', { name: '3 sessions' })).toBeVisible();
  await expect(page.getByRole('row', { name: /Integrals/ })).toContainText(
    `${format(addDays(firstDate, 14), 'd MMM')}, 19:30`,
  );
});

test.describe('a scheduled session', () => {
  test.beforeEach(({ teacher, course }) =>
    addSessions(teacher.api, course.id, { titles: ['Limits'], firstStart: addDays(new Date(), 3) }),
  );

  test('is rescheduled', async ({ teacher, course, openConsole }) => {
    const newDate = addDays(new Date(), 5);
    const page = await openConsole(teacher, `courses/${course.id}`);
    await chooseRowAction(page, 'Limits', 'Edit or reschedule');
    await fillPicker(page, 'Starts', `${format(newDate, 'yyyy-MM-dd')} 20:15`);

    await pressInDialog(page, 'Save');

    await expect(page.getByRole('row', { name: /Limits/ })).toContainText(
      `${format(newDate, 'd MMM')}, 20:15`,
    );
  });

  test('is cancelled', async ({ teacher, course, openConsole }) => {
    const page = await openConsole(teacher, `courses/${course.id}`);

    await chooseRowAction(page, 'Limits', 'Cancel session');
    await pressInDialog(page, 'Cancel session');

    await expect(page.getByRole('row', { name: /Limits/ })).toContainText('Cancelled');
  });

  test('gets a material', async ({ teacher, course, openConsole }) => {
    const page = await openConsole(teacher, `courses/${course.id}?tab=materials`);
    await chooseOption(page.getByRole('combobox', { name: 'Attached to' }), 'Limits');

    const file = { name: '极限讲义.pdf', mimeType: 'application/pdf' };
    await page
      .locator('input[type=file]')
      .setInputFiles({ ...file, buffer: Buffer.from('%PDF-1.7') });

    await expect(page.getByRole('row', { name: /极限讲义/ })).toContainText('Limits');
  });
});

test('an admin grants a course and revokes it', async ({ admin, course, student, openConsole }) => {
  const page = await openConsole(admin, `courses/${course.id}?tab=roster`);
  await page.getByRole('button', { name: 'Grant access' }).click();
  await page.getByRole('textbox', { name: 'Student’s email' }).fill(student.email);
  await pressInDialog(page, 'Grant');
  await expect(page.getByRole('row', { name: student.email })).toContainText('Granted');

  await chooseRowAction(page, 'Lin', 'Revoke access');
  await pressInDialog(page, 'Revoke access');

  await expect(page.getByRole('heading', { name: 'No students yet' })).toBeVisible();
  expect((await fetchDetail(student, course.id)).course.isOwned).toBe(false);
});
