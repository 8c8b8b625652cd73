import { appendText } from './parseInlines.js';

const wideCharacterRanges = '\\u2e80-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef';
const wideCharacterPattern = new RegExp(`[${wideCharacterRanges}]`);
const tokenPattern = new RegExp(`\\s+|[${wideCharacterRanges}]|[^\\s${wideCharacterRanges}]+`, 'g');
const startsWithClosingPunctuationPattern =
  /^(?:[,;:!?%)\]}’”…、。，．；：！？％）］｝》〉」』】〕]|\.(?!\d))/;
const endsWithOpeningPunctuationPattern = /[([{‘“（［｛《〈「『【〔]$/;

function tokenize(inline) {
  if (inline.type !== 'text') return [inline];
  return inline.text.match(tokenPattern).map((text) => ({ type: 'text', text }));
}

/** A formula is treated as its TeX, so that `（ $)$` also keeps its brackets together. */
function getContent(token) {
  return token.text ?? token.tex ?? '';
}

function isWide(token) {
  return token.type === 'text' && wideCharacterPattern.test(token.text);
}

function canBreakBetween(previous, next, hasSpaceBetween) {
  if (startsWithClosingPunctuationPattern.test(getContent(next))) return false;
  if (endsWithOpeningPunctuationPattern.test(getContent(previous))) return false;
  if (hasSpaceBetween || isWide(previous) || isWide(next)) return true;
  if (previous.type === 'formula') return next.type === 'formula';
  return /[,;]$/.test(getContent(previous));
}

/**
 * Splits a paragraph into the runs that a line may break between: an English word, a Chinese
 * character or a formula, each with its punctuation and trailing space. Closing punctuation never
 * starts a run and opening punctuation never ends one.
 * @param {import('./parseInlines.js').Inline[]} inlines
 * @returns {import('./parseInlines.js').Inline[][]}
 */
export function splitAtLineBreaks(inlines) {
  const runs = [];
  let previous = null;
  let hasSpaceBetween = false;
  for (const token of inlines.flatMap(tokenize)) {
    if (token.text?.trim() === '') {
      if (previous) appendText(runs.at(-1), ' ');
      hasSpaceBetween = true;
      continue;
    }
    if (!previous || canBreakBetween(previous, token, hasSpaceBetween)) runs.push([]);
    if (token.type === 'text') appendText(runs.at(-1), token.text);
    else runs.at(-1).push(token);
    previous = token;
    hasSpaceBetween = false;
  }
  return runs;
}
