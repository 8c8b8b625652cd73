import { buildSyllabusTree, listExamYears } from './syllabusTree';

const chapters = [{ id: 'parent' }, { id: 'child', parentId: 'parent' }];
const buildEntries = (count) =>
  Array.from({ length: count }, (_, index) => ({ id: `q${index}`, chapter: 'child' }));
const buildResults = (grades) =>
  grades.map((correct, index) => ({ questionId: `q${index}`, correct, at: '2027-01-01' }));

test('a parent counts its own questions and its children’s', () => {
  const entries = [...buildEntries(3), { id: 'direct', chapter: 'parent' }];

  const [actual] = buildSyllabusTree(chapters, entries, buildResults([true, false]));

  expect(actual).toMatchObject({ totalCount: 4, doneCount: 2 });
  expect(actual.children).toMatchObject([{ totalCount: 3, doneCount: 2 }]);
});

test('a result for a question that left the bank is not counted', () => {
  const [actual] = buildSyllabusTree(chapters, [], buildResults([true]));

  expect(actual).toMatchObject({ doneCount: 0, mastery: null });
});

test.each([
  [[false, false, false, false], false],
  [[false, false, false, true, true], true],
  [[false, false, true, true, true], false],
])('with results %j, isWeak is %s', (grades, expected) => {
  expect(buildSyllabusTree(chapters, buildEntries(9), buildResults(grades))[0].isWeak).toBe(
    expected,
  );
});

test('a filter narrows the counts but not the mastery', () => {
  const results = buildResults(Array(5).fill(true));

  const [actual] = buildSyllabusTree(chapters, buildEntries(5), results, { examYear: 2024 });

  expect(actual).toMatchObject({ totalCount: 0, mastery: 0.85 });
});

test('lists exam years newest first, with their counts', () => {
  expect(listExamYears([{ examYear: 2019 }, {}, { examYear: 2024 }, { examYear: 2019 }])).toEqual([
    { examYear: 2024, questionCount: 1 },
    { examYear: 2019, questionCount: 2 },
  ]);
});
