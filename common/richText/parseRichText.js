import { appendText, parseInlines, splitInlines, trimInlines } from './parseInlines.js';

/**
 * @typedef {import('./parseInlines.js').Inline} Inline
 * @typedef {{type: 'paragraph', inlines: Inline[], isCentered: boolean}} Paragraph
 * @typedef {{type: 'code', code: string, language: string}} Code
 * @typedef {{type: 'table', rows: Inline[][][]}} Table The first row is the header.
 * @typedef {Paragraph | Code | Table | import('./parseInlines.js').Figure} Block
 */

const openingFencePattern = /^\s*```\s*([\w+#-]*)\s*$/;
const closingFencePattern = /^\s*```\s*$/;
const tableDelimiterCellPattern = /^\s*:?-+:?\s*$/;
const leadingPunctuationPattern = /^\s*[,.;，。；]*/;

function createParagraphs(inlines, isCentered = false) {
  const trimmed = trimInlines(inlines);
  return trimmed.length > 0 ? [{ type: 'paragraph', inlines: trimmed, isCentered }] : [];
}

/** Gives each figure and display formula of one line a block of its own. */
function splitLineIntoBlocks(inlines) {
  const index = inlines.findIndex((inline) => inline.type === 'figure' || inline.isDisplay);
  if (index === -1) return createParagraphs(inlines);

  const before = createParagraphs(inlines.slice(0, index));
  const node = inlines[index];
  const after = inlines.slice(index + 1);
  if (node.type === 'figure') return [...before, node, ...splitLineIntoBlocks(after)];

  // The punctuation that ends a display formula stays with it instead of starting a line.
  const displayed = [node];
  if (after[0]?.type === 'text') {
    const [punctuation] = leadingPunctuationPattern.exec(after[0].text);
    appendText(displayed, punctuation.trim());
    after[0] = { type: 'text', text: after[0].text.slice(punctuation.length) };
  }
  return [...before, ...createParagraphs(displayed, true), ...splitLineIntoBlocks(after)];
}

function parseProse(lines) {
  return splitInlines(parseInlines(lines.join('\n')), '\n').flatMap(splitLineIntoBlocks);
}

function findLineIndex(lines, startIndex, predicate) {
  let index = startIndex;
  while (index < lines.length && !predicate(lines[index])) index += 1;
  return index;
}

function matchCode(lines, startIndex) {
  const fence = openingFencePattern.exec(lines[startIndex]);
  if (!fence) return null;
  const closingIndex = findLineIndex(lines, startIndex + 1, (line) =>
    closingFencePattern.test(line),
  );
  const code = lines.slice(startIndex + 1, closingIndex).join('\n');
  return { block: { type: 'code', code, language: fence[1] }, endIndex: closingIndex + 1 };
}

function stripOuterPipes(line) {
  return line.trim().replace(/^\||\|$/g, '');
}

function isTableDelimiterRow(line = '') {
  const cells = stripOuterPipes(line).split('|');
  return line.includes('|') && cells.every((cell) => tableDelimiterCellPattern.test(cell));
}

function parseTableRow(line) {
  return splitInlines(parseInlines(stripOuterPipes(line)), '|').map(trimInlines);
}

function matchTable(lines, startIndex) {
  if (!lines[startIndex].includes('|') || !isTableDelimiterRow(lines[startIndex + 1])) return null;
  const endIndex = findLineIndex(lines, startIndex + 2, (line) => !line.includes('|'));
  const rows = [lines[startIndex], ...lines.slice(startIndex + 2, endIndex)].map(parseTableRow);
  const columnCount = Math.max(...rows.map((row) => row.length));
  const padRow = (row) => Array.from({ length: columnCount }, (_, index) => row[index] ?? []);
  return { block: { type: 'table', rows: rows.map(padRow) }, endIndex };
}

/**
 * Parses a stem, option, passage or explanation. Each line of prose is a paragraph. Anything that
 * is not a formula, figure, cloze marker, fenced code or pipe table stays as typed.
 * @returns {Block[]}
 */
export function parseRichText(text) {
  const lines = text.split(/\r\n?|\n/);
  const blocks = [];
  let proseStartIndex = 0;
  let index = 0;
  while (index < lines.length) {
    const match = matchCode(lines, index) ?? matchTable(lines, index);
    if (match) {
      blocks.push(...parseProse(lines.slice(proseStartIndex, index)), match.block);
      proseStartIndex = match.endIndex;
    }
    index = match ? match.endIndex : index + 1;
  }
  return [...blocks, ...parseProse(lines.slice(proseStartIndex))];
}

/** Lists the inline nodes and figures of `text` in reading order, table cells included. */
export function listInlines(text) {
  return parseRichText(text).flatMap((block) => {
    if (block.type === 'paragraph') return block.inlines;
    if (block.type === 'table') return block.rows.flat(2);
    return block.type === 'figure' ? [block] : [];
  });
}
