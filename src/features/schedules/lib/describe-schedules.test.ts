import {
  buildAreas,
  buildCity,
  buildOccurrence,
  buildSchedule,
  buildSweepingSchedule,
} from '../../../../dev/testing/schedule-fixtures';
import { buildScheduleRows } from './describe-schedules';
import type { Schedule, ScheduleKind } from './schedule';

const now = Date.parse('2027-01-11T14:14-06:00');

function getRow(kind: ScheduleKind, schedules: Schedule[], areas = buildAreas()) {
  const rows = buildScheduleRows({ city: buildCity(), areas, schedules, now });
  return rows.find((row) => row.kind === kind);
}

test.each([
  ['2027-01-11', 'Today · out by 6:30 AM'],
  ['2027-01-12', 'Tomorrow · out by 6:30 AM'],
  ['2027-01-13', 'Wed, Jan 13 · out by 6:30 AM'],
])('describes garbage on %s as "%s"', (date, expectedSubtitle) => {
  const schedule = buildSchedule('garbage', [buildOccurrence(date)]);

  expect(getRow('garbage', [schedule])?.subtitle).toBe(expectedSubtitle);
});

test('calls out a pickup that a holiday moves', () => {
  const holidayMove = { holiday: 'Holiday', fromDate: '2027-01-18', isConfirmed: true };
  const schedule = buildSchedule('recycling', [buildOccurrence('2027-01-19', { holidayMove })]);

  expect(getRow('recycling', [schedule])?.subtitle).toBe('Tue, Jan 19 · moved from Monday');
});

test('names both sides of the block and skips a sweep that has ended', () => {
  const schedules = [
    buildSweepingSchedule('odd', ['2027-01-14']),
    buildSweepingSchedule('even', ['2027-01-11', '2027-01-18']),
  ];

  const rows = buildScheduleRows({ city: buildCity(), areas: buildAreas(), schedules, now });

  expect(rows.filter(({ kind }) => kind === 'sweeping')).toMatchObject([
    { title: 'Sweeping, odd side', subtitle: 'Thu, Jan 14 · 8 AM–noon' },
    { title: 'Sweeping, even side', subtitle: 'Mon, Jan 18 · 8 AM–noon' },
  ]);
});

test('states the rule of a sign that is out of season', () => {
  const schedule = { ...buildSweepingSchedule('even', []), rule: 'Fridays, May 1–Nov 15' };

  expect(getRow('sweeping', [schedule])?.subtitle).toBe('Fridays, May 1–Nov 15');
});

test.each([
  ['not_listed', 'The city lists no pickup for this address'],
  ['not_loaded', 'The city’s collection data isn’t available yet'],
] as const)('states the collection status %s', (collectionStatus, subtitle) => {
  expect(getRow('garbage', [], buildAreas({ collectionStatus }))).toMatchObject({
    subtitle,
    hasSchedule: false,
  });
});
