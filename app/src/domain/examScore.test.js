import { buildMockPaper, buildQuestion, buildQuestions } from '@ashore/dev/fakeServer';

import { gradeExam, listWeakestChapters } from './examScore';

function gradeResponses(questions, responses) {
  const answers = responses.map((response, index) => ({
    questionId: questions[index].id,
    response,
  }));
  return gradeExam({ ...buildMockPaper(questions), answers, selfMarks: [] }, questions);
}

test.each([
  [0.5, 10],
  [0.1, 2],
])('twenty questions of %f marks sum to exactly %i', (points, expected) => {
  const actual = gradeResponses(buildQuestions(20, { points }), Array(20).fill(['B']));

  expect(actual.score).toBe(expected);
});

test('of the 15 selections from four options, only the exact set scores', () => {
  const question = buildQuestion({ type: 'multi', answer: ['A', 'C'] });
  const selections = Array.from({ length: 15 }, (_, index) =>
    ['D', 'C', 'B', 'A'].filter((_letter, bit) => (index + 1) & (1 << bit)),
  );

  const actual = selections.filter((letters) => gradeResponses([question], [letters]).score > 0);

  expect(actual).toEqual([['C', 'A']]);
});

test('the weakest chapters are those that lost the most marks', () => {
  const questions = [
    buildQuestion({ id: 'a', chapter: 'limits', points: 2 }),
    buildQuestion({ id: 'b', chapter: 'series', points: 5 }),
    buildQuestion({ id: 'c', chapter: 'matrices', points: 9 }),
  ];

  const actual = listWeakestChapters(gradeResponses(questions, [['A'], [], ['B']]).items);

  expect(actual.map(({ chapter }) => chapter)).toEqual(['series', 'limits']);
});
