const noCoverage = { publishedCount: 0, draftCount: 0, missingExplanationCount: 0 };

/** Returns `subjects` with each chapter's coverage counts merged into the chapter. */
export function addCoverage(subjects, coverageItems) {
  const coverageById = new Map(coverageItems.map((item) => [item.chapterId, item]));
  return subjects.map((subject) => ({
    ...subject,
    chapters: subject.chapters.map((chapter) => ({
      ...noCoverage,
      ...coverageById.get(chapter.id),
      ...chapter,
    })),
  }));
}

/** Returns the children of `parentId`, or the top-level chapters when it is undefined. */
export function listChildren(chapters, parentId) {
  return chapters.filter((chapter) => chapter.parentId === parentId);
}

export function listLeafChapters(chapters) {
  const parentIds = new Set(chapters.map((chapter) => chapter.parentId));
  return chapters.filter((chapter) => !parentIds.has(chapter.id));
}

export function hasGap(chapter) {
  return chapter.isShortOfQuestions || chapter.missingExplanationCount > 0;
}

/** Totals a subject's chapters. A parent's counts include its children's, so each counts once. */
export function summarizeCoverage(chapters) {
  const topLevelChapters = listChildren(chapters, undefined);
  const leafChapters = listLeafChapters(chapters);
  const sumField = (field) => topLevelChapters.reduce((sum, chapter) => sum + chapter[field], 0);
  return {
    publishedCount: sumField('publishedCount'),
    missingExplanationCount: sumField('missingExplanationCount'),
    chapterCount: leafChapters.length,
    readyChapterCount: leafChapters.filter((chapter) => !hasGap(chapter)).length,
  };
}

/**
 * Returns `{subject, chapter}` for each leaf chapter with a gap, the most exam marks first.
 * A subject without any question comes last: nobody practises it yet.
 */
export function listGaps(subjects) {
  function getMarks({ subject, chapter }) {
    const hasQuestions = subject.chapters.some(({ publishedCount }) => publishedCount > 0);
    return hasQuestions ? subject.fullMarks * chapter.weight : 0;
  }
  return subjects
    .flatMap((subject) =>
      listLeafChapters(subject.chapters)
        .filter(hasGap)
        .map((chapter) => ({ subject, chapter })),
    )
    .sort((first, second) => getMarks(second) - getMarks(first));
}

/** Returns the leaf chapters that have a gap and their parents, in syllabus order. */
export function keepChaptersWithGaps(chapters) {
  const gapChapters = listLeafChapters(chapters).filter(hasGap);
  const keptIds = new Set(gapChapters.flatMap(({ id, parentId }) => [id, parentId]));
  return chapters.filter((chapter) => keptIds.has(chapter.id));
}

/** Returns the sibling ids with `chapter` moved by `offset` (-1 or 1), or null at either end. */
export function getMovedSiblingIds(chapters, chapter, offset) {
  const ids = listChildren(chapters, chapter.parentId).map(({ id }) => id);
  const index = ids.indexOf(chapter.id);
  const neighborId = ids[index + offset];
  return neighborId ? ids.with(index, neighborId).with(index + offset, chapter.id) : null;
}
