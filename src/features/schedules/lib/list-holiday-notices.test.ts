import { buildOccurrence, buildSchedule } from '../../../../dev/testing/schedule-fixtures';
import { listHolidayNotices } from './list-holiday-notices';

function buildThanksgivingSchedules(isConfirmed: boolean) {
  const holidayMove = { holiday: 'Thanksgiving', fromDate: '2026-11-26', isConfirmed };
  const occurrences = [buildOccurrence('2026-11-25', { holidayMove })];
  return [buildSchedule('garbage', occurrences), buildSchedule('recycling', occurrences)];
}

test.each([
  [true, 'Pickup moves from Thu, Nov 26 to Wed, Nov 25.'],
  [false, 'Pickup is expected to move from Thu, Nov 26 to Wed, Nov 25.'],
])('describes a move with isConfirmed=%p once', (isConfirmed, message) => {
  expect(listHolidayNotices(buildThanksgivingSchedules(isConfirmed), '2026-11-20')).toEqual([
    { title: 'Thanksgiving', message },
  ]);
});

test.each(['2026-11-14', '2026-11-26'])('has no notice on %s', (today) => {
  expect(listHolidayNotices(buildThanksgivingSchedules(true), today)).toEqual([]);
});

test('warns past the end of the holiday table', () => {
  const schedule = buildSchedule('garbage', [], { holidaysPublishedThrough: '2027-12-31' });

  expect(listHolidayNotices([schedule], '2028-01-03')).toMatchObject([
    { title: 'Holiday changes aren’t published yet' },
  ]);
});
