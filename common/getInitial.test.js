import { getInitial } from './getInitial.js';

test.each([
  ['lin', 'L'],
  ['Ms Zhou', 'Z'],
  ['Dr. Wu', 'W'],
  ['Drew Li', 'D'],
  ['周老师', '周'],
  ['𠮷田', '𠮷'],
])('the initial of %s is %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
