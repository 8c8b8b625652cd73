/**
 * What selection and filters need to know about a question, without its body.
 *
 * @typedef {object} BankEntry
 * @property {string} id
 * @property {number} version
 * @property {string} chapter
 * @property {'single' | 'multi' | 'fill' | 'written'} type
 * @property {number} publishedAtMs
 * @property {number} [examYear]
 * @property {string} [passageId]
 * @property {number} [passageIndex]
 *
 * @typedef {Map<string, BankEntry[]>} BankIndex One subject's entries, by chapter id.
 */

/** @returns {BankEntry} */
export function createBankEntry({
  id,
  version,
  chapter,
  type,
  examYear,
  passage,
  passageIndex,
  publishedAt,
}) {
  const publishedAtMs = Date.parse(publishedAt);
  return {
    id,
    version,
    chapter,
    type,
    examYear,
    passageId: passage?.id,
    passageIndex,
    publishedAtMs,
  };
}

/** @param {BankIndex} index */
export function listIndexIds(index) {
  return [...index.values()].flatMap((entries) => entries.map((entry) => entry.id));
}

/**
 * Returns a copy of `index` without `removedIds` and with `entries` added or replaced. A chapter
 * that did not change keeps its array, so callers can compare by identity.
 *
 * @param {BankIndex} index
 */
export function updateBankIndex(index, entries, removedIds) {
  const staleIds = new Set([...removedIds, ...entries.map((entry) => entry.id)]);
  const chapterIds = new Set([...index.keys(), ...entries.map((entry) => entry.chapter)]);
  const nextIndex = new Map();
  for (const chapterId of chapterIds) {
    const current = index.get(chapterId) ?? [];
    const kept = current.filter((entry) => !staleIds.has(entry.id));
    const added = entries.filter((entry) => entry.chapter === chapterId);
    const isUnchanged = kept.length === current.length && added.length === 0;
    nextIndex.set(chapterId, isUnchanged ? current : [...kept, ...added]);
  }
  return nextIndex;
}

/** Selects the last `count` ids of the largest chapter, and the rest of any passage among them. */
export function selectEvictionIds(index, count) {
  const [largestChapter = []] = [...index.values()].sort((a, b) => b.length - a.length);
  const getGroupId = (entry) => entry.passageId ?? entry.id;
  const groupIds = new Set(largestChapter.slice(-count).map(getGroupId));
  return [...index.values()]
    .flat()
    .filter((entry) => groupIds.has(getGroupId(entry)))
    .map((entry) => entry.id);
}
