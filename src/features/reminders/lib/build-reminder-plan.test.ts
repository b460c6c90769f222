import { addDays, toLocalDate } from '@/lib/date-only';

import { buildReminderSources, buildSession } from '../../../../dev/testing/reminder-fixtures';
import {
  buildAlternateSideSchedule,
  buildNights,
  buildOccurrence,
  buildPlace,
  buildSchedule,
  buildSweepingSchedule,
} from '../../../../dev/testing/schedule-fixtures';
import { buildTicket } from '../../../../dev/testing/ticket-fixtures';
import { buildRule, buildWindow, parseJanuaryTime } from '../../../../dev/testing/zone-fixtures';
import { buildReminderPlan } from './build-reminder-plan';

/** A chosen time of day is on the phone's clock, so these tests hold in any time zone. */
const getLocalTime = (date, time) => toLocalDate(date, time).getTime();
const MONDAY_MORNING = getLocalTime('2027-01-11', '08:00');
const MONDAY_EVENING = getLocalTime('2027-01-11', '19:00');

const listNotifications = (fields, now = MONDAY_MORNING, rules = []) =>
  buildReminderPlan(buildReminderSources(fields, rules), now).notifications;
const buildHome = (...schedules) => ({ place: buildPlace(), schedules });
const buildAlternateSide = (...options) => buildAlternateSideSchedule(buildNights(...options));

describe('timers', () => {
  const now = parseJanuaryTime('11 14:00');
  const buildClosure = (start, end) =>
    buildRule({ kind: 'no_parking', windows: [buildWindow(start, end)] });

  test('a meter started in the last minutes of one ban is reminded of the next', () => {
    const sessions = [buildSession('11 13:55', '11 17:00')];
    const windows = [buildWindow('11 12:00', '11 14:00'), buildWindow('11 16:00', '11 18:00')];
    const rules = [buildRule({ kind: 'no_parking', windows })];

    const notifications = listNotifications({ sessions }, parseJanuaryTime('11 13:55'), rules);

    expect(notifications.map(({ title }) => title)).toEqual([
      'Move your car by 4:00 PM',
      'Move your car now',
      'Your meter has expired',
    ]);
  });

  test('a meter reminds at its lead and at expiry', () => {
    const sessions = [buildSession('11 14:00', '11 14:20', { reminderLeadMin: 5 })];

    expect(listNotifications({ sessions }, now)).toMatchObject([
      {
        fireAt: parseJanuaryTime('11 14:15'),
        title: 'Your meter ends in 5 min',
        body: 'Your car at 301–353 W Mifflin St: paid until 2:20 PM.',
        url: 'evenside://park?sessionId=session',
      },
      { fireAt: parseJanuaryTime('11 14:20'), title: 'Your meter has expired' },
    ]);
  });

  test.each([
    ['expired', buildSession('11 13:00', '11 13:50', { reminderLeadMin: 5 })],
    ['ended', buildSession('11 13:00', '11 15:00', { endedAt: '2027-01-11T19:30:00Z' })],
  ])('an %s session has no reminder', (_, session) => {
    expect(listNotifications({ sessions: [session] }, now)).toEqual([]);
  });

  test('a meter paid exactly to the deadline gets no extra reminder', () => {
    const sessions = [buildSession('11 14:00', '11 16:00')];

    expect(
      listNotifications({ sessions }, now, [buildClosure('11 16:00', '11 18:00')]),
    ).toHaveLength(1);
  });

  test('an early-morning deadline is also announced the evening before', () => {
    const sessions = [buildSession('10 20:00', '12 08:00', { kind: 'deadline' })];
    const rules = [buildClosure('12 08:00', '12 12:00')];

    expect(listNotifications({ sessions }, parseJanuaryTime('10 20:00'), rules)).toMatchObject([
      { fireAt: MONDAY_EVENING },
      { fireAt: parseJanuaryTime('12 08:00') },
    ]);
  });

  test('an afternoon deadline is not announced the evening before', () => {
    const sessions = [buildSession('10 20:00', '12 16:00', { kind: 'deadline' })];
    const rules = [buildClosure('12 16:00', '12 18:00')];

    expect(listNotifications({ sessions }, parseJanuaryTime('10 20:00'), rules)).toHaveLength(1);
  });

  test('a new rule that brings the deadline forward is announced once', () => {
    const sessions = [buildSession('11 10:00', '13 10:00', { kind: 'deadline' })];
    const rules = [buildClosure('11 17:00', '11 18:00')];
    const { notifications, fireTimes } = buildReminderPlan(
      buildReminderSources({ sessions }, rules),
      now,
    );

    expect(notifications).toMatchObject([
      { fireAt: parseJanuaryTime('11 14:01'), title: 'Move your car by 5:00 PM' },
      { fireAt: parseJanuaryTime('11 17:00'), title: 'Move your car now' },
    ]);
    expect(listNotifications({ sessions, fireTimes }, now + 60_000, rules)).toHaveLength(1);
  });
});

describe('schedules', () => {
  test('events of one evening merge, led by the side', () => {
    const home = buildHome(
      buildSchedule('garbage', [buildOccurrence('2027-01-12')]),
      buildSweepingSchedule('odd', ['2027-01-12']),
      buildAlternateSide('2027-01-12', 1),
    );

    expect(listNotifications({ placeSchedules: [home] })).toMatchObject([
      {
        fireAt: MONDAY_EVENING,
        title: expect.stringMatching(/^Park on the even side/),
        body: [
          'The even side applies tomorrow at home (Tue, Jan 12, 1–7 AM).',
          'Sweeping at home: no parking on the odd side, 8 AM–noon.',
          'Garbage at home: cart out by 6:30 AM.',
          'Open Evenside to keep your reminders coming.',
        ].join('\n'),
      },
    ]);
  });

  test('a reminder during the previous night names the date instead of "tonight"', () => {
    const placeSchedules = [buildHome(buildAlternateSide('2027-01-13', 1))];
    const preferences = [{ category: 'alt_side', enabled: true, time: '00:30' }];

    expect(listNotifications({ placeSchedules, preferences })[0].title).toBe(
      'Park on the odd side on Wed, Jan 13',
    );
  });

  test('an event that home and work share is one line', () => {
    const home = buildHome(buildAlternateSide('2027-01-12', 2));
    const work = { ...home, place: buildPlace({ kind: 'work' }) };

    expect(listNotifications({ placeSchedules: [home, work] })[0].body).toBe(
      'The even side applies tomorrow at home and work (Tue, Jan 12, 1–7 AM).',
    );
  });

  test('a pickup moved to November 25 is reminded on November 24', () => {
    const holidayMove = { holiday: 'Thanksgiving', fromDate: '2026-11-26', isConfirmed: true };
    const home = buildHome(
      buildSchedule('garbage', [buildOccurrence('2026-11-25', { holidayMove })]),
    );

    expect(listNotifications({ placeSchedules: [home] }, Date.parse('2026-11-20'))).toMatchObject([
      {
        fireAt: getLocalTime('2026-11-24', '19:00'),
        body: expect.stringContaining('Moved for Thanksgiving.'),
      },
    ]);
  });

  test('each category follows its own switch and time', () => {
    const pickups = [buildOccurrence('2027-01-13')];
    const home = buildHome(buildSchedule('garbage', pickups), buildSchedule('recycling', pickups));
    const preferences = [
      { category: 'garbage', enabled: false, time: '19:00' },
      { category: 'recycling', enabled: true, time: '20:30' },
    ];

    expect(listNotifications({ placeSchedules: [home], preferences })).toMatchObject([
      { fireAt: getLocalTime('2027-01-12', '20:30'), title: 'Recycling pickup tomorrow' },
    ]);
  });

  test('a snow emergency declared after the chosen time is reminded within a minute', () => {
    const placeSchedules = [buildHome(buildAlternateSide('2027-01-12', 1, true))];
    const preferences = [{ category: 'alt_side', enabled: true, time: '12:00' }];

    expect(
      listNotifications({ placeSchedules, preferences }, parseJanuaryTime('11 23:00')),
    ).toMatchObject([
      {
        fireAt: parseJanuaryTime('11 23:01'),
        title: 'Snow emergency: park on the even side tonight',
      },
    ]);
  });
});

describe('due dates', () => {
  test.each([
    ['2027-01-20', '2027-01-17', 'Parking ticket due in 3 days'],
    ['2027-01-13', '2027-01-11', 'Parking ticket due in 2 days'],
    ['2027-01-11', '2027-01-11', 'Parking ticket due today'],
  ])('a ticket due %s is reminded on %s', (dueOn, expectedDate, title) => {
    expect(listNotifications({ tickets: [buildTicket({ dueOn })] })).toMatchObject([
      { fireAt: getLocalTime(expectedDate, '19:00'), title, url: 'evenside://tickets/ticket-1' },
    ]);
  });

  test.each([
    ['2027-01-20', 'paid'],
    ['2027-01-20', 'dismissed'],
    ['2027-01-10', 'unpaid'],
  ])('a ticket due %s that is %s has no reminder', (dueOn, status) => {
    expect(listNotifications({ tickets: [buildTicket({ dueOn, status })] })).toEqual([]);
  });

  test.each([
    ['2027-01-31', '2027-01-24'],
    ['2027-01-16', '2027-01-11'],
  ])('a permit that ends %s is reminded on %s', (expiresOn, expectedDate) => {
    const permits = [{ id: 'permit', type: 'Residential', zoneCode: '3', expiresOn }];

    expect(listNotifications({ permits })).toMatchObject([
      { fireAt: getLocalTime(expectedDate, '19:00') },
    ]);
  });

  test('a ticket is not reminded again the next day', () => {
    const tickets = [buildTicket({ dueOn: '2027-01-14' })];
    const { fireTimes } = buildReminderPlan(buildReminderSources({ tickets }), MONDAY_MORNING);

    expect(listNotifications({ tickets, fireTimes }, MONDAY_EVENING + 1)).toEqual([]);
  });
});

describe('the limit of 60', () => {
  const placeSchedules = [buildHome(buildAlternateSide('2027-01-12', 90))];

  test('only the last notification says to open the app', () => {
    const { notifications, setThrough } = buildReminderPlan(
      buildReminderSources({ placeSchedules }),
      MONDAY_MORNING,
    );

    expect(notifications).toHaveLength(60);
    expect(notifications.findIndex(({ body }) => body.includes('Open Evenside'))).toBe(59);
    expect(setThrough).toBe(getLocalTime('2027-03-11', '19:00'));
  });

  test('a meter outranks 60 earlier reminders', () => {
    const dates = Array.from({ length: 70 }, (_, index) => addDays('2026-11-01', index));
    const home = buildHome(buildSweepingSchedule('odd', dates));
    const sessions = [buildSession('20 14:00', '20 15:00')];

    const notifications = listNotifications(
      { sessions, placeSchedules: [home] },
      Date.parse('2026-10-25'),
    );

    expect(notifications).toHaveLength(60);
    expect(notifications[0].title).toBe('Your meter has expired');
  });
});

test('a reminder does not merge into one of a blocked channel', () => {
  const expiresAt = new Date(MONDAY_EVENING).toISOString();
  const sessions = [buildSession('09 12:00', '11 19:00', { expiresAt })];

  const notifications = listNotifications({
    sessions,
    tickets: [buildTicket({ dueOn: '2027-01-14' })],
    blockedChannels: ['parking'],
  });

  expect(notifications).toMatchObject([{ channel: 'schedules', fireAt: MONDAY_EVENING }]);
});
