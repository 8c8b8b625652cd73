import { getMovedSiblingIds, keepChaptersWithGaps, listGaps, summarizeCoverage } from './syllabus';

function createChapter(id, fields) {
  return { id, weight: 10, publishedCount: 20, missingExplanationCount: 0, ...fields };
}

const algebra = createChapter('algebra', { publishedCount: 25 });
const matrices = createChapter('matrices', { parentId: 'algebra' });
const vectors = createChapter('vectors', {
  parentId: 'algebra',
  publishedCount: 5,
  isShortOfQuestions: true,
});
const series = createChapter('series', { missingExplanationCount: 3 });
const chapters = [algebra, matrices, vectors, series];

test('counts the questions of a child chapter once', () => {
  expect(summarizeCoverage(chapters)).toEqual({
    publishedCount: 45,
    missingExplanationCount: 3,
    chapterCount: 3,
    readyChapterCount: 1,
  });
});

test('ranks gaps by exam marks across subjects', () => {
  const subjects = [
    { fullMarks: 100, chapters: [{ ...series, weight: 12 }] },
    { fullMarks: 150, chapters: [algebra, matrices, vectors] },
  ];

  expect(listGaps(subjects).map(({ chapter }) => chapter.id)).toEqual(['vectors', 'series']);
});

test('ranks the gaps of a subject without questions last', () => {
  const subjects = [
    { fullMarks: 300, chapters: [{ ...vectors, publishedCount: 0 }] },
    { fullMarks: 100, chapters: [series] },
  ];

  expect(listGaps(subjects).map(({ chapter }) => chapter.id)).toEqual(['series', 'vectors']);
});

test('keeps the parent of a chapter with a gap', () => {
  expect(keepChaptersWithGaps(chapters)).toEqual([algebra, vectors, series]);
});

test('moves a chapter among its siblings only', () => {
  expect(getMovedSiblingIds(chapters, series, -1)).toEqual(['series', 'algebra']);
});

test('does not move the first sibling up', () => {
  expect(getMovedSiblingIds(chapters, matrices, -1)).toBeNull();
});
