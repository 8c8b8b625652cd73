import { readFile } from 'node:fs/promises';
import { chooseRowAction } from '../support/console.js';
import {
  getField,
  publishQuestion,
  searchQuestions,
  test,
  uploadFile,
} from '../support/consoleQuestions.js';
import { expect } from '../support/fixtures.js';
import {
  pressButton,
  signInToSubject,
  startPaper,
  subject,
  submitOption,
} from '../support/practice.js';

const importPath = `import?subject=${subject}`;

async function openQuestion(page, stem) {
  await page.getByRole('navigation').getByRole('link', { name: 'Questions' }).click();
  await page.getByRole('searchbox').fill(stem);
  await page.getByRole('link', { name: stem }).click();
}

/** Uploads one row whose answer names no option, and fixes it with the answer B. */
async function fixRejectedRow(page, stem) {
  await uploadFile(page, 'keys.csv', `stem,A,B,answer\n${stem},Yes,No,C`);
  await pressButton(page, 'Fix row 2');
  await page.getByRole('radio', { name: 'B is correct' }).check();
  await pressButton(page, 'Use this fix');
}

test('an import with a fixed row, a correction and a retirement each reach the app', async ({
  page: app,
  editor,
  createUser,
  openConsole,
}) => {
  const page = await openConsole(editor, importPath);
  await uploadFile(
    page,
    'paper.csv',
    'stem,A,B,answer,examYear\nDoes demand slope up?,Yes,No,A,1991\nIs rent a fixed cost?,Yes,No,C,1991',
  );
  await expect(
    page.getByText('The answer names option C, but the last option is B.'),
  ).toBeVisible();
  await pressButton(page, 'Fix row 3');
  await page.getByRole('radio', { name: 'A is correct' }).check();
  await pressButton(page, 'Use this fix');
  await pressButton(page, 'Publish 2 questions');
  await expect(page.getByText('2 questions published.')).toBeVisible();

  const student = await createUser();
  await signInToSubject(app, student);
  await startPaper(app, 1991);
  // Practice draws unseen questions in random order.
  const optionByStem = { 'Does demand slope up?': 'B', 'Is rent a fixed cost?': 'A' };
  const shownStems = [];
  for (const [index, buttonName] of ['Next', 'Finish'].entries()) {
    await expect(app.getByText(`${index + 1} / 2`)).toBeVisible();
    const stem = await app.getByText(/Does demand slope up|Is rent a fixed cost/).innerText();
    shownStems.push(stem);
    await submitOption(app, optionByStem[stem]);
    await expect(app.getByText('Not quite. The answer is A')).toHaveCount(
      optionByStem[stem] === 'A' ? 0 : 1,
    );
    await pressButton(app, buttonName);
  }
  expect(shownStems.sort()).toEqual(Object.keys(optionByStem));
  const listWrongItems = async () => (await student.api.get('/wrong-items')).data.items;
  await expect.poll(listWrongItems).toHaveLength(1);

  await openQuestion(page, 'Does demand slope up?');
  await getField(page, 'Stem').fill('Does a demand curve slope up?');
  await page.getByRole('radio', { name: 'B is correct' }).check();
  await publishQuestion(page);
  await pressButton(page.getByRole('dialog'), 'Regrade');
  await expect(page.getByText('Attempts checked: 1. Results changed: 1.')).toBeVisible();
  expect(await listWrongItems()).toEqual([]);
  await openQuestion(page, 'Is rent a fixed cost?');
  await chooseRowAction(page, 'Question', 'Retire');
  await pressButton(page.getByRole('dialog'), 'Retire');
  await expect(page.getByRole('main').getByText('Retired', { exact: true })).toBeVisible();

  const bankSync = app.waitForResponse(new RegExp(`/questions\\?subject=${subject}`));
  await app.reload();
  await app.getByRole('tab', { name: 'Question Bank' }).click();
  await bankSync;
  await startPaper(app, 1991);
  await expect(app.getByText('Does a demand curve slope up?')).toBeVisible();
  await expect(app.getByText('1 / 1')).toBeVisible();
  await submitOption(app, 'A');
  await expect(app.getByText('Not quite. The answer is B')).toBeVisible();
});

test('a GBK file is read with one click and no second upload', async ({
  editor,
  tag,
  openConsole,
}) => {
  const page = await openConsole(editor, importPath);
  const uploadUrls = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/staff/imports')) uploadUrls.push(request.url());
  });
  // The bytes of "题干" in GBK.
  await uploadFile(
    page,
    'gbk.csv',
    Buffer.from(`stem,answer\n\xcc\xe2\xb8\xc9 ${tag},1`, 'latin1'),
  );

  await pressButton(page, 'Read as GBK');
  await pressButton(page, 'Publish 1 question');

  await expect(page.getByText('1 question published.')).toBeVisible();
  expect(await searchQuestions(editor, tag)).toMatchObject([{ content: { stem: `题干 ${tag}` } }]);
  expect(uploadUrls).toHaveLength(1);
});

test('a rejected row is explained in Chinese', async ({ editor, openConsole }) => {
  const page = await openConsole(editor, importPath, { locale: 'zh-CN' });

  await uploadFile(page, '题库.csv', '题干,A,B,答案\n需求曲线向下倾斜吗？,是,否,D');

  await expect(page.getByText('答案是 D，但最后一个选项是 B。')).toBeVisible();
});

test('an import that corrects a key offers to regrade', async ({
  editor,
  tag,
  createQuestion,
  openConsole,
}) => {
  await createQuestion({ stem: `Key ${tag}` });
  const page = await openConsole(editor, importPath);
  await uploadFile(page, 'keys.csv', `stem,A,B,answer\nKey ${tag},Yes,No,B`);

  await pressButton(page, 'Publish 1 question');

  await expect(page.getByRole('dialog')).toContainText('The answer key of 1 question changed.');
});

test('a fixed row does not replace the pending draft of its question', async ({
  editor,
  tag,
  createQuestion,
  openConsole,
}) => {
  await createQuestion({ stem: tag, explanation: 'Work in progress' }, { isDraft: true });
  const page = await openConsole(editor, importPath);
  await fixRejectedRow(page, tag);

  await pressButton(page, 'Publish 1 question');

  await expect(page.getByText('has unpublished edits')).toBeVisible();
  expect(await searchQuestions(editor, tag)).toMatchObject([
    { state: 'draft', content: { answer: ['A'] } },
  ]);
});

test('a fixed row does not reinstate its retired question', async ({
  editor,
  tag,
  createQuestion,
  openConsole,
}) => {
  const { id } = await createQuestion({ stem: tag });
  await editor.api.post(`/staff/questions/${id}/retire`);
  const page = await openConsole(editor, importPath);
  await fixRejectedRow(page, tag);

  await pressButton(page, 'Publish 1 question');

  await expect(page.getByText('is retired, so the fix was not published')).toBeVisible();
  expect(await searchQuestions(editor, tag)).toMatchObject([{ state: 'retired' }]);
});

test('retrying a fixed row whose publication failed leaves one question', async ({
  editor,
  tag,
  openConsole,
}) => {
  const page = await openConsole(editor, importPath);
  await fixRejectedRow(page, tag);
  await page.route('**/staff/questions/*/publish', (route) => route.abort(), { times: 1 });
  const failure = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/publish'),
  );
  await pressButton(page, 'Publish 1 question');
  await failure;

  await pressButton(page, 'Publish 1 question');

  await expect(page.getByText('1 question published.')).toBeVisible();
  expect(await searchQuestions(editor, tag)).toMatchObject([{ state: 'published' }]);
});

test('the export of a filtered list imports back unchanged', async ({
  editor,
  tag,
  createQuestion,
  openConsole,
}) => {
  await createQuestion({ stem: `Listed ${tag}` });
  await createQuestion({ stem: `Filtered out ${tag}`, type: 'multi' });
  const page = await openConsole(editor, `questions?subject=${subject}&type=single&search=${tag}`);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export');
  const workbook = await readFile(await (await download).path());

  await pressButton(page, 'Import');
  await uploadFile(page, 'export.xlsx', workbook);

  await expect(page.getByRole('row', { name: tag })).toHaveText([/Listed.*Unchanged/]);
});

test('the template downloads as a workbook', async ({ editor, openConsole }) => {
  const page = await openConsole(editor, importPath);
  const download = page.waitForEvent('download');

  await pressButton(page, 'Download the template');

  const workbook = await readFile(await (await download).path());
  expect(workbook.includes('xl/workbook.xml')).toBe(true);
});
