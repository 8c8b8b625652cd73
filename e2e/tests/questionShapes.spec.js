import { listQuestions } from '@ashore/dev/stack/questions.mjs';

import { expect } from '../support/fixtures.js';
import { getOption, pressButton, submitOption, test } from '../support/practice.js';

const filler = 'This sentence makes the passage longer than its pane. '.repeat(30);

test.use({ viewport: { width: 320, height: 640 } });

function getVerdict(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

async function listResults(api) {
  const params = { subject: 'economics-396' };
  return (await api.get('/question-results', { params })).data.items;
}

test('a multiple choice of eight options needs an exact match', async ({ page, practise }) => {
  await practise(2003, [
    { type: 'multi', stem: 'Which are cubes?', options: [...'12345678'], answer: 'AH' },
  ]);
  await getOption(page, 'H', 'checkbox').click();
  await pressButton(page, 'Submit');

  await expect(getVerdict(page, 'Not quite. The answer is AH')).toBeInViewport();
  await expect(getOption(page, 'A', 'checkbox')).toContainText('Missed');
});

test('a passage keeps its position between questions that share options', async ({
  page,
  practise,
}) => {
  const shared = { type: 'single', passage: filler, options: [...'tuvwxyz'] };
  await practise(2004, [
    { ...shared, stem: 'Heading one', answer: 'G' },
    { ...shared, stem: 'Heading two', answer: 'A' },
  ]);
  const passage = page.getByTestId('passage-scroll');
  await passage.evaluate((element) => (element.scrollTop = 200));

  await submitOption(page, 'G');
  await pressButton(page, 'Next');

  await expect(page.getByText('Heading two')).toBeVisible();
  await expect(passage).toHaveJSProperty('scrollTop', 200);
});

test('a cloze passage brings the current blank into view', async ({ page, practise }) => {
  const shared = { type: 'single', passage: `It __1__ here. ${filler} It __2__ here.` };
  await practise(2005, [
    { ...shared, stem: 'Blank 1', options: ['starts', 'ends'], answer: 'A' },
    { ...shared, stem: 'Blank 2', options: ['starts', 'ends'], answer: 'B' },
  ]);
  await pressButton(page, 'Skip this question');

  await expect(page.getByTestId('active-cloze-blank')).toHaveText('2');
  await expect(page.getByTestId('active-cloze-blank')).toBeInViewport();
});

test('several maths blanks take symbols and full-width digits', async ({ page, practise }) => {
  const { api } = await practise(2006, [
    { type: 'fill', stem: '$a=$____, $b=$____', answer: '$\\frac{1}{2}$;$2\\sqrt{3}$' },
  ]);
  await page.getByLabel('Blank 1').pressSequentially('１ ／ ２');
  await page.getByLabel('Blank 2').pressSequentially('2');
  await pressButton(page, 'Square root');
  await page.keyboard.type('3');
  await expect(page.getByLabel('Blank 2')).toHaveValue('2√3');
  await pressButton(page, 'Submit');

  await expect(getVerdict(page, 'Correct')).toBeVisible();
  await expect.poll(() => listResults(api)).toMatchObject([{ correct: true }]);
});

test('a formula fill-in in another form is self-marked', async ({ page, practise }) => {
  const { api } = await practise(2007, [
    { type: 'fill', stem: 'Expand $(x+1)^2$: ____', answer: '$x^2+2x+1$' },
  ]);
  await page.getByLabel('Your answer').fill('1+2x+x^2');
  await pressButton(page, 'Submit');
  await pressButton(page, 'I was right');

  await expect.poll(() => listResults(api)).toMatchObject([{ correct: true }]);
});

test('a written question is marked against its model answer', async ({ page, practise }) => {
  const { api } = await practise(2008, [
    { type: 'written', stem: 'Define inflation.', answer: 'A general rise in prices.', points: 10 },
  ]);
  await pressButton(page, 'Model answer');
  await expect(page.getByText('A general rise in prices.')).toBeVisible();
  await page.getByRole('radio', { name: 'Half' }).click();
  await pressButton(page, 'More marks');
  await pressButton(page, 'Save my mark');

  await expect(getVerdict(page, 'You gave yourself 6 of 10')).toBeVisible();
  await expect.poll(() => listResults(api)).toMatchObject([{ correct: true }]);
});

test('a wide formula, code and a table scroll by themselves', async ({ page, practise }) => {
  const stem = [
    `It costs $20 or $30. $${'a+b+'.repeat(12)}c$`,
    '```c',
    `int *p = ${'first + second + '.repeat(5)}1;`,
    '```',
    '| Process | Arrival | Burst | Priority | Deadline |',
    '|---|---|---|---|---|',
    '| P1 | 0 | $2^3$ | 1 | 9 |',
  ].join('\n');
  await practise(2009, [{ type: 'single', stem, options: ['Yes', 'No'], answer: 'A' }]);
  const getOverflow = (element) => element.scrollWidth - element.clientWidth;

  await expect(page.getByLabel(/^It costs \$20 or \$30\. a\+b/)).toBeVisible();
  await expect(page.getByRole('cell', { name: 'P1' })).toBeVisible();
  expect(await page.getByTestId('wide-formula').evaluate(getOverflow)).toBeGreaterThan(0);
  expect(await page.getByTestId('question-scroll').evaluate(getOverflow)).toBe(0);
});

test('a figure first shown offline opens full screen', async ({ page, practise, student }) => {
  const demoQuestions = await listQuestions(student.api, 'cs-408');
  const [figurePath] = JSON.stringify(demoQuestions).match(/\/figures\/\w+\.png/);
  const figureResponse = page.waitForResponse(`**${figurePath}`);
  await practise(2010, [
    { type: 'single', stem: 'Ready?', options: ['Yes', 'No'], answer: 'A' },
    { type: 'written', stem: `Describe it. ![A diagram](${figurePath})`, answer: 'A diagram.' },
  ]);
  await (await figureResponse).finished();
  await page.context().setOffline(true);

  await pressButton(page, 'Skip this question');
  await pressButton(page, 'Enlarge: A diagram');

  const image = page.getByRole('dialog').getByRole('img', { name: 'A diagram' });
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
});
