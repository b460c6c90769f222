import {
  buildAreas,
  buildCity,
  buildNights,
  buildSweepingSchedule,
} from '../../../../dev/testing/schedule-fixtures';
import { type AlternateSideInput, describeAlternateSide } from './describe-alternate-side';

function describeAt(cityTime: string, input: Partial<AlternateSideInput> = {}) {
  const now = Date.parse(`${cityTime}-06:00`);
  const city = buildCity(buildNights(cityTime.slice(0, 10), 15));
  const defaults = { city, cityFetchedAt: now, areas: buildAreas(), schedules: [], now };
  return describeAlternateSide({ ...defaults, ...input });
}

test('leads with the next night and states today’s side below it', () => {
  expect(describeAt('2027-01-11T21:00')).toMatchObject({
    overline: 'Tonight · Tue, Jan 12, 1–7 AM',
    headline: 'Park on the even side',
    detail: '822, 824, 826… E Dayton St. Today was odd.',
    night: { fine: 20 },
  });
});

test.each([
  ['2027-01-12T00:30', 'Park on the even side'],
  ['2027-01-12T06:59', 'Park on the even side'],
  ['2027-01-12T07:00', 'Park on the odd side'],
])('at %s the headline is "%s"', (cityTime, expectedHeadline) => {
  expect(describeAt(cityTime).headline).toBe(expectedHeadline);
});

test('states the end of a night in progress', () => {
  expect(describeAt('2027-01-12T01:00').overline).toBe('In effect now · until 7 AM');
});

test.each(['2027-01-31T19:00', '2028-02-29T19:00'])('calls out two odd nights at %s', (time) => {
  expect(describeAt(time, { areas: undefined }).detail).toBe(
    'Odd house numbers. Same side as last night.',
  );
});

test('states that the season is over', () => {
  const city = buildCity(buildNights('2027-03-15', 1));

  expect(describeAt('2027-03-15T12:00', { city })).toMatchObject({
    overline: 'Off season',
    detail: 'Alternate-side parking runs Nov 15–Mar 15, 1–7 AM.',
    night: null,
  });
});

test('announces the first night of the season', () => {
  const city = buildCity(buildNights('2027-11-15', 5));

  expect(describeAt('2027-11-10T12:00', { city }).detail).toBe(
    'Alternate-side parking starts Mon, Nov 15, 1–7 AM, on the odd side.',
  );
});

test('states that the exempt area has no nightly rule', () => {
  const areas = buildAreas({ isAltSideExempt: true });

  expect(describeAt('2027-01-11T19:00', { areas })).toMatchObject({
    overline: 'Exempt area',
    night: null,
  });
});

test('applies a snow emergency, at its fine, to the exempt area', () => {
  const city = buildCity(buildNights('2027-01-12', 2, true));
  const areas = buildAreas({ isAltSideExempt: true });

  expect(describeAt('2027-01-11T19:00', { city, areas }).night).toMatchObject({
    side: 'even',
    fine: 60,
  });
});

test('promises nothing after the cached nights have run out', () => {
  const cache = { city: buildCity(), cityFetchedAt: Date.parse('2027-01-11T20:00Z') };

  expect(describeAt('2027-01-26T19:00', cache).headline).toBe('Connect to see tonight’s side');
});

test.each([
  ['even', 'Move again by 8 AM Tuesday: this side is swept then.'],
  ['odd', null],
] as const)('sweeping on the %s side after an even night gives the note %p', (side, expected) => {
  const schedules = [buildSweepingSchedule(side, ['2027-01-12'])];

  expect(describeAt('2027-01-11T19:00', { schedules }).sweepingNote).toBe(expected);
});
