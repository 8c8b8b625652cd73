import { typesetTex } from '@ashore/common/tex/typesetTex';
import { buildQuestion } from '@ashore/dev/fakeServer';

import { listFigureNames } from '../domain/questionFigures';
import { buildNotebookHtml } from './buildNotebookHtml';

const labels = { language: 'en', title: 'Title', subtitle: '', answers: 'Answers', note: 'Note' };
const figureName = `${'a'.repeat(64)}.png`;
const figure = `![A tree](/figures/${figureName})`;

function buildHtml(questions, { noteText, figureUris = new Map() } = {}) {
  const entries = questions.map((fields) => ({
    question: buildQuestion(fields),
    caption: noteText ?? '',
    noteText,
  }));
  return buildNotebookHtml(entries, labels, { typeset: ({ tex }) => typesetTex(tex), figureUris });
}

test('typesets a formula as SVG, on one line with its punctuation', async () => {
  const actual = await buildHtml([{ stem: 'Find $\\frac{1}{2}$.' }]);

  expect(actual).toMatch(/Find <span class="run"><svg viewBox=.*<path d=.*<\/svg>\.<\/span>/);
  expect(actual).not.toContain('frac');
});

test('shows the source of a formula that fails', async () => {
  expect(await buildHtml([{ stem: '$\\unknown$' }])).toContain('$\\unknown$');
});

test('escapes markup in every typed text', async () => {
  const markup = '<script>';
  const question = {
    stem: `${markup} $\\text{${markup}}$ $\\unknown ${markup}$ ![${markup}](/figures/${figureName})`,
    passage: { id: 'passage', text: `\`\`\`\n${markup}\n\`\`\`` },
    options: [markup],
    answer: [markup],
    explanation: `|${markup}|\n|---|\n|${markup}|`,
  };

  const actual = await buildHtml([question], { noteText: markup });

  expect(actual).not.toContain(markup);
  expect(actual).toContain('&lt;script&gt;');
});

test('puts explanations and notes after every question', async () => {
  const html = await buildHtml([{ id: 'a' }, { id: 'b' }], { noteText: 'Mind the sign' });

  const [questions, answers] = html.split('<h2>');

  expect(questions).toMatch(/Stem of a[^]*Stem of b/);
  expect(questions).not.toContain('Explanation');
  expect(answers).toMatch(/Explanation of a[^]*Mind the sign[^]*Explanation of b/);
});

test('prints a shared passage once', async () => {
  const passage = { id: 'passage', text: 'Glaciers retreat.' };

  expect((await buildHtml([{ passage }, { passage }])).match(/Glaciers/g)).toHaveLength(1);
});

test('embeds a figure', async () => {
  const [name] = listFigureNames([buildQuestion({ options: [figure] })]);
  const figureUris = new Map([[name, 'data:image/png;base64,AA']]);

  expect(await buildHtml([{ options: [figure] }], { figureUris })).toContain(
    '<img src="data:image/png;base64,AA">',
  );
});
