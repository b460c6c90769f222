import {
  buildDeadlineContext,
  buildRule,
  buildWindow,
  buildZoneFeature,
  parseJanuaryTime,
} from '../../../../dev/testing/zone-fixtures';
import { buildTimeline } from './build-timeline';

function getSegments(rules, arrival, properties = {}) {
  const zone = buildZoneFeature('zone', { ruleIds: rules.map(({ id }) => id), ...properties });
  return buildTimeline(zone.properties, buildDeadlineContext(rules, arrival)).map(
    ({ kind, endsAt }) => [kind, endsAt],
  );
}

test('a tow-away window interrupts the meter hours', () => {
  const rules = [
    buildRule({ kind: 'meter', windows: [buildWindow('11 08:00', '11 18:00')] }),
    buildRule({
      kind: 'no_parking',
      isTowAway: true,
      windows: [buildWindow('11 16:00', '11 17:30')],
    }),
  ];

  expect(getSegments(rules, '11 14:00')).toEqual([
    ['meter', parseJanuaryTime('11 16:00')],
    ['tow', parseJanuaryTime('11 17:30')],
    ['meter', parseJanuaryTime('11 18:00')],
    ['free', parseJanuaryTime('12 02:00')],
  ]);
});

test('time past validUntil is unknown', () => {
  expect(getSegments([], '24 20:00')).toEqual([
    ['free', parseJanuaryTime('25 00:00')],
    ['unknown', parseJanuaryTime('25 08:00')],
  ]);
});

test('a curb that may have a meter is never free', () => {
  expect(getSegments([], '11 08:00', { mayHaveMeter: true })).toEqual([
    ['unknown', parseJanuaryTime('11 20:00')],
  ]);
});
