import { formatCount, formatMoney, formatShortMoney } from './format-number';

test('formatMoney always shows cents', () => {
  expect(formatMoney(1025)).toBe('$1,025.00');
});

test.each([
  [55, '$55'],
  [55.5, '$55.50'],
])('formatShortMoney formats %d as %s', (amount, expected) => {
  expect(formatShortMoney(amount)).toBe(expected);
});

test.each([
  [0, '0 tickets'],
  [1, '1 ticket'],
  [1200, '1,200 tickets'],
])('formatCount formats %d as %s', (count, expected) => {
  expect(formatCount(count, 'ticket')).toBe(expected);
});
