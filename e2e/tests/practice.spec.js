import { expect } from '../support/fixtures.js';
import { pressButton, submitOption, test } from '../support/practice.js';

async function listWrongItems(api) {
  return (await api.get('/wrong-items')).data.items;
}

test('a wrong answer enters the notebook, and two correct redos master it @acceptance', async ({
  page,
  practise,
}) => {
  const { api } = await practise(2001, [
    {
      type: 'single',
      stem: 'Evaluate $\\lim_{x\\to0}\\frac{\\sin x}{x}$.',
      options: ['$0$', '$1$'],
      answer: 'B',
      explanation: 'Near zero the sine equals its argument.',
    },
  ]);
  expect(await listWrongItems(api)).toEqual([]);

  await submitOption(page, 'A');
  await expect(page.getByText('Not quite. The answer is B')).toBeVisible();
  await expect(page.getByText('Near zero the sine equals its argument.')).toBeVisible();
  await pressButton(page, 'Finish');
  await pressButton(page, 'Open notebook');
  await expect(page.getByText('1 to review')).toBeVisible();

  for (const status of ['One more correct redo to master it', 'Mastered']) {
    await pressButton(page, 'Review');
    await submitOption(page, 'B');
    await expect(page.getByTestId('question-scroll').getByText(status)).toBeVisible();
    await pressButton(page, 'Finish');
    await pressButton(page, 'Open notebook');
  }

  await expect(page.getByText('Nothing left to review')).toBeVisible();
  await expect.poll(() => listWrongItems(api)).toMatchObject([{ timesWrong: 1, mastered: true }]);
});

test('a practice resumes after a reload with its typed text', async ({ page, practise }) => {
  await practise(2002, [
    { type: 'single', stem: 'Is 7 prime?', options: ['Yes', 'No'], answer: 'A' },
    { type: 'written', stem: 'Define a prime.', answer: 'It has exactly two divisors.' },
  ]);
  await submitOption(page, 'A');
  await pressButton(page, 'Next');
  await page.getByLabel('Your answer').fill('A number with two');
  await pressButton(page, 'Close');

  await page.reload();
  await pressButton(page, /^Continue practice.*1 of 2 answered/);

  await expect(page.getByLabel('Your answer')).toHaveValue('A number with two');
});
