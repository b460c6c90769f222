import { getDistanceMeters, offsetPoint } from '@/lib/geometry';

import { DEFAULT_POSITION as start } from '../../../../dev/fakes/location';
import { shiftLine } from './build-curb-line';

test('shiftLine moves an eastbound line south and shortens both ends', () => {
  const [first, last] = shiftLine([start, offsetPoint(start, 100, 0)], 5, 10);

  expect(getDistanceMeters(first, offsetPoint(start, 10, -5))).toBeCloseTo(0, 1);
  expect(getDistanceMeters(last, offsetPoint(start, 90, -5))).toBeCloseTo(0, 1);
});

test('shiftLine never trims a short line away', () => {
  const [first, last] = shiftLine([start, offsetPoint(start, 10, 0)], 0, 20);

  expect(getDistanceMeters(first, last)).toBeCloseTo(4, 1);
});
