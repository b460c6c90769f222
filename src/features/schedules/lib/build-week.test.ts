import { buildNights, buildSweepingSchedule } from '../../../../dev/testing/schedule-fixtures';
import { buildWeek } from './build-week';

test('lists the side of each date across a month end and the season end', () => {
  const week = buildWeek('2027-01-30', buildNights('2027-01-30', 4), []);

  expect(week.map(({ side }) => side)).toEqual(['even', 'odd', 'odd', 'even', null, null, null]);
});

test('marks a day once when both sides are swept', () => {
  const schedules = [
    buildSweepingSchedule('odd', ['2027-01-11']),
    buildSweepingSchedule('even', ['2027-01-11']),
  ];

  expect(buildWeek('2027-01-11', [], schedules)[0]?.kinds).toEqual(['sweeping']);
});
