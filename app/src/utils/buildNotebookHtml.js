import escapeHtml from 'escape-html';

import { getOptionLetter } from '../domain/question';
import { richTextToHtml } from './richTextToHtml';

const styleSheet = `
  @page { size: A4; margin: 16mm; }
  body { margin: 0; font: 11pt/1.6 -apple-system, Roboto, 'Noto Sans CJK SC', sans-serif; }
  h1, h2 { margin: 0; font-size: 18pt; }
  h2 { break-before: page; }
  header, h2 { padding-bottom: 6pt; border-bottom: 1.5pt solid; }
  p { margin: 0 0 4pt; overflow-wrap: anywhere; }
  svg, img { max-width: 100%; }
  svg { font-size: 1.12em; }
  img { max-height: 60mm; }
  pre { margin: 4pt 0; font-size: 9.5pt; white-space: pre-wrap; }
  table { margin: 4pt 0; border-collapse: collapse; }
  td { padding: 2pt 8pt; border: 0.5pt solid; }
  article { padding: 10pt 0 6pt; border-bottom: 0.5pt solid silver; break-inside: avoid; }
  blockquote { margin: 10pt 0 0; padding: 8pt; border: 0.5pt solid silver; }
  small { display: block; color: dimgray; font-size: 9pt; }
  .row { display: flex; align-items: baseline; }
  .row > b { flex: none; min-width: 22pt; }
  .row > div { flex: 1; min-width: 0; }
  .options { display: flex; flex-wrap: wrap; column-gap: 28pt; }
  .options b { min-width: 16pt; font-weight: normal; }
  .run { display: inline-block; max-width: 100%; white-space: pre; }
  .centered { text-align: center; }
  .written { padding-bottom: 50mm; }
  .note { padding-left: 8pt; border-left: 2pt solid silver; white-space: pre-wrap; }`;

// Typesetting is synchronous, so this lets the UI render between questions.
const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

const renderRow = (label, html) => `<div class="row"><b>${label}.</b><div>${html}</div></div>`;

/**
 * Resolves to a printable page: the questions, then their answers from a new sheet.
 *
 * @param {{question: object, caption: string, noteText?: string}[]} entries
 * @param {{language: string, title: string, subtitle: string, answers: string, note: string}} labels
 * @param resources As for richTextToHtml.
 */
export async function buildNotebookHtml(entries, labels, resources) {
  const render = (text) => richTextToHtml(text, resources);

  function renderQuestion({ question, caption }, index) {
    const { passage, stem, options, type } = question;
    const startsPassage = passage && passage.id !== entries[index - 1]?.question.passage?.id;
    const optionRows = options.map((option, optionIndex) =>
      renderRow(getOptionLetter(optionIndex), render(option)),
    );
    const body = `<small>${escapeHtml(caption)}</small>${render(stem)}
      <div class="options">${optionRows.join('')}</div>`;
    return `${startsPassage ? `<blockquote>${render(passage.text)}</blockquote>` : ''}
      <article class="${escapeHtml(type)}">${renderRow(index + 1, body)}</article>`;
  }

  function renderAnswer({ question: { options, answer, explanation }, noteText }, index) {
    const key =
      options.length > 0
        ? `<p><b>${escapeHtml(answer.join(''))}</b></p>`
        : render(answer.join('\n'));
    const note = noteText
      ? `<p class="note"><small>${escapeHtml(labels.note)}</small>${escapeHtml(noteText)}</p>`
      : '';
    return `<article>${renderRow(index + 1, key + render(explanation) + note)}</article>`;
  }

  const questions = [];
  const answers = [];
  for (const [index, entry] of entries.entries()) {
    await yieldToEventLoop();
    questions.push(renderQuestion(entry, index));
    answers.push(renderAnswer(entry, index));
  }
  const title = escapeHtml(labels.title);
  return `<!DOCTYPE html><html lang="${escapeHtml(labels.language)}">
    <head><meta charset="utf-8"><title>${title}</title><style>${styleSheet}</style></head>
    <body><header><h1>${title}</h1><small>${escapeHtml(labels.subtitle)}</small></header>
    ${questions.join('')}<h2>${escapeHtml(labels.answers)}</h2>${answers.join('')}</body></html>`;
}
