import { parseRuleSet } from '@/features/zones/lib/rule-set';

import {
  buildDailyWindows,
  buildRule,
  buildRuleList,
  parseJanuaryTime,
} from '../../../../dev/testing/zone-fixtures';
import { estimateCost } from './estimate-cost';

const ruleSet = parseRuleSet(
  buildRuleList([
    buildRule({ kind: 'meter', windows: buildDailyWindows([11, 12], '08:00', '18:00') }),
    buildRule({ id: 'evening', kind: 'meter', windows: buildDailyWindows([11], '17:00', '20:00') }),
  ]),
);

function getCost(start, end, sources = {}) {
  return estimateCost(
    { startsAt: parseJanuaryTime(start), endsAt: parseJanuaryTime(end) },
    { ratePerHour: 2, zone: { ruleIds: ['meter'] }, ruleSet, ...sources },
  );
}

test.each([
  ['11 14:00', '11 14:45', 1.5],
  ['11 17:30', '11 19:30', 1],
  ['11 07:00', '11 08:15', 0.5],
  ['11 18:00', '11 20:00', 0],
  ['11 17:00', '12 09:00', 4],
])('a stay from %s to %s at a $2 meter of 8 AM to 6 PM costs %d', (start, end, expected) => {
  expect(getCost(start, end)).toBe(expected);
});

test('overlapping meter hours are charged once', () => {
  expect(getCost('11 17:00', '11 19:00', { zone: { ruleIds: ['meter', 'evening'] } })).toBe(4);
});

test('time past the cached rules is charged', () => {
  expect(getCost('24 23:00', '25 01:00')).toBe(2);
});

test.each([
  ['a zone without meter hours', { zone: { ruleIds: [] } }],
  ['a zone with a rule that is not cached', { zone: { ruleIds: ['meter', 'missing'] } }],
  ['a zone that has not loaded', { zone: undefined }],
  ['rules that have not loaded', { ruleSet: undefined }],
])('the whole stay is charged for %s', (_name, sources) => {
  expect(getCost('11 20:00', '11 21:00', sources)).toBe(2);
});

test('an unknown rate gives no estimate', () => {
  expect(getCost('11 14:00', '11 14:45', { ratePerHour: null })).toBeNull();
});
