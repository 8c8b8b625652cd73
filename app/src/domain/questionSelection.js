import { computeChapterRates } from './chapterRates.js';
import { collectEvidence } from './mastery.js';
import { questionTypes } from './question.js';
import { sortByDueTime } from './reviewSchedule.js';

export const practiceSize = 20;

/** Enough to fill a practice from one chapter even when some passages do not fit. */
const maxCandidatesPerChapter = 5 * practiceSize;

const priorities = { unseen: 0, wrong: 1, correct: 2 };

/** Groups `items` by passage, in order of first appearance and then of `passageIndex`. */
function groupByPassage(items) {
  const groups = [];
  const groupsByPassageId = new Map();
  for (const item of items) {
    const passageId = item.passageId ?? item.passage?.id;
    const group = groupsByPassageId.get(passageId) ?? [];
    if (group.length === 0) groups.push(group);
    if (passageId) groupsByPassageId.set(passageId, group);
    group.push(item);
  }
  groupsByPassageId.forEach((group) => group.sort((a, b) => a.passageIndex - b.passageIndex));
  return groups;
}

/** Moves the questions of each passage next to each other, in the passage's order. */
export function orderByPassage(questions) {
  return groupByPassage(questions).flat();
}

function rankGroup(group, resultsById, random) {
  const results = group.map((entry) => resultsById.get(entry.id));
  if (results.includes(undefined)) return { group, priority: priorities.unseen, order: random() };
  return {
    group,
    priority: results.every((result) => result.correct) ? priorities.correct : priorities.wrong,
    order: Math.max(...results.map((result) => Date.parse(result.at))),
  };
}

/** Splits ranked groups into one list for each priority, the most urgent first. */
function splitByPriority(rankedGroups) {
  return Object.values(priorities).map((priority) =>
    rankedGroups.filter((rankedGroup) => rankedGroup.priority === priority),
  );
}

/** Orders the groups of one priority so that each chapter's questions come up at its rate. */
function interleaveChapters(rankedGroups, ratesByChapterId, random) {
  const questionCounts = new Map();
  const candidates = [];
  for (const { group } of rankedGroups.sort((a, b) => a.order - b.order)) {
    const [{ chapter }] = group;
    // The random start gives a chapter with a low rate its chance of a question.
    const questionCount = questionCounts.get(chapter) ?? random();
    if (questionCount > maxCandidatesPerChapter) continue;
    questionCounts.set(chapter, questionCount + group.length);
    candidates.push({ group, position: questionCount / ratesByChapterId.get(chapter) });
  }
  return candidates.sort((a, b) => a.position - b.position).map(({ group }) => group);
}

/** Whether a bank entry is in `chapterIds`, new enough, and from the filter's past papers. */
export function matchFilter(
  entry,
  { chapterIds, examYear, pastPapersOnly, publishedAfterMs = -Infinity },
) {
  if (entry.publishedAtMs <= publishedAfterMs) return false;
  if (chapterIds && !chapterIds.includes(entry.chapter)) return false;
  if (examYear) return entry.examYear === examYear;
  return !pastPapersOnly || Boolean(entry.examYear);
}

/**
 * Picks the questions of one practice: unseen ones at random, then those last answered wrongly,
 * then the rest, the longest unpractised first. Within each of the three, chapters are drawn by
 * computeChapterRates. A passage group is taken whole or not at all, and only the first may exceed
 * `count`. The result is in a paper's order of question types.
 *
 * @param {object} options
 * @param {import('../storage/bankIndex').BankEntry[]} options.entries
 * @param {{questionId: string, correct: boolean, at: string}[]} options.results Latest attempts.
 * @param {object[]} [options.chapters] The subject's, for their weights.
 * @param {object} [options.filter] See matchFilter.
 * @param {() => number} options.random
 * @returns {string[]} Question ids.
 */
export function selectQuestionIds({
  entries,
  results,
  chapters = [],
  filter = {},
  count = practiceSize,
  random,
}) {
  const resultsById = new Map(results.map((result) => [result.questionId, result]));
  const rankedGroups = groupByPassage(entries)
    .filter((group) => group.some((entry) => matchFilter(entry, filter)))
    .map((group) => rankGroup(group, resultsById, random));
  const chapterIds = [...new Set(rankedGroups.map(({ group }) => group[0].chapter))];
  const rates = computeChapterRates(chapterIds, chapters, collectEvidence(entries, results));
  const candidates = splitByPriority(rankedGroups).flatMap((groups) =>
    interleaveChapters(groups, rates, random),
  );

  const selectedGroups = [];
  let selectedCount = 0;
  for (const group of candidates) {
    if (selectedCount > 0 && selectedCount + group.length > count) continue;
    selectedGroups.push(group);
    selectedCount += group.length;
  }
  const getTypeIndex = (group) => questionTypes.indexOf(group[0].type);
  return selectedGroups
    .sort((a, b) => getTypeIndex(a) - getTypeIndex(b))
    .flatMap((group) => group.map((entry) => entry.id));
}

/** Lists the unmastered notebook questions, of `subject` if given, the most overdue first. */
export function listUnmasteredIds(notebookItems, subject) {
  const items = notebookItems.filter(
    (item) => !item.mastered && (!subject || item.subject === subject),
  );
  return sortByDueTime(items).map((item) => item.questionId);
}

/** Adds the children of each of `chapterIds`. */
export function expandChapterIds(chapterIds, chapters) {
  const children = chapters.filter((chapter) => chapterIds.includes(chapter.parentId));
  return [...chapterIds, ...children.map((chapter) => chapter.id)];
}
