import { parseAmount } from './parse-amount';

test.each([
  ['$25', 25],
  [' $ 25. ', 25],
  ['25.5', 25.5],
  ['25,50', 25.5],
  ['.75', 0.75],
  ['1,025', 1025],
  ['1,025.00', 1025],
])('parseAmount parses "%s" as %d', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(['', '$', '.', '-5', '1e3', '25.555', '1,02,5', 'twenty'])(
  'parseAmount returns null for "%s"',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);
