import { parseInlines } from './parseInlines.js';
import { splitAtLineBreaks } from './splitAtLineBreaks.js';

test.each([
  ['between English words', 'Let $x$ be real', ['Let ', '$x$ ', 'be ', 'real']],
  ['between Chinese characters', '设$x$为实数', ['设', '$x$', '为', '实', '数']],
  ['after closing punctuation', '若$x$，则。”', ['若', '$x$，', '则。”']],
  ['after punctuation that follows a space', '得 $x$ , 故', ['得 ', '$x$ , ', '故']],
  ['before opening punctuation', '见（$x$）《书》', ['见', '（$x$）', '《书》']],
  ['outside a word joined to a formula', 'the $n$-th term', ['the ', '$n$-th ', 'term']],
  ['outside a number', '约3.14米', ['约', '3.14', '米']],
  ['outside answer brackets', '为（ $)$', ['为', '（ $)$']],
  ['after a comma between formulas', '$a$,$b$', ['$a$,', '$b$']],
])('breaks %s', (_, text, expected) => {
  const actual = splitAtLineBreaks(parseInlines(text)).map((run) =>
    run.map((inline) => inline.text ?? inline.source).join(''),
  );
  expect(actual).toEqual(expected);
});
