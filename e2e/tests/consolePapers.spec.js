import { addSessions, publishCourse } from '@ashore/dev/stack/courses.mjs';
import { buildSection, publishPaper } from '@ashore/dev/stack/papers.mjs';
import { addDays } from 'date-fns';
import { test as baseTest } from '../support/consoleQuestions.js';
import { expect } from '../support/fixtures.js';
import { pressButton, subject } from '../support/practice.js';

const test = baseTest.extend({
  admin: async ({ createUser }, provide) => provide(await createUser({ role: 'admin' })),

  /** A published paper of one question: `{paperId, question}`. */
  paper: async ({ admin, createQuestion, tag }, provide) => {
    const question = await createQuestion({ stem: `Shared ${tag}` });
    const sections = [buildSection('Choices', 5, [{ id: question.id, type: 'single' }])];
    const content = { title: tag, subject, durationMin: 30, fullMarks: 5, sections };
    const paperId = await publishPaper(admin.api, content);
    await provide({ paperId, question });
    await admin.api.delete(`/staff/mock-papers/${paperId}`);
  },

  classSession: async ({ admin, tag }, provide) => {
    const course = await publishCourse(admin.api, { title: `Course ${tag}`, subject });
    const series = { titles: ['Opening class'], firstStart: new Date() };
    await provide((await addSessions(admin.api, course.id, series))[0]);
  },
});

test('a paper names the homework whose key it reveals', async ({
  admin,
  paper,
  classSession,
  openConsole,
}) => {
  await admin.api.post('/staff/homework', {
    sessionId: classSession.id,
    title: 'Week one',
    dueAt: addDays(new Date(), 7),
    questionIds: [paper.question.id],
  });

  const page = await openConsole(admin, `papers/${paper.paperId}`);

  await expect(page.getByRole('alert')).toContainText('Question 1 is in “Week one”');
});

test('setting homework warns of a question in a published paper', async ({
  admin,
  paper,
  classSession,
  openConsole,
}) => {
  const page = await openConsole(admin, `courses/${classSession.courseId}?tab=homework`);
  await pressButton(page, 'Set homework');
  await pressButton(page, 'From the bank');
  const { stem } = paper.question.content;
  await page.getByRole('searchbox').fill(stem);

  await page.getByRole('checkbox', { name: stem }).check();
  await pressButton(page, 'Add 1 question');

  await expect(page.getByText('1 question is in a published mock paper')).toBeVisible();
});

test('a question links back to the paper that opened it', async ({ admin, paper, openConsole }) => {
  const page = await openConsole(admin, `papers/${paper.paperId}`);
  await page.getByRole('link', { name: paper.question.content.stem }).click();
  await page.getByRole('heading', { name: 'Edit question' }).waitFor();

  await page.getByRole('main').getByRole('link', { name: 'Mock papers' }).click();

  await expect(page).toHaveURL(`/console/papers/${paper.paperId}`);
});
