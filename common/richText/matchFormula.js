const DELIMITED_FORMULAS = [
  { pattern: /^\$\$((?:\\[^]|[^\\$])+)\$\$/, isDisplay: true },
  { pattern: /^\\\[((?:\\[^\]]|[^\\])+)\\\]/, isDisplay: true },
  { pattern: /^\\\(((?:\\[^)]|[^\\])+)\\\)/, isDisplay: false },
];
const SINGLE_DOLLAR_PAIR = /^\$((?:\\[^]|[^\\$])+)\$/;

const BLANK_LINE = /\n\s*\n/;
const OTHER_OPENING_DELIMITER = /(^|[^\\])\\[([]/;
const TEX_COMMAND = /\\[a-zA-Z]/;
const PROSE_WORD = /\s(?:[a-z]{3,}|at|by|in|is|of|on|or|to)\s/;
const ENDS_IN_CHINESE = /[\u3001\u3002\u4e00-\u9fff\uff0c\uff1a\uff1b]$/;

/**
 * Decides whether `body`, found between two single dollar signs, is TeX and not the prose between
 * two prices. A leading digit alone proves nothing: `$2x$` is a formula.
 */
function isFormulaBody(body, followingText) {
  if (BLANK_LINE.test(body) || OTHER_OPENING_DELIMITER.test(body)) return false;
  if (TEX_COMMAND.test(body)) return true;

  const isPaddedAtStart = /^\s/.test(body);
  const isPaddedAtEnd = /\s$/.test(body);
  if (isPaddedAtStart && isPaddedAtEnd) {
    return /[a-zA-Z^]/.test(body) && !/[a-z]{3,}|\n/.test(body) && !/^\s*\d/.test(followingText);
  }
  if (isPaddedAtStart || isPaddedAtEnd || /^\d/.test(followingText)) return false;

  const startsWithAmount = /^\d/.test(body);
  return !(startsWithAmount && (PROSE_WORD.test(body) || ENDS_IN_CHINESE.test(body)));
}

function createFormula([source, body], isDisplay) {
  return { type: 'formula', tex: body.trim(), source, isDisplay };
}

/**
 * Matches a formula in `$…$`, `$$…$$`, `\(…\)` or `\[…\]` at the start of `text`.
 * @returns {import('./parseInlines.js').Formula | null}
 */
export function matchFormula(text) {
  for (const { pattern, isDisplay } of DELIMITED_FORMULAS) {
    const match = pattern.exec(text);
    if (match && match[1].trim() !== '') return createFormula(match, isDisplay);
  }
  const match = SINGLE_DOLLAR_PAIR.exec(text);
  if (match && isFormulaBody(match[1], text.slice(match[0].length))) {
    return createFormula(match, false);
  }
  return null;
}
