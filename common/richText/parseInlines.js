import { matchFormula } from './matchFormula.js';

/**
 * @typedef {{type: 'text', text: string}} Text
 * @typedef {{type: 'formula', tex: string, source: string, isDisplay: boolean}} Formula
 * @typedef {{type: 'cloze', number: number, source: string}} Cloze
 * @typedef {{type: 'figure', name: string, alt: string, source: string}} Figure
 * @typedef {Text | Formula | Cloze | Figure} Inline
 */

const markupStartPattern = /\\[$([]|\$|!\[|_{2,}/;
const figurePattern = /^!\[([^\]\n]*)\]\(\/figures\/([0-9a-f]{64}\.(?:png|jpg|gif|webp))\)/;
const clozePattern = /^_{2,}(\d{1,2})_{2,}/;
const escapedDollar = '\\$';

function matchFigure(text) {
  const match = figurePattern.exec(text);
  return match && { type: 'figure', name: match[2], alt: match[1], source: match[0] };
}

function matchCloze(text) {
  const match = clozePattern.exec(text);
  return match && { type: 'cloze', number: Number(match[1]), source: match[0] };
}

/** Appends `text` to `inlines`, merging it into a preceding text node. */
export function appendText(inlines, text) {
  if (text === '') return;
  const last = inlines.at(-1);
  if (last?.type === 'text') {
    inlines[inlines.length - 1] = { type: 'text', text: last.text + text };
  } else {
    inlines.push({ type: 'text', text });
  }
}

/**
 * Splits `text` into formulas, figures, cloze markers and the plain text between them.
 * @returns {Inline[]}
 */
export function parseInlines(text) {
  const inlines = [];
  let rest = text;
  for (let start = markupStartPattern.exec(rest); start; start = markupStartPattern.exec(rest)) {
    appendText(inlines, rest.slice(0, start.index));
    rest = rest.slice(start.index);

    const node = matchFormula(rest) ?? matchFigure(rest) ?? matchCloze(rest);
    if (node) {
      inlines.push(node);
      rest = rest.slice(node.source.length);
    } else {
      appendText(inlines, start[0] === escapedDollar ? '$' : start[0]);
      rest = rest.slice(start[0].length);
    }
  }
  appendText(inlines, rest);
  return inlines;
}

/** Splits `inlines` wherever their text, never a formula, matches `separator`. */
export function splitInlines(inlines, separator) {
  const groups = [[]];
  for (const inline of inlines) {
    if (inline.type !== 'text') {
      groups.at(-1).push(inline);
      continue;
    }
    inline.text.split(separator).forEach((part, index) => {
      if (index > 0) groups.push([]);
      appendText(groups.at(-1), part);
    });
  }
  return groups;
}

/** Removes the white space at both ends of `inlines`. */
export function trimInlines(inlines) {
  return inlines
    .map((inline, index) => {
      if (inline.type !== 'text') return inline;
      const text = index === 0 ? inline.text.trimStart() : inline.text;
      return { type: 'text', text: index === inlines.length - 1 ? text.trimEnd() : text };
    })
    .filter((inline) => inline.text !== '');
}
