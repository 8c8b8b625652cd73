// The server grades by the same rules; common/testdata/gradingCases.json runs against both.

const formulaPattern = /\$[^$]+\$(\D|$)|\\\([^]+\\\)|\\\[[^]+\\\]/;
const fullWidthOffset = '！'.charCodeAt(0) - '!'.charCodeAt(0);

export function isFormula(answerKey) {
  return formulaPattern.test(answerKey);
}

/** Folds width, drops invisible characters and trims. Not NFKC, which would turn 2³ into 23. */
function normalizeBlank(text) {
  return text
    .replace(/[！-～]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - fullWidthOffset),
    )
    .replace(/[\u3000\u00a0]/g, ' ')
    .replace(/\u2212/g, '-')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

export function listAcceptedForms(question, blankIndex) {
  return [question.answer[blankIndex], ...(question.acceptedAnswers?.[blankIndex] ?? [])];
}

/** Reports whether `typedText` is one of the accepted forms of a blank. */
export function matchBlank(question, blankIndex, typedText) {
  const normalize = isFormula(question.answer[blankIndex])
    ? (text) => normalizeBlank(text).replace(/\s/g, '')
    : normalizeBlank;
  const actual = normalize(typedText);
  const forms = listAcceptedForms(question, blankIndex);
  return actual !== '' && forms.some((form) => normalize(form) === actual);
}

function gradeChoice(question, { response }) {
  const joinLetters = (letters) => [...new Set(letters)].sort().join('');
  return { correct: joinLetters(response) === joinLetters(question.answer), canSelfMark: false };
}

function gradeFill(question, { response, context = 'practice', selfMarkedCorrect }) {
  if (response.length !== question.answer.length) return { correct: false, canSelfMark: false };
  const missedKeys = question.answer.filter(
    (_, index) => !matchBlank(question, index, response[index]),
  );
  if (missedKeys.length === 0) return { correct: true, canSelfMark: false };
  const canSelfMark = context === 'practice' && missedKeys.every(isFormula);
  return { correct: canSelfMark && selfMarkedCorrect === true, canSelfMark };
}

/** A written answer is correct at 3/5 of the question's points or more. */
function gradeWritten(question, { selfMarkedPoints, selfMarkedCorrect }) {
  const correct =
    selfMarkedPoints === undefined
      ? selfMarkedCorrect === true
      : selfMarkedPoints * 5 >= question.points * 3;
  return { correct, canSelfMark: true };
}

/**
 * Grades one response against a question that has its answer key.
 *
 * @param {object} question
 * @param {{response: string[], context?: 'practice' | 'homework' | 'mock',
 *   selfMarkedCorrect?: boolean, selfMarkedPoints?: number}} attempt
 * @returns {{correct: boolean, canSelfMark: boolean}} `canSelfMark` means that the student's own
 *   mark decides `correct`.
 */
export function gradeResponse(question, attempt) {
  if (question.type === 'fill') return gradeFill(question, attempt);
  if (question.type === 'written') return gradeWritten(question, attempt);
  return gradeChoice(question, attempt);
}
