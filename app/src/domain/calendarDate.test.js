import { countDays, getDateInZone, shiftDate } from './calendarDate';

test.each([
  ['Asia/Shanghai', '2027-03-02'],
  ['America/New_York', '2027-03-01'],
])('getDateInZone follows the time zone %s', (timeZone, expected) => {
  expect(getDateInZone(new Date('2027-03-01T17:00:00Z'), timeZone)).toEqual(expected);
});

test('shiftDate crosses a leap day', () => {
  expect(shiftDate('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDays is negative for an earlier date', () => {
  expect(countDays('2027-03-01', '2027-02-27')).toBe(-2);
});
