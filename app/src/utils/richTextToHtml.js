import { parseRichText } from '@ashore/common/richText/parseRichText';
import { splitAtLineBreaks } from '@ashore/common/richText/splitAtLineBreaks';
import escapeHtml from 'escape-html';

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function renderShape({ element, attributes, text = '' }) {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => `${toKebabCase(name)}="${escapeHtml(value)}"`,
  );
  return `<${element} ${pairs.join(' ')}>${escapeHtml(text)}</${element}>`;
}

function renderFormula({ width, ascent, depth, viewBox, shapes }) {
  const style = `width:${width}em;height:${ascent + depth}em;vertical-align:${-depth}em`;
  return `<svg viewBox="${viewBox}" style="${style}">${shapes.map(renderShape).join('')}</svg>`;
}

/**
 * Converts rich text to self-contained HTML, in which all typed text is escaped.
 *
 * @param {string} text
 * @param {object} resources
 * @param {(node: object) => object | null} resources.typeset Typesets a formula node.
 * @param {Map<string, string>} resources.figureUris A figure without a URI shows its description.
 */
export function richTextToHtml(text, { typeset, figureUris }) {
  function renderInline(node) {
    if (node.type === 'cloze') return `<u>&emsp;${node.number}&emsp;</u>`;
    if (node.type === 'figure') {
      const uri = figureUris.get(node.name);
      return uri ? `<img src="${escapeHtml(uri)}">` : `[${escapeHtml(node.alt)}]`;
    }
    const formula = node.type === 'formula' && typeset(node);
    return formula ? renderFormula(formula) : escapeHtml(node.text ?? node.source);
  }

  // A browser would break the line between a formula and its punctuation.
  function renderRun(nodes) {
    const html = nodes.map(renderInline).join('');
    return nodes.every((node) => node.type === 'text') ? html : `<span class="run">${html}</span>`;
  }

  const renderInlines = (inlines) => splitAtLineBreaks(inlines).map(renderRun).join('');
  const renderRow = (cells) =>
    `<tr>${cells.map((cell) => `<td>${renderInlines(cell)}</td>`).join('')}</tr>`;

  function renderBlock(block) {
    if (block.type === 'code') return `<pre>${escapeHtml(block.code)}</pre>`;
    if (block.type === 'table') return `<table>${block.rows.map(renderRow).join('')}</table>`;
    if (block.type === 'figure') return `<p>${renderInline(block)}</p>`;
    return `<p${block.isCentered ? ' class="centered"' : ''}>${renderInlines(block.inlines)}</p>`;
  }

  return parseRichText(text).map(renderBlock).join('');
}
