import { hasLabel } from './labels';

test.each([
  [40, [0, 1, 2, 3, 4]],
  [41, [1, 3]],
  [100, [0, 3]],
])('labels %d wide on columns 40 wide stand at %j', (labelWidth, expectedIndexes) => {
  const layout = { anchorIndex: 3, labelWidth, columnWidth: 40 };

  expect([0, 1, 2, 3, 4].filter((index) => hasLabel(index, layout))).toEqual(expectedIndexes);
});
