/**
 * A subject as one student sits it.
 *
 * @typedef {object} StudentSubject All fields of the API's Subject, except as below.
 * @property {{en: string, zh: string}} label The variant's name, or else the subject's short name.
 * @property {string} [variant] The variant's code.
 * @property {object[]} chapters Only those of the variant, in syllabus order.
 * @property {string[]} excludedChapterIds The other chapters.
 */

function narrowToVariant(subject, variantCode) {
  const variant = subject.variants.find(({ code }) => code === variantCode);
  const isOutsideVariant = (chapter) =>
    Boolean(variant) && chapter.variants.length > 0 && !chapter.variants.includes(variant.code);
  const outsideIds = new Set(subject.chapters.filter(isOutsideVariant).map(({ id }) => id));
  const isExcluded = (chapter) => outsideIds.has(chapter.id) || outsideIds.has(chapter.parentId);
  return {
    ...subject,
    label: variant?.name ?? subject.shortName,
    variant: variant?.code,
    chapters: subject.chapters.filter((chapter) => !isExcluded(chapter)),
    excludedChapterIds: subject.chapters.filter(isExcluded).map(({ id }) => id),
  };
}

/** @returns {StudentSubject[]} The subjects named by the keys of `profile.levels`. */
export function selectStudentSubjects(subjects, profile) {
  return subjects
    .filter((subject) => subject.code in profile.levels)
    .map((subject) => narrowToVariant(subject, profile.variants?.[subject.code]));
}
