import {
  buildDailyWindows,
  buildDeadlineContext,
  buildRule,
  buildWindow,
  buildZoneFeature,
  parseJanuaryTime,
} from '../../../../dev/testing/zone-fixtures';
import { getParkingDeadline } from './get-parking-deadline';

// Monday the 18th is a city holiday, so the server sends no window for it.
const enforcedDays = buildDailyWindows([11, 12, 13, 14, 15, 16, 19, 20], '08:00', '18:00');
const twoHourLimit = buildRule({ kind: 'time_limit', timeLimitMin: 120, windows: enforcedDays });
const residentialLimit = { ...twoHourLimit, permitArea: '3' };
const meter = buildRule({
  kind: 'meter',
  timeLimitMin: 120,
  ratePerHour: 2,
  windows: enforcedDays,
});
const sweeping = buildRule({ kind: 'sweeping', windows: [buildWindow('14 08:00', '14 12:00')] });
const permit = { zoneCode: '3', expiresAt: parseJanuaryTime('31 00:00') };

function buildBan(start, end, fields = {}) {
  return buildRule({
    id: start,
    kind: 'no_parking',
    windows: [buildWindow(start, end)],
    ...fields,
  });
}

function getDeadline(rules, arrival, { permits = [], ...properties } = {}) {
  const zone = buildZoneFeature('zone', { ruleIds: rules.map(({ id }) => id), ...properties });
  return getParkingDeadline(zone.properties, { ...buildDeadlineContext(rules, arrival), permits });
}

describe('time limits', () => {
  test.each([
    ['11 15:00', '11 17:00'],
    ['11 17:00', '12 10:00'],
    ['11 16:00', '12 10:00'],
    ['11 15:59', '11 17:59'],
    ['11 06:00', '11 10:00'],
    ['17 12:00', '19 10:00'],
  ])('2HR 8A-6P, arriving on %s, allows parking until %s', (arrival, expected) => {
    expect(getDeadline([twoHourLimit], arrival).until).toBe(parseJanuaryTime(expected));
  });

  test('a limit keeps counting across windows that touch at midnight', () => {
    const windows = [buildWindow('11 00:00', '12 00:00'), buildWindow('12 00:00', '13 00:00')];

    const deadline = getDeadline([{ ...twoHourLimit, windows }], '11 23:00');

    expect(deadline.until).toBe(parseJanuaryTime('12 01:00'));
  });

  test('the city maximum applies to a curb without rules', () => {
    expect(getDeadline([], '11 14:00').restriction).toEqual({
      kind: 'city_maximum',
      startsAt: parseJanuaryTime('13 14:00'),
      hours: 48,
    });
  });

  test('the city maximum precedes a limit that a holiday weekend postpones', () => {
    expect(getDeadline([twoHourLimit], '16 17:00').until).toBe(parseJanuaryTime('18 17:00'));
  });
});

describe('closures', () => {
  test.each(['no_parking', 'sweeping', 'alt_side', 'permit_only'])(
    'a %s window ends the stay before the time limit does',
    (kind) => {
      const deadline = getDeadline(
        [twoHourLimit, buildBan('11 16:00', '11 17:30', { kind })],
        '11 14:14',
      );

      expect(deadline).toMatchObject({
        until: parseJanuaryTime('11 16:00'),
        restriction: { rule: { kind }, endsAt: parseJanuaryTime('11 17:30') },
      });
    },
  );

  test.each([
    ['15 22:00', 'closed'],
    ['16 01:59', 'closed'],
    ['15 01:00', 'allowed'],
    ['16 02:00', 'allowed'],
    ['16 23:00', 'allowed'],
  ])('Fri 22-2 on %s is %s', (arrival, expected) => {
    expect(getDeadline([buildBan('15 22:00', '16 02:00')], arrival).status).toBe(expected);
  });

  test('Sat 4-6 plus Daily 0-6, asked on Friday 22:00, ends at midnight', () => {
    const rules = [buildBan('16 04:00', '16 06:00'), buildBan('16 00:00', '16 06:00')];

    expect(getDeadline(rules, '15 22:00').until).toBe(parseJanuaryTime('16 00:00'));
  });

  test('a closed zone reopens after the last adjoining closure', () => {
    const rules = [sweeping, buildBan('14 07:00', '14 08:30'), buildBan('14 01:00', '14 07:00')];

    expect(getDeadline(rules, '14 02:00')).toMatchObject({
      status: 'closed',
      until: null,
      restriction: { endsAt: parseJanuaryTime('14 12:00') },
    });
  });

  test('a closure that reaches validUntil has no reopening time', () => {
    expect(
      getDeadline([buildBan('11 00:00', '25 00:00')], '11 14:00').restriction.endsAt,
    ).toBeNull();
  });

  test('a ban on part of the block closes the whole face', () => {
    const rule = buildBan('11 14:00', '11 15:00', { isPartial: true });

    expect(getDeadline([rule], '11 14:00').status).toBe('closed');
  });

  test('the tow-away rule is named when two closures start together', () => {
    const rules = [sweeping, buildBan('14 08:00', '14 09:00', { isTowAway: true })];

    expect(getDeadline(rules, '14 06:00').restriction.rule.isTowAway).toBe(true);
  });
});

describe('permits', () => {
  test.each(['3', '03', 'Area 3', ' rp3-3 '])(
    'permit "%s" lifts the limit of area 3',
    (zoneCode) => {
      const deadline = getDeadline([residentialLimit], '11 09:00', {
        permits: [{ ...permit, zoneCode }],
      });

      expect(deadline).toMatchObject({ until: parseJanuaryTime('13 09:00'), hasPermit: true });
    },
  );

  test.each([
    ['a permit for another area', residentialLimit, { ...permit, zoneCode: 'RP3 13' }],
    ['a permit that names only the program', residentialLimit, { ...permit, zoneCode: 'RP3' }],
    ['an expired permit', residentialLimit, { ...permit, expiresAt: parseJanuaryTime('11 00:00') }],
    ['a permit on a limit without an area', twoHourLimit, permit],
    ['a permit at a meter', { ...meter, permitArea: '3' }, permit],
  ])('%s lifts nothing', (_, rule, heldPermit) => {
    expect(getDeadline([rule], '11 09:00', { permits: [heldPermit] })).toMatchObject({
      until: parseJanuaryTime('11 11:00'),
      hasPermit: false,
    });
  });

  test('a permit does not lift sweeping', () => {
    const deadline = getDeadline([residentialLimit, sweeping], '13 09:00', { permits: [permit] });

    expect(deadline.until).toBe(parseJanuaryTime('14 08:00'));
  });

  test('a permit that expires during the stay lifts the limit only until then', () => {
    const permits = [{ ...permit, expiresAt: parseJanuaryTime('12 00:00') }];

    expect(getDeadline([residentialLimit], '11 09:00', { permits }).until).toBe(
      parseJanuaryTime('12 10:00'),
    );
  });

  test('a permit opens a permit-only curb of its area', () => {
    const rule = buildRule({ kind: 'permit_only', permitArea: '3', windows: enforcedDays });

    expect(getDeadline([rule], '11 09:00', { permits: [permit] }).status).toBe('allowed');
  });
});

describe('price', () => {
  test('a running meter has its rate and its limit', () => {
    expect(getDeadline([meter], '11 14:14', { ratePerHour: 2 })).toMatchObject({
      until: parseJanuaryTime('11 16:14'),
      price: { ratePerHour: 2, freeUntil: null },
    });
  });

  test('a meter is free through Sunday and the holiday', () => {
    expect(getDeadline([meter], '17 12:00', { ratePerHour: 2 }).price).toEqual({
      ratePerHour: 2,
      freeUntil: parseJanuaryTime('19 08:00'),
    });
  });
});

describe('uncertain data', () => {
  const unparsed = buildRule({ kind: 'unparsed', windows: [buildWindow('11 00:00', '25 00:00')] });

  test('an unparsed sign promises no deadline', () => {
    expect(getDeadline([unparsed, twoHourLimit], '11 09:00')).toMatchObject({
      status: 'check_sign',
      until: null,
    });
  });

  test('a known closure outranks an unparsed sign', () => {
    expect(getDeadline([unparsed, sweeping], '14 09:00').status).toBe('closed');
  });

  test('a curb that may have a meter promises no deadline and keeps the next restriction', () => {
    expect(
      getDeadline([sweeping], '13 09:00', { mayHaveMeter: true, ratePerHour: null }),
    ).toMatchObject({
      status: 'check_meter',
      until: null,
      restriction: { startsAt: parseJanuaryTime('14 08:00') },
      price: { ratePerHour: null },
    });
  });

  test.each(['23 12:00', '26 12:00'])(
    'arriving on %s, no deadline is promised past validUntil',
    (arrival) => {
      expect(getDeadline([twoHourLimit], arrival)).toMatchObject({
        status: 'unknown',
        until: null,
        restriction: null,
      });
    },
  );

  test('a retired zone promises no deadline', () => {
    expect(getDeadline([], '11 09:00', { isRetired: true }).status).toBe('unknown');
  });

  test('a rule missing from the cache promises no deadline', () => {
    expect(getDeadline([], '11 09:00', { ruleIds: ['uncached'] }).status).toBe('unknown');
  });
});

describe('garages', () => {
  test('the city maximum does not apply', () => {
    expect(getDeadline([], '11 09:00', { kind: 'garage' }).status).toBe('unlimited');
  });

  test('a posted time limit applies', () => {
    const deadline = getDeadline([], '11 09:00', { kind: 'garage', timeLimitMin: 180 });

    expect(deadline.until).toBe(parseJanuaryTime('11 12:00'));
  });
});
