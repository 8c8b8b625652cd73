const delimitedFormulas = [
  { pattern: /^\$\$((?:\\[^]|[^\\$])+)\$\$/, isDisplay: true },
  { pattern: /^\\\[((?:\\[^\]]|[^\\])+)\\\]/, isDisplay: true },
  { pattern: /^\\\(((?:\\[^)]|[^\\])+)\\\)/, isDisplay: false },
];
const singleDollarPairPattern = /^\$((?:\\[^]|[^\\$])+)\$/;

const blankLinePattern = /\n\s*\n/;
const otherOpeningDelimiterPattern = /(^|[^\\])\\[([]/;
const texCommandPattern = /\\[a-zA-Z]/;
const proseWordPattern = /\s(?:[a-z]{3,}|at|by|in|is|of|on|or|to)\s/;
const endsInChinesePattern = /[\u3001\u3002\u4e00-\u9fff\uff0c\uff1a\uff1b]$/;

/**
 * Decides whether `body`, found between two single dollar signs, is TeX and not the prose between
 * two prices. A leading digit alone proves nothing: `$2x$` is a formula.
 */
function isFormulaBody(body, followingText) {
  if (blankLinePattern.test(body) || otherOpeningDelimiterPattern.test(body)) return false;
  if (texCommandPattern.test(body)) return true;

  const isPaddedAtStart = /^\s/.test(body);
  const isPaddedAtEnd = /\s$/.test(body);
  if (isPaddedAtStart && isPaddedAtEnd) {
    return /[a-zA-Z^]/.test(body) && !/[a-z]{3,}|\n/.test(body) && !/^\s*\d/.test(followingText);
  }
  if (isPaddedAtStart || isPaddedAtEnd || /^\d/.test(followingText)) return false;

  const startsWithAmount = /^\d/.test(body);
  return !(startsWithAmount && (proseWordPattern.test(body) || endsInChinesePattern.test(body)));
}

function createFormula([source, body], isDisplay) {
  return { type: 'formula', tex: body.trim(), source, isDisplay };
}

/**
 * Matches a formula in `$…$`, `$$…$$`, `\(…\)` or `\[…\]` at the start of `text`.
 * @returns {import('./parseInlines.js').Formula | null}
 */
export function matchFormula(text) {
  for (const { pattern, isDisplay } of delimitedFormulas) {
    const match = pattern.exec(text);
    if (match && match[1].trim() !== '') return createFormula(match, isDisplay);
  }
  const match = singleDollarPairPattern.exec(text);
  if (match && isFormulaBody(match[1], text.slice(match[0].length))) {
    return createFormula(match, false);
  }
  return null;
}
