import { sortByDueTime } from './reviewSchedule.js';

export const redoCountForMastery = 2;

/**
 * @typedef {object} NotebookItem
 * @property {string} questionId
 * @property {number} timesWrong
 * @property {string} lastWrongAt
 * @property {string} [lastRedoAt] The latest correct redo since `lastWrongAt`.
 * @property {boolean} mastered
 * @property {number} correctRedoCount Consecutive correct redos since the last wrong attempt.
 *
 * @typedef {object} NotebookEvent
 * @property {'attempt' | 'delete' | 'mark'} kind
 * @property {string} id
 * @property {string} at
 * @property {string} questionId
 * @property {string} [subject] Of an attempt; copied to the item that it creates.
 * @property {string} [chapter] As `subject`.
 * @property {boolean} [correct] Of an attempt.
 * @property {boolean} [isRedo] Of an attempt.
 * @property {boolean} [mastered] Of a mark.
 */

function compareEvents(first, second) {
  return Date.parse(first.at) - Date.parse(second.at) || (first.id < second.id ? -1 : 1);
}

function applyAttempt(item, { questionId, subject, chapter, correct, isRedo, at }) {
  if (!correct) {
    const timesWrong = (item?.timesWrong ?? 0) + 1;
    const { lastRedoAt, ...existingItem } = item ?? { questionId, subject, chapter };
    return { ...existingItem, timesWrong, lastWrongAt: at, mastered: false, correctRedoCount: 0 };
  }
  if (!item || !isRedo) return item;
  const correctRedoCount = Math.min(item.correctRedoCount + 1, redoCountForMastery);
  const mastered = item.mastered || correctRedoCount >= redoCountForMastery;
  return { ...item, correctRedoCount, mastered, lastRedoAt: at };
}

function applyEvent(item, event) {
  if (event.kind === 'attempt') return applyAttempt(item, event);
  if (event.kind === 'delete' || !item) return undefined;
  const correctRedoCount = event.mastered ? item.correctRedoCount : 0;
  return { ...item, mastered: event.mastered, correctRedoCount };
}

/**
 * Applies `events` to `items` in `(at, id)` order, as the server does.
 *
 * @param {NotebookItem[]} items
 * @param {NotebookEvent[]} events
 * @returns {NotebookItem[]}
 */
export function applyNotebookEvents(items, events) {
  const itemsByQuestionId = new Map(items.map((item) => [item.questionId, item]));
  for (const event of [...events].sort(compareEvents)) {
    const item = applyEvent(itemsByQuestionId.get(event.questionId), event);
    if (item) itemsByQuestionId.set(event.questionId, item);
    else itemsByQuestionId.delete(event.questionId);
  }
  return [...itemsByQuestionId.values()];
}

/** Returns `subjectOrder`, followed by the subjects of `items` that it does not list. */
function listSubjects(items, subjectOrder) {
  return [...new Set([...subjectOrder, ...items.map((item) => item.subject)])];
}

/**
 * Groups items by subject, the most overdue first. Subjects follow `subjectOrder`, and those
 * that it does not list come last.
 *
 * @returns {{subject: string, items: NotebookItem[]}[]}
 */
export function groupBySubject(items, subjectOrder) {
  const sortedItems = sortByDueTime(items);
  return listSubjects(sortedItems, subjectOrder)
    .map((subject) => ({ subject, items: sortedItems.filter((item) => item.subject === subject) }))
    .filter((group) => group.items.length > 0);
}

/**
 * Counts `items` in each chapter, with subjects as in groupBySubject and the largest count first.
 *
 * @returns {{subject: string, chapter: string, count: number}[]}
 */
export function countByChapter(items, subjectOrder) {
  const rows = new Map();
  for (const { subject, chapter } of items.filter((item) => item.chapter)) {
    rows.set(chapter, { subject, chapter, count: (rows.get(chapter)?.count ?? 0) + 1 });
  }
  const subjects = listSubjects(items, subjectOrder);
  return [...rows.values()].sort(
    (first, second) =>
      subjects.indexOf(first.subject) - subjects.indexOf(second.subject) ||
      second.count - first.count,
  );
}
