const figureAddress = /\]\(\/figures\/[^)]*\)/g;
const texLayoutCommands = /\\(limits|left|right|displaystyle|mathrm|text)(?![a-z])/g;
const texDelimiters = /\\[()[\]]|[$\\{}]/g;

/** Folds case and width, and drops TeX's layout, so that `x^2` finds `$x^{2}$`. */
function foldText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(texLayoutCommands, '')
    .replace(texDelimiters, '');
}

/** The searchable text of a question. A passage is searched under its first question only. */
export function buildSearchText({ stem, options, sourcePaper, passage, passageIndex = 1 }) {
  const passageText = passageIndex === 1 ? passage?.text : '';
  const text = [stem, ...options, sourcePaper, passageText].filter(Boolean).join('\n');
  return foldText(text.replace(figureAddress, ''));
}

/** Splits typed text at white space. Terms match as substrings, so Chinese needs no segmentation. */
export function parseSearchTerms(typedText) {
  return foldText(typedText).split(/\s+/).filter(Boolean);
}
