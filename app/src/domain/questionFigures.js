import { listInlines } from '@ashore/common/richText/parseRichText.js';

function listTexts({ stem, options, answer = [], explanation = '', passage }) {
  return [stem, ...options, ...answer, explanation, passage?.text ?? ''];
}

/** The names of the figures that `questions` show, each once. */
export function listFigureNames(questions) {
  const names = questions
    .flatMap(listTexts)
    .filter((text) => text.includes('/figures/'))
    .flatMap(listInlines)
    .filter((inline) => inline.type === 'figure')
    .map((figure) => figure.name);
  return [...new Set(names)];
}
