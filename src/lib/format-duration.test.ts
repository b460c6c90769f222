import { formatCountdown, formatDuration } from './format-duration';

test.each([
  [45, 'short', '45 min'],
  [59.7, 'short', '1 hr'],
  [90, 'long', '1 hr 30 min'],
  [60, 'long', '1 hour'],
  [120, 'long', '2 hours'],
] as const)(
  'formatDuration formats %d minutes in the %s style as %s',
  (minutes, style, expected) => {
    expect(formatDuration(minutes, style)).toBe(expected);
  },
);

test.each([
  [-1, '0:00'],
  [1, '0:01'],
  [2_528_000, '42:08'],
  [3_728_000, '1:02:08'],
])('formatCountdown formats %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
