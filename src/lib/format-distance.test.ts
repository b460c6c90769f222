import { formatDistance } from './format-distance';

test.each([
  [0, 'imperial', '10 ft'],
  [107, 'imperial', '350 ft'],
  [161, 'imperial', '0.1 mi'],
  [8047, 'imperial', '5 mi'],
  [20000, 'imperial', '12 mi'],
  [107, 'metric', '110 m'],
  [997, 'metric', '1 km'],
  [1609, 'metric', '1.6 km'],
] as const)('formatDistance formats %d meters in %s units as %s', (meters, units, expected) => {
  expect(formatDistance(meters, units)).toBe(expected);
});
