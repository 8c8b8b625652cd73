import { formatLocalizedDate } from './dateFormats';

const now = new Date(2027, 5, 2, 0, 30);

test.each([
  ['2027-06-02', 'weekdayDate', 'en', 'Wednesday 2 June'],
  ['2027-06-02', 'weekdayDate', 'zh', '6月2日 星期三'],
  ['2027-06-02', 'fullDate', 'zh', '2027年6月2日'],
  ['2027-06-01T23:50', 'relativeDay', 'en', 'Yesterday'],
  ['2027-06-03', 'relativeDay', 'zh', '明天'],
  ['2027-05-28', 'relativeDay', 'en', '28 May'],
])('formats %s as %s in %s', (value, patternName, language, expected) => {
  expect(formatLocalizedDate(value, patternName, language, now)).toBe(expected);
});
