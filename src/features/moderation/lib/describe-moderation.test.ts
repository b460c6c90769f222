import { describeModeration } from './describe-moderation';

const NOW = Date.parse('2027-01-11T20:14:00Z');

test.each([
  ['auto_hidden', null, 'Hidden automatically · 4 min ago'],
  ['hidden', 'Lee', 'Hidden by Lee · 4 min ago'],
  ['restored', null, 'Restored by a former moderator · 4 min ago'],
  [null, null, null],
] as const)('describes action=%s by %s', (moderationAction, moderatorName, expected) => {
  const moderation = { moderationAction, moderatorName, moderatedAt: '2027-01-11T20:10:00Z' };

  expect(describeModeration(moderation, NOW)).toBe(expected);
});
