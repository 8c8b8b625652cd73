import { getMastery, weighResults } from './mastery';

function computeMastery(gradesOldestFirst) {
  const results = gradesOldestFirst.map((correct, index) => ({
    correct,
    at: new Date(index).toISOString(),
  }));
  return getMastery(weighResults(results));
}

const repeat = (count, correct) => Array(count).fill(correct);

test('four answers give no mastery', () => {
  expect(computeMastery(repeat(4, true))).toBeNull();
});

test('a small perfect sample scores below a large one', () => {
  expect([5, 50].map((count) => computeMastery(repeat(count, true)))).toEqual([0.85, 0.96]);
});

test('recent answers count for more than older ones', () => {
  expect(computeMastery([...repeat(20, false), ...repeat(20, true)])).toBe(0.65);
});
