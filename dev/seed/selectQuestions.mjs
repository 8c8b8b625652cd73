const isTypeable = (forms) => !forms.at(-1).includes('$');

function selectPassageGroup(bank, points) {
  const listGroup = ({ passage }) => bank.filter((other) => other.passage?.id === passage.id);
  const isMatch = (question) =>
    question.passage &&
    question.options.length === 4 &&
    question.points === points[0] &&
    listGroup(question).length === points.length;
  return listGroup(bank.find(isMatch)).sort((a, b) => a.passageIndex - b.passageIndex);
}

/** Returns `count` evenly spaced questions of `pool`, starting at `offset`. */
function sampleQuestions(pool, count, offset) {
  const getPoolIndex = (index) =>
    (Math.floor((index * pool.length) / count) + offset) % pool.length;
  return Array.from({ length: count }, (_, index) => pool[getPoolIndex(index)]);
}

/**
 * Returns a question of `bank` for each of a section's sorted `points`. Its own points are
 * the same, because a written question's marking scheme adds up to them. The choice is spread over
 * the syllabus, and each `paperIndex` starts at another question.
 */
export function selectQuestions(bank, { type, points, usesPassage }, paperIndex) {
  if (usesPassage) return selectPassageGroup(bank, points);
  const candidates = bank.filter(
    (question) =>
      question.type === type && !question.passage && question.acceptedAnswers.every(isTypeable),
  );
  return [...new Set(points)].flatMap((value) => {
    const pool = candidates.filter((question) => question.points === value);
    const count = points.filter((other) => other === value).length;
    if (pool.length < count) {
      throw new Error(
        `Expected ${count} ${type} questions of ${value} points, found ${pool.length}`,
      );
    }
    return sampleQuestions(pool, count, paperIndex);
  });
}
