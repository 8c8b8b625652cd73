import { randomUUID } from 'node:crypto';
import { buildResponse } from '@ashore/dev/stack/papers.mjs';
import { listQuestions } from '@ashore/dev/stack/questions.mjs';

import { expect, test } from '../support/fixtures.js';
import { launchApp } from '../support/launchApp.js';
import { pressButton } from '../support/practice.js';

/** Answers five questions of one Maths chapter, the first of them correctly. Returns the chapter. */
async function failChapter(api) {
  const questions = (await listQuestions(api, 'maths')).filter(({ type }) => type !== 'written');
  const listInChapter = ({ chapter }) => questions.filter((other) => other.chapter === chapter);
  const chapterQuestions = questions.map(listInChapter).find((list) => list.length >= 5);
  const attempts = chapterQuestions.slice(0, 5).map((question, index) => ({
    id: randomUUID(),
    questionId: question.id,
    questionVersion: question.version,
    context: 'practice',
    isRedo: false,
    response: buildResponse(question, index === 0),
    at: new Date(Date.now() - (5 - index) * 1000).toISOString(),
  }));
  await api.post('/attempts', { attempts });
  return chapterQuestions[0].chapter;
}

test('a weak chapter shows in Insights and enters the plan on consent', async ({
  page,
  student,
}) => {
  const chapterId = await failChapter(student.api);
  const fetchPlan = async () => (await student.api.get('/plans/current')).data;
  await launchApp(page, student);

  await page.getByRole('tab', { name: 'Question Bank' }).click();
  await pressButton(page, 'Insights');
  await expect(page.getByRole('button', { name: /28% mastery, Maths.*5 answers/ })).toBeVisible();
  await expect(page.getByRole('img', { name: / 20%$/ })).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'Full plan');
  await expect(page.getByText(/^You have 1 weak chapter/)).toBeVisible();
  expect((await fetchPlan()).weakChapterIds).toEqual([]);
  await pressButton(page, 'Update plan');
  await expect(page.getByText('Update your plan?')).toBeHidden();

  const { phases, weeks } = await fetchPlan();
  const firstStrengtheningTask = weeks
    .flatMap((week) => week.tasks)
    .find(({ date, subject }) => date === phases[1].startDate && subject === 'maths');
  expect(firstStrengtheningTask).toMatchObject({ kind: 'drill', refId: chapterId });
});

test('Sprint names a mock paper for a subject that has one', async ({ student }) => {
  const { weeks } = (await student.api.get('/plans/current')).data;

  expect(weeks.flatMap((week) => week.tasks)).toContainEqual(
    expect.objectContaining({ kind: 'paper', subject: 'maths' }),
  );
});
