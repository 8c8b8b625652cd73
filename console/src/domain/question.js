/**
 * `Content` is the API's QuestionContent with every field present; an unset number is null.
 * @typedef {ReturnType<typeof createContent>} Content
 */

export const questionTypes = ['single', 'multi', 'fill', 'written'];
export const optionLetters = 'ABCDEFGH';

/** The limits of QuestionContent in the API, which the form's controls enforce. */
export const limits = {
  minOptionCount: 2,
  maxOptionCount: optionLetters.length,
  maxBlankCount: 20,
  maxAcceptedFormCount: 20,
  maxTextLength: 20_000,
  maxOptionLength: 4000,
  maxBlankLength: 1000,
  maxSourcePaperLength: 200,
  maxPassageIndex: 100,
  maxPoints: 300,
  minExamYear: 1977,
  maxExamYear: 2100,
};

const defaultOptionCount = 4;

export function isChoice(type) {
  return type === 'single' || type === 'multi';
}

function padOptions(options) {
  const length = Math.max(options.length || defaultOptionCount, limits.minOptionCount);
  return Array.from({ length }, (_, index) => options[index] ?? '');
}

/** Gives the options and answer the shape that the type needs, dropping what the form cannot show. */
function fitAnswerToType({ type, options = [], answer = [], acceptedAnswers = [] }) {
  if (isChoice(type)) {
    const shownOptions = padOptions(options).slice(0, limits.maxOptionCount);
    const letters = [...optionLetters.slice(0, shownOptions.length)];
    const keys = letters.filter((letter) => answer.includes(letter));
    const isAmbiguous = type === 'single' && keys.length > 1;
    return { options: shownOptions, answer: isAmbiguous ? [] : keys, acceptedAnswers: [] };
  }
  if (type === 'written') return { options: [], answer: [answer.join('\n')], acceptedAnswers: [] };
  const keys = answer.length > 0 ? answer : [''];
  const forms = keys.map((_, index) => acceptedAnswers[index] ?? []);
  return { options: [], answer: keys, acceptedAnswers: forms };
}

/** Returns form content from the API's content, an import row's draft or any part of either. */
export function createContent(source = {}) {
  const type = questionTypes.includes(source.type) ? source.type : 'single';
  return {
    chapterId: source.chapterId ?? null,
    type,
    passage: source.passage ?? '',
    passageIndex: source.passageIndex || null,
    stem: source.stem ?? '',
    ...fitAnswerToType({ ...source, type }),
    explanation: source.explanation ?? '',
    points: source.points || null,
    examYear: source.examYear || null,
    sourcePaper: source.sourcePaper ?? '',
  };
}

/** Returns the API's QuestionContent. The server supplies the defaults of unset fields. */
export function toRequestContent(content) {
  const passageIndex = content.passage ? (content.passageIndex ?? 1) : null;
  const entries = Object.entries({ ...content, passageIndex });
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

/** Letters and text do not convert into each other, so such a change clears the answer. */
export function changeType(content, type) {
  const answer = isChoice(content.type) === isChoice(type) ? content.answer : [];
  return createContent({ ...content, type, answer });
}

/** Removes an option and keeps the answer on the options that it named. */
export function removeOption(content, index) {
  const answer = content.answer
    .map((letter) => optionLetters.indexOf(letter))
    .filter((keyIndex) => keyIndex !== index)
    .map((keyIndex) => optionLetters[keyIndex > index ? keyIndex - 1 : keyIndex]);
  return { ...content, options: content.options.toSpliced(index, 1), answer };
}

/** Returns the names of the fields that must be filled in before `content` can be published. */
export function listMissingFields({ stem, options, answer }) {
  const isBlank = (text) => text.trim() === '';
  const isMissing = {
    stem: isBlank(stem),
    options: options.some(isBlank),
    answer: answer.length === 0 || answer.some(isBlank),
  };
  return Object.keys(isMissing).filter((field) => isMissing[field]);
}

/** Returns the content of a new question that follows `last` in its passage group. */
export function createGroupContent(last, { sharesOptions }) {
  return createContent({
    ...last,
    passageIndex: Math.min(last.passageIndex + 1, limits.maxPassageIndex),
    stem: '',
    options: sharesOptions ? last.options : [],
    answer: [],
    acceptedAnswers: [],
    explanation: '',
  });
}
