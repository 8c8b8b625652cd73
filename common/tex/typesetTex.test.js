import { typesetTex } from './typesetTex.js';

test('measures the depth of a fraction below the baseline', () => {
  expect(typesetTex('\\frac{1}{2}').depth).toBeGreaterThan(typesetTex('1').depth + 0.2);
});

test.each(['array}{cc', 'pmatrix', 'bmatrix', 'vmatrix', 'cases', 'aligned'])(
  'typesets \\begin{%s}',
  (opening) => {
    const [name] = opening.split('}');
    expect(typesetTex(`\\begin{${opening}}1&2\\\\3&4\\end{${name}}`).width).toBeGreaterThan(0);
  },
);

test('typesets a tagged equation', () => {
  expect(typesetTex('x=1\\tag{2}', { isDisplayStyle: true }).description).toBe('x=1(2)');
});

test('draws Chinese as text', () => {
  const { shapes } = typesetTex('\\text{其他}');
  expect(shapes.map((shape) => shape.text).join('')).toBe('其他');
});

test.each(['\\frac{1}{', '\\unknown', '\\def\\a{\\a}\\a'])('returns null for %s', (tex) => {
  expect(typesetTex(tex)).toBeNull();
});

test.each([
  ['\\newcommand{\\half}{1/2}\\half', '\\half'],
  ['\\DeclareMathOperator{\\tr}{tr}\\tr A', '\\tr A'],
])('forgets the definition in %s', (defining, using) => {
  expect(typesetTex(defining)).not.toBeNull();
  expect(typesetTex(using)).toBeNull();
});

test('draws a stretched overline as one path that spans its text', () => {
  const { shapes, width } = typesetTex('\\overline{ABCD}');
  const barWidth = Math.max(...shapes.at(-1).attributes.d.match(/\d+/g).map(Number));
  expect(shapes.map((shape) => shape.element)).toEqual(['path', 'path']);
  expect(barWidth / 1000).toBeCloseTo(width, 2);
});

test('draws all glyphs as one path', () => {
  const { shapes } = typesetTex('x^2+\\frac{a}{b}');
  expect(shapes.map((shape) => shape.element)).toEqual(['path', 'rect']);
});

test('moves and scales a superscript within that path', () => {
  // The minus sign is the only glyph, and its path starts at (84, 237) with the y axis upwards.
  const [{ attributes }] = typesetTex('{}^{-}').shapes;
  expect(attributes.d).toMatch(/^M92 -531T/);
});

test('gives table rules a stroke width', () => {
  const { shapes } = typesetTex('\\begin{array}{c|c}1&2\\end{array}');
  const rule = shapes.find((shape) => shape.element === 'line');
  expect(rule.attributes.strokeWidth).toBeGreaterThan(0);
});

test('drops a link that a formula asks for', () => {
  const { shapes } = typesetTex('\\mmlToken{mi}[href="https://example.com"]{x}');
  expect(JSON.stringify(shapes)).not.toContain('example.com');
});

test('describes a formula as linear text', () => {
  expect(typesetTex('\\frac{x^{2}+1}{\\sqrt{3}}').description).toBe('(x^2+1)/(√3)');
});

test('returns the cached result for a repeated formula', () => {
  expect(typesetTex('a+b')).toBe(typesetTex('a+b'));
});
