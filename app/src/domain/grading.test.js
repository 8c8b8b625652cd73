import gradingCases from '@ashore/common/testdata/gradingCases.json';

import { gradeResponse } from './grading';

test.each(gradingCases)('$name', ({ question, expected, ...attempt }) => {
  expect(gradeResponse(question, attempt)).toEqual(expected);
});
