import { selectQuestionIds } from './questionSelection';

const entries = ['first', 'second'].flatMap((chapter) =>
  Array.from({ length: 200 }, (_, index) => ({
    id: `${chapter}-${index}`,
    chapter,
    type: 'single',
  })),
);

function buildResults(chapter, correct) {
  return Array.from({ length: 10 }, (_, index) => ({
    questionId: `${chapter}-${index}`,
    correct,
    at: '2027-03-01',
  }));
}

function countFromFirstChapter({ results = [], weights = [1, 1] }) {
  const chapters = ['first', 'second'].map((id, index) => ({ id, weight: weights[index] }));
  const ids = selectQuestionIds({ entries, results, chapters, random: () => 0.5 });
  return ids.filter((id) => id.startsWith('first')).length;
}

test('equal chapters share a practice evenly', () => {
  expect(countFromFirstChapter({})).toBe(10);
});

test('a weak chapter takes all of a practice but the exploration', () => {
  const results = [...buildResults('first', false), ...buildResults('second', true)];

  expect(countFromFirstChapter({ results })).toBe(19);
});

test('a chapter with more marks gets more questions', () => {
  expect(countFromFirstChapter({ weights: [9, 1] })).toBe(15);
});
