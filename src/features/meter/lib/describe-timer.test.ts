import { buildReminderSources, buildSession } from '../../../../dev/testing/reminder-fixtures';
import { buildRule, buildWindow, parseJanuaryTime } from '../../../../dev/testing/zone-fixtures';
import { describeMoveWarning } from './describe-timer';
import { buildTimers } from './timers';

const windows = [buildWindow('11 16:00', '11 18:00')];
const towAwayRule = buildRule({ kind: 'no_parking', isTowAway: true, windows });

test.each([
  ['11 14:30', 'Move by 4:00 PM', 'No parking (tow-away zone)'],
  ['11 15:00', 'Add time or move your car', 'Your time has run out'],
  ['11 16:00', 'Move your car now', 'No parking (tow-away zone)'],
])('on %s, a meter paid until 15:00 warns "%s"', (time, title, subtitle) => {
  const now = parseJanuaryTime(time);
  const sessions = [buildSession('11 14:00', '11 15:00')];
  const [timer] = buildTimers(buildReminderSources({ sessions }, [towAwayRule]), now);

  expect(describeMoveWarning(timer, now, 'America/Chicago')).toMatchObject({ title, subtitle });
});

test.each([
  ['11 08:28', 'Move your car now', 'No parking'],
  ['11 08:30', 'Move by 10:25 AM', '2 hr limit'],
])('on %s, a meter started before a ban ends at 8:30 warns "%s"', (time, title, subtitle) => {
  const now = parseJanuaryTime(time);
  const sessions = [buildSession('11 08:25', '11 11:00')];
  const rules = [
    buildRule({ kind: 'no_parking', windows: [buildWindow('11 07:00', '11 08:30')] }),
    buildRule({ kind: 'meter', timeLimitMin: 120, windows: [buildWindow('11 08:00', '11 18:00')] }),
  ];
  const [timer] = buildTimers(buildReminderSources({ sessions }, rules), now);

  expect(describeMoveWarning(timer, now, 'America/Chicago')).toMatchObject({ title, subtitle });
});
