import { splitTexAtCommas, splitTexAtRelations } from './splitTex.js';

test('splits a list after the commas outside its brackets', () => {
  expect(splitTexAtCommas('A=\\{1,2\\},B=(0,1]')).toEqual(['A=\\{1,2\\},\\,', 'B=(0,1]']);
});

test('does not take a thin space for a comma', () => {
  expect(splitTexAtCommas('x\\,dx')).toEqual(['x\\,dx']);
});

test('splits a chain before its relations', () => {
  expect(splitTexAtRelations('=a\\leq b=c')).toEqual(['=a', '{}\\leq b', '{}=c']);
});

test('splits after a one-sided delimiter has closed', () => {
  const left = '\\left.y\\right|_{x=1}';
  expect(splitTexAtRelations(`${left}=2`)).toEqual([left, '{}=2']);
});

test.each([
  '\\sum_{n=1}^{9}n',
  '\\left\\{x=1\\right.',
  '\\begin{cases}x=1\\\\y=2\\end{cases}',
  'P(X=1)',
  'a\\not=b',
  'a=b\\over c',
  'a\\leftarrow b',
])('keeps %s whole', (tex) => {
  expect(splitTexAtRelations(tex)).toEqual([tex]);
});
