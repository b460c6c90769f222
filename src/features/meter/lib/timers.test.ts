import { buildReminderSources, buildSession } from '../../../../dev/testing/reminder-fixtures';
import { buildRule, buildWindow, parseJanuaryTime } from '../../../../dev/testing/zone-fixtures';
import { formatTimeLeft } from './describe-timer';
import { getTimerState } from './timer-schedule';
import { buildTimers } from './timers';

const listTimers = (fields, time, rules = []) =>
  buildTimers(buildReminderSources(fields, rules), parseJanuaryTime(time));

const residentialLimit = buildRule({
  kind: 'time_limit',
  timeLimitMin: 120,
  permitArea: '3',
  windows: [buildWindow('11 08:00', '11 18:00')],
});

test.each([
  ['11 14:14', 'active'],
  ['11 14:15', 'reminded'],
  ['11 14:20', 'expired'],
])('a meter until 14:20 with a 5-minute lead is, on %s, %s', (time, expectedState) => {
  const sessions = [buildSession('11 14:00', '11 14:20', { reminderLeadMin: 5 })];

  const [timer] = listTimers({ sessions }, time);

  expect(getTimerState(timer, parseJanuaryTime(time))).toBe(expectedState);
});

test('an expired timer is dropped after two hours', () => {
  const sessions = [buildSession('11 12:00', '11 13:00')];

  expect(listTimers({ sessions }, '11 14:59')).toHaveLength(1);
  expect(listTimers({ sessions }, '11 15:00')).toHaveLength(0);
});

test('an expired timer is dropped once its vehicle has parked again', () => {
  const sessions = [
    buildSession('11 12:00', '11 13:00'),
    buildSession('11 13:10', '11 15:00', { id: 'later' }),
  ];

  expect(listTimers({ sessions }, '11 13:20')).toMatchObject([{ session: { id: 'later' } }]);
});

test('a parked car keeps its stored deadline when the rules now give a later one', () => {
  const sessions = [buildSession('11 23:00', '12 01:00', { kind: 'deadline' })];
  const clippedLimit = { ...residentialLimit, windows: [buildWindow('12 00:00', '13 00:00')] };

  const [timer] = listTimers({ sessions }, '12 00:10', [clippedLimit]);

  expect(timer.endsAt).toBe(parseJanuaryTime('12 01:00'));
});

test.each([
  ['outback', 'city_maximum'],
  ['bolt', 'time_limit'],
  [null, 'time_limit'],
])('with a permit for the Outback, vehicleId=%s is limited by %s', (vehicleId, expectedKind) => {
  const sessions = [buildSession('11 14:00', '11 15:00', { vehicleId })];
  const permits = [
    { vehicleId: 'outback', type: 'Residential', zoneCode: '3', expiresOn: '2027-08-31' },
  ];

  const [timer] = listTimers({ sessions, permits }, '11 14:00', [residentialLimit]);

  expect(timer.restriction.kind).toBe(expectedKind);
});

test.each([
  [0, 'Expired'],
  [1, '1 min'],
  [99 * 60_000, '99 min'],
  [179 * 60_000, '2 hr'],
])('formatTimeLeft(%d) is %s', (remainingMs, expectedText) => {
  expect(formatTimeLeft(remainingMs)).toBe(expectedText);
});
