import gradingCases from '@ashore/common/testdata/gradingCases.json';
import fc from 'fast-check';

import { gradeResponse } from './grading';

test.each(gradingCases)('$name', ({ question, expected, ...attempt }) => {
  expect(gradeResponse(question, attempt)).toEqual(expected);
});

describe('properties', () => {
  const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 1 });
  const letters = fc.shuffledSubarray([...'ABCDE'], { minLength: 1 });
  const blankKey = fc.stringMatching(/^[a-zA-Z0-9+/().-]{1,12}$/);
  const padding = fc.string({ unit: fc.constantFrom(' ', '\u3000', '\u00a0', '\u200b') });
  const toFullWidth = (text) =>
    text.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
  const gradeBlank = (key, typedText, attempt) =>
    gradeResponse({ type: 'fill', answer: [key] }, { response: [typedText], ...attempt }).correct;

  test('a choice is correct exactly when it has the letters of the key, in any order', () => {
    assertProperty(letters, letters, (answer, response) => {
      const expected =
        answer.length === response.length && answer.every((letter) => response.includes(letter));

      expect(gradeResponse({ type: 'multi', answer }, { response }).correct).toBe(expected);
    });
  });

  test('a blank ignores width and surrounding space', () => {
    assertProperty(blankKey, padding, padding, (key, prefix, suffix) => {
      expect(gradeBlank(key, prefix + toFullWidth(key) + suffix)).toBe(true);
    });
  });

  test('a blank with extra text is wrong, even if the student marks it correct', () => {
    assertProperty(blankKey, blankKey, (key, extraText) => {
      expect(gradeBlank(key, key + extraText, { selfMarkedCorrect: true })).toBe(false);
    });
  });

  test('an empty blank is wrong for any key', () => {
    assertProperty(fc.string({ unit: 'binary' }), padding, (key, typedText) => {
      expect(gradeBlank(key, typedText)).toBe(false);
    });
  });
});
