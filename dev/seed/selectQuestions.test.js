import { demoPapers } from '../content/papers.mjs';
import { loadQuestions } from '../content/questions.mjs';
import { selectQuestions } from './selectQuestions.mjs';

/** The demo questions of `subjectCode`, with the fields of the API that the selection reads. */
function loadBank(subjectCode, language) {
  return loadQuestions(subjectCode, language).map(({ type, points, options, passage }, index) => ({
    id: index,
    type,
    points,
    options,
    passage: passage ? { id: passage } : null,
    passageIndex: index,
    acceptedAnswers: [],
  }));
}

describe.each(['en', 'zh'])('in the %s edition', (language) => {
  describe.each(demoPapers.map((paper, index) => [paper.title.en, paper, index]))(
    '%s',
    (title, { subject, sections }, paperIndex) => {
      const bank = loadBank(subject, language);
      const selectAll = () =>
        sections.flatMap((section) => selectQuestions(bank, section, paperIndex));

      test('gives each question its own points', () => {
        const expected = sections.flatMap(({ points }) => points);

        expect(selectAll().map(({ points }) => points)).toEqual(expected);
      });

      test('repeats no question', () => {
        const ids = selectAll().map(({ id }) => id);

        expect(ids).toEqual([...new Set(ids)]);
      });
    },
  );
});

test('a section fails when the bank lacks questions of its points', () => {
  const section = { type: 'written', points: [99] };

  expect(() => selectQuestions(loadBank('maths', 'en'), section, 0)).toThrow(
    'Expected 1 written questions of 99 points, found 0',
  );
});
