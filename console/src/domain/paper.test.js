import { findWithheldQuestions } from './paper';

test('numbers a withheld question across the sections of the paper', () => {
  const sections = [{ questions: [{ id: 'a' }] }, { questions: [{ id: 'b' }, { id: 'c' }] }];

  const actual = findWithheldQuestions(sections, [{ questionId: 'c' }, { questionId: 'unused' }]);

  expect(actual).toEqual([{ questionId: 'c', number: 3 }]);
});
