import { listInlines, parseRichText } from './parseRichText.js';

const figureName = `${'a'.repeat(64)}.png`;

function listFormulas(text) {
  return listInlines(text).filter((inline) => inline.type === 'formula');
}

function getSource(inlines) {
  return inlines.map((inline) => inline.text ?? inline.source).join('');
}

describe('formulas', () => {
  test.each([
    ['$x^2$', false],
    ['\\(x^2\\)', false],
    ['$$x^2$$', true],
    ['\\[x^2\\]', true],
    ['$ x^2 $', false],
  ])('reads %s', (source, isDisplay) => {
    expect(listFormulas(`Let ${source} be given`)).toEqual([
      { type: 'formula', tex: 'x^2', source, isDisplay },
    ]);
  });

  test.each(['2', '2 x+1', '3 \\pi', '1,2,3', '2 dx'])('reads $%s$ despite its digit', (tex) => {
    expect(listFormulas(`得$${tex}$个`)).toMatchObject([{ tex }]);
  });

  test('reads a formula that spans lines', () => {
    const tex = '\\begin{cases}1\\\\[2pt]\n2\\end{cases}';
    expect(listFormulas(`\\[\n${tex}\n\\]`)).toMatchObject([{ tex }]);
  });

  test('reads two adjacent formulas', () => {
    expect(listFormulas('$a$$b$')).toMatchObject([{ tex: 'a' }, { tex: 'b' }]);
  });

  test.each(['Pay $5 for $x$ apples', '单价$5，买$x$个', 'Pay $5 for \\(x\\) or $6'])(
    'tells the price from the formula in %s',
    (text) => expect(listFormulas(text)).toMatchObject([{ tex: 'x' }]),
  );

  test('centres a display formula together with its full stop', () => {
    const blocks = parseRichText('So $$x=1$$. Done');
    expect(blocks.map((block) => [getSource(block.inlines), block.isCentered])).toEqual([
      ['So', false],
      ['$$x=1$$.', true],
      ['Done', false],
    ]);
  });
});

describe('plain text', () => {
  test.each([
    '*p',
    'a*b*c',
    '____',
    '<div>',
    '$20',
    'a | b',
    'It cost $20 and now costs $30.',
    'Between $5-$10',
    'He gives $2 to Ann and takes 3$ back',
    'The total is $ 609 + $ 644',
    'Ann has $X and Bo has $Y.',
    'An unclosed \\( delimiter',
    '![tracker](https://example.com/pixel.png)',
  ])('keeps %s as typed', (text) => {
    expect(listInlines(text)).toEqual([{ type: 'text', text }]);
  });

  test('reads an escaped dollar sign as text', () => {
    expect(listInlines('\\$x\\$')).toEqual([{ type: 'text', text: '$x$' }]);
  });

  test('makes a paragraph of each non-blank line', () => {
    const blocks = parseRichText('one\r\n\r\ntwo\nthree');
    expect(blocks.map((block) => getSource(block.inlines))).toEqual(['one', 'two', 'three']);
  });
});

test('reads a cloze marker', () => {
  expect(listInlines('It __12__ us')[1]).toMatchObject({ type: 'cloze', number: 12 });
});

test('gives a figure its own block', () => {
  expect(parseRichText(`See ![A tree](/figures/${figureName}) here`)).toMatchObject([
    { type: 'paragraph' },
    { type: 'figure', name: figureName, alt: 'A tree' },
    { type: 'paragraph' },
  ]);
});

test('keeps the indentation and dollar signs of fenced code', () => {
  expect(parseRichText('```c\nif (a)\n  $x$;\n```\nWhy?')).toMatchObject([
    { type: 'code', language: 'c', code: 'if (a)\n  $x$;' },
    { type: 'paragraph' },
  ]);
});

describe('tables', () => {
  function parseCells(text) {
    return parseRichText(text)[0].rows.map((row) => row.map(getSource));
  }

  test('does not split a cell at a pipe inside a formula', () => {
    expect(parseCells('| x | $|x|$ |\n|---|:-:|\n| -1 | 1 |')).toEqual([
      ['x', '$|x|$'],
      ['-1', '1'],
    ]);
  });

  test('pads a short row', () => {
    expect(parseCells('a | b\n--- | ---\n| 1 |')[1]).toEqual(['1', '']);
  });
});
