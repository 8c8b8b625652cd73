import { sumMarks } from '@ashore/common/sumMarks.js';

import { findResponse, listQuestionSections } from './exam';
import { gradeResponse } from './grading';
import { isBlankResponse } from './question';

const weakChapterCount = 3;

export function getTotalScore({ score, selfMarkedScore }) {
  return sumMarks([score, selfMarkedScore]);
}

function gradeQuestion(question, response, selfMark) {
  if (question.type === 'written') {
    if (!selfMark) return { status: 'unmarked', score: 0 };
    const { correct } = gradeResponse(question, { selfMarkedPoints: selfMark.points });
    return { status: correct ? 'correct' : 'wrong', score: selfMark.points };
  }
  if (isBlankResponse(response)) return { status: 'unanswered', score: 0 };
  const { correct } = gradeResponse(question, { response, context: 'mock' });
  return correct ? { status: 'correct', score: question.points } : { status: 'wrong', score: 0 };
}

/**
 * Grades a finished result on the device, by the server's rules, so that it shows offline.
 * An item's `status` is correct, wrong, unanswered, or unmarked for a written question.
 */
export function gradeExam({ sections, answers, selfMarks }, questions) {
  const questionSections = listQuestionSections(sections);
  const items = questions.map((question, index) => {
    const response = findResponse(answers, question.id);
    const selfMark = selfMarks.find(({ questionId }) => questionId === question.id);
    const section = questionSections[index];
    return { index, question, section, response, ...gradeQuestion(question, response, selfMark) };
  });
  const sumScores = (isIncluded) => sumMarks(items.filter(isIncluded).map((item) => item.score));
  return {
    items,
    score: sumScores(({ question }) => question.type !== 'written'),
    selfMarkedScore: sumScores(({ question }) => question.type === 'written'),
    sections: sections.map((section) => ({
      ...section,
      score: sumScores((item) => item.section === section),
      isUnmarked: items.some((item) => item.section === section && item.status === 'unmarked'),
    })),
  };
}

/** The chapters in which the most marks were lost. Unmarked questions do not count. */
export function listWeakestChapters(items) {
  const gradedItems = items.filter(({ status }) => status !== 'unmarked');
  const chapterIds = new Set(gradedItems.map(({ question }) => question.chapter));
  return [...chapterIds]
    .map((chapter) => {
      const chapterItems = gradedItems.filter(({ question }) => question.chapter === chapter);
      return {
        subject: chapterItems[0].question.subject,
        chapter,
        score: sumMarks(chapterItems.map((item) => item.score)),
        totalPoints: sumMarks(chapterItems.map(({ question }) => question.points)),
      };
    })
    .filter(({ score, totalPoints }) => score < totalPoints)
    .sort((a, b) => b.totalPoints - b.score - (a.totalPoints - a.score))
    .slice(0, weakChapterCount);
}

/** A result whose submission the server has not scored yet has `isPending`. */
function isScored(result) {
  return result.state !== 'open' && !result.isPending;
}

export function findBestResult(results) {
  const getShare = (result) => getTotalScore(result) / result.fullMarks;
  return results.filter(isScored).sort((a, b) => getShare(b) - getShare(a))[0];
}

/** The scored results of `current`'s subject that precede it, and then `current` itself. */
export function listTrendResults(results, current) {
  const isEarlier = (result) => Date.parse(result.startedAt) < Date.parse(current.startedAt);
  const isSameSubject = (result) => result.subject === current.subject;
  return [...results.filter(isScored).filter(isSameSubject).filter(isEarlier), current];
}
