import { getParkingDeadline } from '@/features/zones/lib/get-parking-deadline';
import { parseZone } from '@/features/zones/lib/zone';

import {
  buildDeadlineContext,
  buildRule,
  buildWindow,
  buildZoneFeature,
} from '../../../../dev/testing/zone-fixtures';
import { describeClosure, describeLimit } from './describe-result';

const towAwayRule = buildRule({
  kind: 'no_parking',
  isTowAway: true,
  windows: [buildWindow('11 16:00', '11 18:00')],
});
const context = { ...buildDeadlineContext([towAwayRule], '11 14:00'), timeZone: 'America/Chicago' };

function buildResult(properties) {
  const zone = parseZone(buildZoneFeature('a', properties));
  return { zone, distanceMeters: 0, deadline: getParkingDeadline(zone, context) };
}

test.each([
  [{}, 'No time limit'],
  [{ ruleIds: ['no_parking'] }, null],
  [{ ruleIds: ['no_parking'], timeLimitMin: 180 }, '3 hr limit'],
  [{ ruleIds: ['missing'] }, 'Limit not listed'],
])('the limit of %j reads %j', (properties, expected) => {
  expect(describeLimit(buildResult(properties))?.replace(/\s/g, ' ') ?? null).toBe(expected);
});

test('a closure that ends the stay is named with its tow warning', () => {
  expect(describeClosure(buildResult({ ruleIds: ['no_parking'] }), context)).toMatch(
    /^Then no parking until 6\sPM\. Cars get towed\.$/,
  );
});

test('a block that may have a meter gives the time of its known closure', () => {
  const result = buildResult({ ruleIds: ['no_parking'], mayHaveMeter: true });

  expect(describeClosure(result, context)).toMatch(/^Move by 4:00\sPM today at the latest/);
});

test('a block without a closure names none', () => {
  expect(describeClosure(buildResult({}), context)).toBeNull();
});
