import {
  formatAge,
  formatDayTime,
  formatShortDayTime,
  formatShortTime,
  formatTime,
  formatTimeOfDay,
  formatTimeRange,
} from './format-time';
import { getZonedDate } from './zoned-time';

const CHICAGO = 'America/Chicago';
const MONDAY_AFTERNOON = '2027-01-11T14:14:00-06:00';

test('getZonedDate uses the given time zone, not UTC', () => {
  expect(getZonedDate('2027-01-12T01:00:00Z', CHICAGO)).toBe('2027-01-11');
});

test('formatTime shows the repeated hour at the end of daylight saving time', () => {
  expect(formatTime('2027-11-07T06:30:00Z', CHICAGO)).toBe('1:30 AM');
  expect(formatTime('2027-11-07T07:30:00Z', CHICAGO)).toBe('1:30 AM');
});

test.each([
  ['00:00', 'midnight'],
  ['00:30', '12:30 AM'],
  ['08:00', '8 AM'],
  ['12:00', 'noon'],
  ['17:30', '5:30 PM'],
])('formatShortTime formats %s as %s', (time, expected) => {
  expect(formatShortTime(`2027-01-11T${time}:00-06:00`, CHICAGO)).toBe(expected);
});

test.each([
  ['11T01:00', '11T07:00', '1–7 AM'],
  ['11T08:00', '11T12:00', '8 AM–noon'],
  ['11T08:00', '11T18:00', '8 AM–6 PM'],
  ['11T16:00', '11T17:30', '4–5:30 PM'],
  ['11T08:00', '12T07:00', '8 AM–7 AM'],
])('formatTimeRange formats %s to %s as %s', (start, end, expected) => {
  expect(formatTimeRange(`2027-01-${start}:00-06:00`, `2027-01-${end}:00-06:00`, CHICAGO)).toBe(
    expected,
  );
});

test.each([
  ['10T21:00', '9:00 PM yesterday'],
  ['11T16:00', '4:00 PM today'],
  ['11T23:30', '11:30 PM today'],
  ['12T00:00', 'midnight tonight'],
  ['12T01:00', '1:00 AM tomorrow'],
  ['13T00:00', 'Wed 12 AM'],
  ['13T08:00', 'Wed 8 AM'],
  ['18T12:00', 'Jan 18, noon'],
])('formatDayTime formats January %s as %s', (dayAndTime, expected) => {
  expect(formatDayTime(`2027-01-${dayAndTime}:00-06:00`, MONDAY_AFTERNOON, CHICAGO)).toBe(expected);
});

test('formatShortDayTime omits "today"', () => {
  expect(formatShortDayTime('2027-01-11T16:14:00-06:00', MONDAY_AFTERNOON, CHICAGO)).toBe(
    '4:14 PM',
  );
});

test('formatTimeOfDay uses the 12-hour clock', () => {
  expect(formatTimeOfDay('19:05')).toBe('7:05 PM');
});

test.each([
  [-5_000, 'just now'],
  [59_999, 'just now'],
  [240_000, '4 min ago'],
  [3_600_000, '1 hr ago'],
  [86_400_000, '1 day ago'],
])('formatAge formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(0, ageMs)).toBe(expected);
});
