import { listInlines } from '@ashore/common/richText/parseRichText';
import { splitTexAtCommas, splitTexAtRelations } from '@ashore/common/tex/splitTex';

/** TeX's font has a smaller x-height than Inter, so it is enlarged to look the same size. */
export const formulaScale = 1.12;

const narrowCharacterWidthEm = 0.62;
const firstWideCodePoint = 0x2e80;
const clozeWidthEm = 3;
const trailingPunctuationWidthEm = 1;

/** Typesets a formula node. MathJax is evaluated on the first call, not at launch. */
export function typesetFormula({ tex, isDisplay }, { isDisplayStyle }) {
  const { typesetTex } = require('@ashore/common/tex/typesetTex');
  return typesetTex(tex, { isDisplayStyle: isDisplay || isDisplayStyle });
}

/** Replaces each formula that cannot be typeset with its source text. */
export function replaceFailedFormulas(inlines, format) {
  return inlines.map((inline) =>
    inline.type === 'formula' && !typesetFormula(inline, format)
      ? { type: 'text', text: inline.source }
      : inline,
  );
}

function estimateWidthEm(inline, format) {
  if (inline.type === 'cloze') return clozeWidthEm;
  const formula = inline.type === 'formula' && typesetFormula(inline, format);
  if (formula) return formula.width * formulaScale;
  return Array.from(inline.text ?? inline.alt ?? inline.source).reduce(
    (sum, character) =>
      sum + (character.codePointAt(0) >= firstWideCodePoint ? 1 : narrowCharacterWidthEm),
    0,
  );
}

/** Estimates the width of `inlines` on one line, in points. Formulas are exact. */
export function estimateWidth(inlines, format) {
  return inlines.reduce((sum, inline) => sum + estimateWidthEm(inline, format), 0) * format.emSize;
}

/**
 * Splits each inline formula wider than `maxWidth` into parts that can wrap: at its commas, and
 * then at the relations of any part that is still too wide.
 */
export function splitWideFormulas(inlines, format, maxWidth) {
  const maxWidthEm = maxWidth / format.emSize - trailingPunctuationWidthEm;

  function splitIfWide(inline, splitTex) {
    if (inline.type !== 'formula' || inline.isDisplay) return [inline];
    if (estimateWidthEm(inline, format) <= maxWidthEm) return [inline];
    const parts = splitTex(inline.tex).map((tex) => ({ ...inline, tex }));
    return parts.every((part) => typesetFormula(part, format)) ? parts : [inline];
  }

  return inlines
    .flatMap((inline) => splitIfWide(inline, splitTexAtCommas))
    .flatMap((inline) => splitIfWide(inline, splitTexAtRelations));
}

/** Returns the text alternative of one inline node. */
export function describeInline(inline, format) {
  if (inline.type === 'cloze') return `(${inline.number})`;
  if (inline.type === 'formula') return typesetFormula(inline, format)?.description ?? inline.tex;
  return inline.text ?? inline.alt;
}

/** Returns the text alternative of rich text, for the label of a control that contains it. */
export function describeRichText(text) {
  const descriptions = listInlines(text).map((inline) =>
    describeInline(inline, { isDisplayStyle: true }).trim(),
  );
  return descriptions.join(' ') || text;
}
