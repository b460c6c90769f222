import { addDays, countDaysBetween, fromLocalDate, toLocalDate } from './date-only';
import { formatDate, formatRelativeDate } from './format-date';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('a date survives conversion to a local Date and back', () => {
  expect(fromLocalDate(toLocalDate('2027-03-01'))).toBe('2027-03-01');
});

test('toLocalDate keeps the wall-clock time on the day that daylight saving starts', () => {
  expect(toLocalDate('2027-03-14', '19:00').getHours()).toBe(19);
});

test.each([
  ['short', 'Mar 1'],
  ['medium', 'Mon, Mar 1'],
  ['long', 'Monday, March 1'],
  ['withYear', 'Mar 1, 2027'],
] as const)('formatDate formats the %s style as %s', (style, expected) => {
  expect(formatDate('2027-03-01', style)).toBe(expected);
});

test.each([
  ['2027-01-08', '3 days ago'],
  ['2027-01-10', 'yesterday'],
  ['2027-01-11', 'today'],
  ['2027-01-12', 'tomorrow'],
  ['2027-01-14', 'in 3 days'],
])('formatRelativeDate formats %s as %s on January 11', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
});
