import fc from 'fast-check';

import {
  expandChapterIds,
  listUnmasteredIds,
  orderByPassage,
  selectQuestionIds,
} from './questionSelection';

const buildEntry = (id, fields) => ({ id, chapter: 'limits', type: 'single', ...fields });
const buildResult = (questionId, correct, day) => ({ questionId, correct, at: `2026-01-0${day}` });

function buildGroup(passageId, size, fields) {
  return Array.from({ length: size }, (_, index) =>
    buildEntry(`${passageId}${index + 1}`, { passageId, passageIndex: index + 1, ...fields }),
  );
}

function select(entries, options) {
  return selectQuestionIds({ entries, results: [], random: () => 0, ...options });
}

test('takes unseen questions, then wrong ones, then the longest unpractised', () => {
  const entries = ['recent', 'old', 'wrong', 'unseen'].map((id) => buildEntry(id));
  const results = [
    buildResult('recent', true, 3),
    buildResult('old', true, 1),
    buildResult('wrong', false, 4),
  ];
  expect(select(entries, { results, count: 3 })).toEqual(['unseen', 'wrong', 'old']);
});

test('takes 20 questions by default', () => {
  const entries = Array.from({ length: 30 }, (_, index) => buildEntry(`${index}`));
  expect(select(entries)).toHaveLength(20);
});

test('orders the selection by question type', () => {
  const entries = ['written', 'fill', 'single', 'multi'].map((type) => buildEntry(type, { type }));
  expect(select(entries)).toEqual(['single', 'multi', 'fill', 'written']);
});

test('skips a passage group that does not fit', () => {
  const entries = [buildEntry('first'), ...buildGroup('p', 3), buildEntry('last')];
  expect(select(entries, { count: 3 })).toEqual(['first', 'last']);
});

test('takes a first group that exceeds count whole', () => {
  expect(select(buildGroup('p', 3), { count: 2 })).toEqual(['p1', 'p2', 'p3']);
});

test('takes the whole group when one of its questions is in the chapter', () => {
  const [first, second] = buildGroup('p', 2);
  const entries = [{ ...second, chapter: 'vocabulary' }, first, buildEntry('other')];
  expect(select(entries, { filter: { chapterIds: ['vocabulary'] } })).toEqual(['p1', 'p2']);
});

test('never splits or reorders a passage group', () => {
  const groupSizes = fc.array(fc.integer({ min: 1, max: 25 }), { maxLength: 12 });
  const property = fc.property(groupSizes, fc.infiniteStream(fc.nat()), (sizes, numbers) => {
    const groups = sizes.map((size, index) => buildGroup(`p${index}-`, size));
    const actual = select(groups.flat().reverse(), { random: () => numbers.next().value });
    for (const ids of groups.map((group) => group.map((entry) => entry.id))) {
      const startIndex = actual.findIndex((id) => ids.includes(id));
      if (startIndex >= 0) expect(actual.slice(startIndex, startIndex + ids.length)).toEqual(ids);
    }
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [{ examYear: 2024 }, ['2024']],
  [{ pastPapersOnly: true }, ['2023', '2024']],
])('filters by %j', (filter, expected) => {
  const pastEntries = [2023, 2024].map((examYear) => buildEntry(`${examYear}`, { examYear }));
  expect(select([buildEntry('mock'), ...pastEntries], { filter })).toEqual(expected);
});

test('orderByPassage joins the questions of a passage', () => {
  const questions = [
    { id: 'second', passage: { id: 'p' }, passageIndex: 2 },
    { id: 'alone' },
    { id: 'first', passage: { id: 'p' }, passageIndex: 1 },
  ];
  expect(orderByPassage(questions).map(({ id }) => id)).toEqual(['first', 'second', 'alone']);
});

test('listUnmasteredIds lists the subject’s open mistakes, oldest first', () => {
  const items = [
    { questionId: 'new', subject: 'maths', lastWrongAt: '2026-01-02' },
    { questionId: 'old', subject: 'maths', lastWrongAt: '2026-01-01' },
    { questionId: 'mastered', subject: 'maths', lastWrongAt: '2026-01-01', mastered: true },
    { questionId: 'other', subject: 'english', lastWrongAt: '2026-01-01' },
  ];
  expect(listUnmasteredIds(items, 'maths')).toEqual(['old', 'new']);
});

test('expandChapterIds adds the children of a parent chapter', () => {
  const chapters = [
    { id: 'limits', parentId: 'calculus' },
    { id: 'matrices', parentId: 'algebra' },
  ];
  expect(expandChapterIds(['calculus'], chapters)).toEqual(['calculus', 'limits']);
});
