import { randomUUID } from 'node:crypto';
import { importQuestions } from '@ashore/dev/stack/questions.mjs';
import { chooseOption, chooseRowAction } from '../support/console.js';
import { test as baseTest, expect } from '../support/fixtures.js';

const createCode = () => `subject-${randomUUID().slice(0, 8)}`;

const test = baseTest.extend({
  editor: async ({ createUser }, provide) => provide(await createUser({ role: 'editor' })),

  /** The code of a new subject with the chapters Optics and Waves. */
  code: async ({ editor }, provide) => {
    const code = createCode();
    const name = { en: code, zh: code };
    const targetScores = { top: 120, key: 105, regular: 90 };
    const settings = {
      name,
      shortName: name,
      category: 'specialised',
      fullMarks: 150,
      targetScores,
      variants: [],
    };
    await editor.api.post('/staff/subjects', { code, syllabusYear: 2027, settings });
    for (const chapterName of [
      { en: 'Optics', zh: '光学' },
      { en: 'Waves', zh: '波动' },
    ]) {
      await editor.api.post(`/staff/subjects/${code}/chapters`, {
        name: chapterName,
        weight: 50,
        variants: [],
      });
    }
    await provide(code);
  },

  subjectPage: async ({ editor, code, openConsole }, provide) =>
    provide(await openConsole(editor, `syllabus/${code}`)),
});

async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await scope.getByLabel(label, { exact: true }).fill(value);
  }
}

function getChapterRows(page) {
  return page.getByRole('region', { name: 'Chapters' }).getByRole('row', { name: /%/ });
}

test('an editor adds a subject with a variant', async ({ editor, openConsole }) => {
  const page = await openConsole(editor, 'syllabus');
  await page.getByRole('button', { name: 'Add subject' }).click();
  await fillFields(page, {
    'Name in Chinese': '物理',
    'Name in English': 'Physics',
    'Short name in Chinese': '物理',
    'Short name in English': 'Physics',
    Code: createCode(),
    'Top school target': '120',
    'Key school target': '105',
    'Regular target': '90',
  });
  await page.getByRole('button', { name: 'Add variant' }).click();
  await fillFields(page.getByRole('group', { name: 'Variant 1' }), {
    Code: 'physics-1',
    'Name in Chinese': '物理一',
    'Name in English': 'Physics I',
  });

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Specialised · Physics I')).toBeVisible();
  await expect(page.getByText('No chapters yet')).toBeVisible();
});

test('a target score is changed', async ({ subjectPage: page }) => {
  await page.getByRole('button', { name: 'Edit subject' }).click();
  await page.getByLabel('Top school target').fill('130');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Targets 130 · 105 · 90')).toBeVisible();
});

test('a target score above full marks is refused', async ({ subjectPage: page }) => {
  await page.getByRole('button', { name: 'Edit subject' }).click();

  await page.getByLabel('Top school target').fill('151');

  await expect(page.getByText('Enter a number from 0 to 150.')).toBeVisible();
});

test('a new chapter is listed under its parent', async ({ subjectPage: page }) => {
  await chooseRowAction(page, 'Optics', 'Add a chapter under it');
  await fillFields(page, {
    'Name in Chinese': '透镜',
    'Name in English': 'Lenses',
    Weight: '12.5',
  });

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getChapterRows(page)).toHaveText([/^Optics/, /^Lenses12\.5%/, /^Waves/]);
});

test('a chapter opens its questions', async ({ code, stack, subjectPage: page }) => {
  const csvText = 'chapter,type,stem,answer\nOptics,fill,On lenses,1\nWaves,fill,On sound,2';
  await importQuestions(stack.settings, code, csvText);

  await page.getByRole('link', { name: 'Optics' }).click();

  await expect(page.getByRole('row', { name: /On (lenses|sound)/ })).toHaveText([/On lenses/]);
});

test('a chapter moves up', async ({ subjectPage: page }) => {
  await chooseRowAction(page, 'Waves', 'Move up');

  await expect(getChapterRows(page)).toHaveText([/^Waves/, /^Optics/]);
});

test('an empty chapter is deleted', async ({ subjectPage: page }) => {
  await chooseRowAction(page, 'Optics', 'Delete');

  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(getChapterRows(page)).toHaveText([/^Waves/]);
});

test('a new year retires the questions of a dropped chapter', async ({
  editor,
  code,
  openConsole,
  stack,
}) => {
  await importQuestions(
    stack.settings,
    code,
    'chapter,type,stem,optionA,optionB,answer\nOptics,single,A stem,Yes,No,A',
  );
  const page = await openConsole(editor, `syllabus/${code}`);
  await expect(getChapterRows(page).first()).toContainText('1 without explanation');
  await page.getByRole('button', { name: 'Start a new syllabus year' }).click();
  await chooseOption(page.getByLabel('Chapters no longer examined'), 'Optics');
  await page.getByLabel('Syllabus year', { exact: true }).click();

  await page.getByRole('button', { name: 'Start the year' }).click();

  await expect(page.getByText('The 2028 syllabus has started. 1 question retired.')).toBeVisible();
  await expect(getChapterRows(page).first()).toContainText('No questions');
});

test('the usual papers of a degree are saved', async ({ subjectPage: page }) => {
  await chooseRowAction(page, 'Academic', 'Edit');
  await chooseOption(page.getByLabel('Papers', { exact: true }), 'English I');
  await page.getByLabel('Major in English').click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('row', { name: /^Academic/ })).toContainText('English I');
});

test('closing a changed form asks first and keeps the input', async ({ subjectPage: page }) => {
  await page.getByRole('button', { name: 'Add chapter' }).click();
  await page.getByLabel('Name in English').fill('Heat');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Name in English')).toHaveValue('Heat');
});

test('going back from a changed form asks first', async ({ editor, openConsole }) => {
  const page = await openConsole(editor);
  await page.getByRole('link', { name: 'Syllabus' }).click();
  await page.getByRole('button', { name: 'Add subject' }).click();
  await page.getByLabel('Name in English', { exact: true }).fill('Physics');

  await page.goBack();
  await page.getByRole('button', { name: 'Discard changes' }).click();

  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});
