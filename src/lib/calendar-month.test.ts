import { getMonthStart, listMonthDates } from './calendar-month';

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-11', -1, '2026-12-01'],
  ['2028-02-29', 12, '2029-02-01'],
])('getMonthStart(%s, %i) is %s', (date, monthOffset, expected) => {
  expect(getMonthStart(date, monthOffset)).toBe(expected);
});

test('listMonthDates includes a leap day', () => {
  expect(listMonthDates('2028-02-10').at(-1)).toBe('2028-02-29');
});
