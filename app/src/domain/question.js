import { isFormula, listAcceptedForms } from './grading.js';

export const questionTypes = ['single', 'multi', 'fill', 'written'];

const mathsSubjectCode = 'maths';
const blankMarker = /_{3,}/g;

export function getOptionLetter(optionIndex) {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}

/** Homework arrives without answer keys until it is submitted. */
export function hasAnswerKey(question) {
  return question.answer?.length > 0;
}

export function countBlanks(question) {
  if (hasAnswerKey(question)) return question.answer.length;
  return question.blankCount ?? question.stem.match(blankMarker)?.length ?? 1;
}

/** A maths blank gets the symbol row and drops spaces, unless every accepted form needs one. */
export function isMathsBlank(question, blankIndex) {
  const isMathsSubject = question.subject === mathsSubjectCode;
  if (!hasAnswerKey(question)) return isMathsSubject;
  if (isFormula(question.answer[blankIndex])) return true;
  return isMathsSubject && listAcceptedForms(question, blankIndex).some((form) => !/\s/.test(form));
}

export function isBlankResponse(response) {
  return response.every((value) => value.trim() === '');
}

/** Returns the response after a tap on the option `letter`. */
export function selectOption(question, response, letter) {
  if (question.type === 'single') return [letter];
  return response.includes(letter)
    ? response.filter((selected) => selected !== letter)
    : [...response, letter].sort();
}

/** Returns a response with one value for every blank, and `text` in blank `blankIndex`. */
export function setBlankText(question, response, blankIndex, text) {
  return Array.from({ length: countBlanks(question) }, (_, index) =>
    index === blankIndex ? text : (response[index] ?? ''),
  );
}

/** @returns {'idle' | 'selected' | 'correct' | 'wrong' | 'missed'} */
export function getOptionState(question, response, letter, showsAnswerKey) {
  const isSelected = response.includes(letter);
  if (!showsAnswerKey) return isSelected ? 'selected' : 'idle';
  if (!question.answer.includes(letter)) return isSelected ? 'wrong' : 'idle';
  const isMissed = question.type === 'multi' && !isSelected && response.length > 0;
  return isMissed ? 'missed' : 'correct';
}
