import { chooseOption, chooseRowAction } from '../support/console.js';
import {
  getField,
  getQuestion,
  publishQuestion,
  searchQuestions,
  test,
} from '../support/consoleQuestions.js';
import { expect } from '../support/fixtures.js';
import { pressButton, subject } from '../support/practice.js';

const newQuestionPath = `questions/new?subject=${subject}`;

function getPreview(page) {
  return page.getByRole('region', { name: 'On a phone' });
}

async function saveDraft(page, buttonName = 'Save draft') {
  await pressButton(page, buttonName);
  await expect(page.getByText('Draft saved')).toBeVisible();
}

test('the second of two editors sees the first one’s changes and loses nothing', async ({
  editor,
  createUser,
  createQuestion,
  openConsole,
}) => {
  const { id } = await createQuestion({ stem: 'Original stem' });
  const first = await openConsole(editor, `questions/${id}`);
  const second = await openConsole(await createUser({ role: 'editor' }), `questions/${id}`);
  await getField(second, 'Stem').fill('Second stem');
  await getField(second, 'Option B').fill('Never');
  await getField(first, 'Stem').fill('First stem');
  await getField(first, 'Explanation').fill('First explanation');
  await saveDraft(first);

  await pressButton(second, 'Save draft');
  const dialog = second.getByRole('dialog', { name: 'Someone else changed this question' });
  await expect(dialog).toContainText(/First stem.*Second stem.*First explanation/);
  await pressButton(dialog, 'Combine changes');
  await saveDraft(second);

  const expected = {
    stem: 'Second stem',
    options: ['Yes', 'Never'],
    explanation: 'First explanation',
  };
  expect((await getQuestion(editor, id)).content).toMatchObject(expected);
});

test('a fill-in is published with its blanks and accepted forms', async ({
  editor,
  tag,
  openConsole,
}) => {
  const page = await openConsole(editor, newQuestionPath);
  await page.getByText('Fill-in').click();
  await getField(page, 'Stem').fill(`Halve and double 1 ${tag}`);
  await getField(page, 'Answer to blank 1').fill('$\\frac{1}{2}$');
  await expect(page.getByText('0.5', { exact: true })).toBeVisible();
  await pressButton(page, 'Add a blank');
  await getField(page, 'Answer to blank 2').fill('2');
  await page.getByRole('combobox', { name: 'Other accepted forms of blank 2' }).fill('two');
  await page.keyboard.press('Enter');

  await publishQuestion(page);

  const content = { type: 'fill', answer: ['$\\frac{1}{2}$', '2'], acceptedAnswers: [[], ['two']] };
  expect(await searchQuestions(editor, tag)).toMatchObject([{ state: 'published', content }]);
});

test('the preview typesets a formula as it is typed', async ({ editor, openConsole }) => {
  const page = await openConsole(editor, newQuestionPath);

  await getField(page, 'Stem').fill('Simplify $\\frac{x+1}{2}$.');

  await expect(getPreview(page).getByRole('img', { name: '(x+1)/2' })).toBeVisible();
});

test('an uploaded image appears in the preview', async ({ editor, openConsole }) => {
  const page = await openConsole(editor, newQuestionPath);
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 120, height: 60 } });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByLabel('Insert an image: Stem').click();

  await (await fileChooser).setFiles({ name: 'figure.png', mimeType: 'image/png', buffer });

  await expect(getPreview(page).getByAltText('Figure')).toHaveJSProperty('naturalWidth', 120);
});

test('an incomplete question is not published, and its gaps are marked', async ({
  editor,
  tag,
  openConsole,
}) => {
  const page = await openConsole(editor, newQuestionPath);
  await getField(page, 'Stem').fill(tag);

  await pressButton(page, 'Publish');

  await expect(
    page.getByText('Fill in or remove each empty option. Mark the correct answer.'),
  ).toBeVisible();
  expect(await searchQuestions(editor, tag)).toEqual([]);
});

test('leaving with unsaved changes asks first', async ({ editor, openConsole }) => {
  const page = await openConsole(editor, newQuestionPath);
  await getField(page, 'Stem').fill('Half a thought');

  await page.getByRole('link', { name: 'Overview' }).click();
  await pressButton(page, 'Keep editing');

  await expect(getField(page, 'Stem')).toHaveValue('Half a thought');
});

test('a teacher can change only the explanation', async ({
  editor,
  createUser,
  createQuestion,
  openConsole,
}) => {
  const { id } = await createQuestion({});
  const page = await openConsole(await createUser({ role: 'teacher' }), `questions/${id}`);

  await getField(page, 'Explanation').fill('Because it is.');
  await saveDraft(page, 'Save explanation');

  await expect(page.getByRole('textbox')).toHaveCount(1);
  expect(await getQuestion(editor, id)).toMatchObject({
    hasDraft: true,
    content: { explanation: 'Because it is.' },
  });
});

test('an earlier version loads from the history into the editor', async ({
  editor,
  createQuestion,
  openConsole,
}) => {
  const { id } = await createQuestion({ stem: 'First wording' });
  const page = await openConsole(editor, `questions/${id}`);
  await getField(page, 'Stem').fill('Second wording');
  await publishQuestion(page);

  await pressButton(page, 'Version history');
  await pressButton(page, 'Load into the editor');

  await expect(getField(page, 'Stem')).toHaveValue('First wording');
});

test('discarding a draft returns the form to the published version', async ({
  editor,
  createQuestion,
  openConsole,
}) => {
  const { id } = await createQuestion({ stem: 'Published wording' });
  const page = await openConsole(editor, `questions/${id}`);
  await getField(page, 'Stem').fill('Draft wording');
  await saveDraft(page);

  await chooseRowAction(page, 'Question', 'Discard draft');
  await pressButton(page.getByRole('dialog'), 'Discard draft');

  await expect(getField(page, 'Stem')).toHaveValue('Published wording');
});

test('keeping a question out of practice does not conflict with its unsaved edit', async ({
  editor,
  createQuestion,
  openConsole,
}) => {
  const { id } = await createQuestion({});
  const page = await openConsole(editor, `questions/${id}`);
  await getField(page, 'Stem').fill('For the mock exam');

  await page.getByRole('checkbox', { name: 'Keep out of practice' }).click();
  await expect(page.getByText('Not in practice')).toBeVisible();
  await saveDraft(page);

  expect(await getQuestion(editor, id)).toMatchObject({
    inPracticeBank: false,
    content: { stem: 'For the mock exam' },
  });
});

test('a question joins a group with its passage and option pool', async ({
  editor,
  tag,
  createQuestion,
  openConsole,
}) => {
  const options = [...'abcdefg'];
  const { id, passageId } = await createQuestion({
    passage: `Passage ${tag}`,
    passageIndex: 1,
    options,
  });
  const page = await openConsole(editor, `questions/${id}`);

  await pressButton(page, 'Add one with the same options');
  await expect(page.getByRole('heading', { name: 'New question' })).toBeVisible();
  await getField(page, 'Stem').fill(`Second ${tag}`);
  await page.getByRole('radio', { name: 'G is correct' }).check();
  await publishQuestion(page);

  expect(await searchQuestions(editor, tag)).toMatchObject([
    { passageId, content: { passageIndex: 2, options } },
  ]);
});

test('a changed option pool is shared with the group', async ({
  editor,
  tag,
  createQuestion,
  openConsole,
}) => {
  const { id } = await createQuestion({ passage: tag, passageIndex: 1 });
  const sibling = await createQuestion({ passage: tag, passageIndex: 2 });
  const page = await openConsole(editor, `questions/${id}`);
  await getField(page, 'Option B').fill('Never');

  await chooseRowAction(page, 'Passage', 'Share these options with the group');
  await pressButton(page, 'Share options');

  await expect(page.getByText('Options saved')).toBeVisible();
  expect((await getQuestion(editor, sibling.id)).content.options).toEqual(['Yes', 'Never']);
});

test('an edited passage reaches the whole group and keeps an unsaved stem', async ({
  editor,
  tag,
  createQuestion,
  openConsole,
}) => {
  const { id } = await createQuestion({ passage: tag, passageIndex: 1 });
  const sibling = await createQuestion({ passage: tag, passageIndex: 2 });
  const page = await openConsole(editor, `questions/${id}`);
  await getField(page, 'Stem').fill('Unsaved stem');

  await pressButton(page, 'Edit passage');
  await getField(page.getByRole('dialog'), 'Passage text').fill(`Edited ${tag}`);
  await pressButton(page.getByRole('dialog'), 'Save');
  await saveDraft(page);

  expect((await getQuestion(editor, sibling.id)).content.passage).toBe(`Edited ${tag}`);
  expect((await getQuestion(editor, id)).content).toMatchObject({
    passage: `Edited ${tag}`,
    stem: 'Unsaved stem',
  });
});

test('a bulk publish leaves an incomplete draft selected', async ({
  editor,
  tag,
  createQuestion,
  openConsole,
}) => {
  const complete = await createQuestion({ stem: `Complete ${tag}` }, { isDraft: true });
  await createQuestion({ stem: `No key ${tag}`, answer: [] }, { isDraft: true });
  const page = await openConsole(editor, `questions?search=${tag}`);
  await page.getByRole('checkbox', { name: 'Select current page' }).check();

  await pressButton(page, 'Publish');
  await pressButton(page.getByRole('dialog'), 'Publish');

  await expect(page.getByText('1 question wasn’t changed and is still selected')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    `Select No key ${tag}`,
  );
  expect((await getQuestion(editor, complete.id)).state).toBe('published');
});

test('a bulk move puts the questions in the chosen chapter', async ({
  editor,
  tag,
  createQuestion,
  openConsole,
}) => {
  const { id } = await createQuestion({ stem: tag });
  const subjects = (await editor.api.get('/subjects')).data.items;
  const [chapter] = subjects.find(({ code }) => code === subject).chapters;
  const page = await openConsole(editor, `questions?search=${tag}`);
  await page.getByRole('checkbox', { name: `Select ${tag}` }).check();

  await pressButton(page, 'Move');
  await chooseOption(page.getByRole('dialog').getByRole('combobox'), chapter.name.en);
  await pressButton(page.getByRole('dialog'), 'Move');

  await expect(page.getByText('1 question changed')).toBeVisible();
  expect((await getQuestion(editor, id)).content.chapterId).toBe(chapter.id);
});

test('the list shows a stem that has an empty code listing', async ({
  editor,
  tag,
  createQuestion,
  openConsole,
}) => {
  await createQuestion({ stem: `${tag}\n\`\`\`` }, { isDraft: true });

  const page = await openConsole(editor, `questions?search=${tag}`);

  await expect(page.getByRole('link', { name: tag })).toBeVisible();
});

test('leaving the search field applies it without the debounce', async ({
  editor,
  tag,
  openConsole,
}) => {
  const page = await openConsole(editor, 'questions');
  await page.getByRole('searchbox').waitFor();
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);

  await page.getByRole('searchbox').fill(tag);
  await page.getByRole('searchbox').blur();

  await expect(page).toHaveURL(new RegExp(`search=${tag}`));
});
