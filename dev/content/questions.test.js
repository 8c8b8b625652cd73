import { listInlines } from '@ashore/common/richText/parseRichText';
import { typesetTex } from '@ashore/common/tex/typesetTex';
import { demoSubjects, loadQuestions } from './questions.mjs';

function listAnswerKeys(subjectCode, language) {
  return loadQuestions(subjectCode, language).map(({ type, answer }) =>
    type === 'written' ? { type } : { type, answer },
  );
}

function listAllInlines(language) {
  return demoSubjects
    .flatMap((subjectCode) => loadQuestions(subjectCode, language))
    .flatMap(({ passage, stem, options, answer, explanation }) => [
      passage,
      stem,
      ...options,
      ...answer,
      explanation,
    ])
    .flatMap(listInlines);
}

test.each(demoSubjects)('both editions of %s have the same answer keys', (subjectCode) => {
  expect(listAnswerKeys(subjectCode, 'zh')).toEqual(listAnswerKeys(subjectCode, 'en'));
});

describe.each(['en', 'zh'])('the %s edition', (language) => {
  test('has at least 200 questions', () => {
    const questions = demoSubjects.flatMap((subjectCode) => loadQuestions(subjectCode, language));

    expect(questions.length).toBeGreaterThanOrEqual(200);
  });

  test('typesets every formula', () => {
    const formulas = listAllInlines(language).filter((inline) => inline.type === 'formula');

    expect(formulas).not.toHaveLength(0);
    expect(formulas.filter((formula) => typesetTex(formula.tex) === null)).toEqual([]);
  });

  test('leaves no formula or figure markup unparsed', () => {
    const textNodes = listAllInlines(language).filter((inline) => inline.type === 'text');

    expect(textNodes.filter(({ text }) => /[$\\]|!\[/.test(text))).toEqual([]);
  });
});
