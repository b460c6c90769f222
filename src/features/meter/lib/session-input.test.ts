import { parseRuleSet } from '@/features/zones/lib/rule-set';
import { createFormValidator } from '@/lib/form-validation';
import { formatTime } from '@/lib/format-time';

import { buildSession } from '../../../../dev/testing/reminder-fixtures';
import {
  buildDailyWindows,
  buildRule,
  buildRuleList,
  parseJanuaryTime,
} from '../../../../dev/testing/zone-fixtures';
import {
  buildEndedInput,
  buildExtendedInput,
  buildSessionInput,
  getExpiry,
  meterFormSchema,
} from './session-input';

const validate = createFormValidator(meterFormSchema);
const session = buildSession('11 14:00', '11 15:00');
const meterRule = buildRule({ kind: 'meter', windows: buildDailyWindows([11], '08:00', '18:00') });
const meterHours = {
  zone: { ruleIds: ['meter'] },
  ruleSet: parseRuleSet(buildRuleList([meterRule])),
};

test.each(['5', '10'])('a 10-minute lead is invalid with %s paid minutes', (minutes) => {
  expect(validate({ minutes, leadMinutes: 10 })).toEqual({
    leadMinutes: 'The reminder must be shorter than the time you paid for.',
  });
});

test.each([
  [' 11 ', 10],
  ['1', null],
  ['1440', 15],
])('minutes=%p with leadMinutes=%p is valid', (minutes, leadMinutes) => {
  expect(validate({ minutes, leadMinutes })).toEqual({});
});

test.each([
  ['', 'Enter whole minutes, such as 45.'],
  ['0', 'Enter whole minutes, such as 45.'],
  ['1.5', 'Enter whole minutes, such as 45.'],
  ['1441', 'A timer can run for up to 24 hours (1,440 minutes).'],
])('minutes=%p is the only error', (minutes, expectedMessage) => {
  expect(validate({ minutes, leadMinutes: 10 })).toEqual({ minutes: expectedMessage });
});

test('a 60-minute meter from 01:30 daylight time ends at 01:30 standard time', () => {
  const expiresAt = getExpiry(Date.parse('2027-11-07T01:30:00-05:00'), 60);

  expect(expiresAt).toBe(Date.parse('2027-11-07T01:30:00-06:00'));
  expect(formatTime(expiresAt, 'America/Chicago')).toBe('1:30 AM');
});

test('a lead that reaches back past the start is dropped', () => {
  const draft = { kind: 'deadline', startedAt: 0, expiresAt: 8 * 60_000, leadMinutes: 10 };

  expect(buildSessionInput(draft).reminderLeadMin).toBeNull();
});

test.each([
  ['11 14:50', '2027-01-11T21:30:00.000Z'],
  ['11 15:10', '2027-01-11T21:40:00.000Z'],
])('30 minutes added on %s end at %s', (time, expectedExpiry) => {
  expect(buildExtendedInput(session, 30, parseJanuaryTime(time)).expiresAt).toBe(expectedExpiry);
});

test('a stay from 5:30 PM to 7:30 PM at a meter that stops at 6 PM has 90 uncharged minutes', () => {
  const times = {
    startedAt: parseJanuaryTime('11 17:30'),
    expiresAt: parseJanuaryTime('11 19:30'),
  };

  expect(buildSessionInput({ kind: 'meter', ...times, ...meterHours }).unchargedMinutes).toBe(90);
});

test('an extension adds its minutes after the meter stops to the uncharged ones', () => {
  const earlySession = { ...session, unchargedMinutes: 5 };

  const input = buildExtendedInput(earlySession, 200, parseJanuaryTime('11 14:50'), meterHours);

  expect(input.unchargedMinutes).toBe(25);
});

test('the gap between an expiry and an extension is uncharged', () => {
  expect(buildExtendedInput(session, 30, parseJanuaryTime('11 15:10')).unchargedMinutes).toBe(10);
});

test.each([
  ['11 13:00', '2027-01-11T20:00:00.000Z'],
  ['11 14:30', '2027-01-11T20:30:00.000Z'],
  ['11 16:00', '2027-01-11T21:00:00.000Z'],
])('ending on %s records %s', (time, expectedEnd) => {
  expect(buildEndedInput(session, parseJanuaryTime(time)).endedAt).toBe(expectedEnd);
});
