import { parseZone } from '@/features/zones/lib/zone';
import { getBoundsAround, offsetPoint } from '@/lib/geometry';

import { DEFAULT_POSITION as center } from '../../../../dev/fakes/location';
import { buildZoneFeature } from '../../../../dev/testing/zone-fixtures';
import { selectDetailLevel } from './select-detail-level';
import { summarizeAreas } from './summarize-areas';
import { buildViewport, selectMarkers } from './viewport';

const getViewport = (widthMeters) => buildViewport(getBoundsAround(center, widthMeters / 2), 400);
const buildMarker = (id, x, y) => ({ id, point: offsetPoint(center, x, y) });

function buildCurbs(curbCount, properties = {}, isClosed = false) {
  const zone = parseZone(buildZoneFeature('zone', properties));
  return Array.from({ length: curbCount }, () => ({ zone, isClosed }));
}

test.each([
  [600, 250, 'blocks'],
  [600, 251, 'areas'],
  [2000, 10, 'areas'],
  [3000, 0, 'city'],
])('a view %d m wide with %d curbs shows %s', (widthMeters, curbCount, expected) => {
  expect(selectDetailLevel(buildCurbs(curbCount), getViewport(widthMeters))).toBe(expected);
});

test('selectMarkers keeps the earlier group where two markers overlap', () => {
  const groups = [
    [buildMarker('garage', 10, 0)],
    [buildMarker('covered', 0, 0), buildMarker('apart', 0, 100)],
  ];

  expect(selectMarkers(groups, getViewport(400)).map(({ id }) => id)).toEqual(['garage', 'apart']);
});

test('selectMarkers returns at most 50 markers', () => {
  const markers = Array.from({ length: 100 }, (_, index) =>
    buildMarker(index, (index % 10) * 40 - 200, Math.floor(index / 10) * 40 - 200),
  );

  expect(selectMarkers([markers], getViewport(400))).toHaveLength(50);
});

test('summarizeAreas counts the legal curbs and takes their most common rate', () => {
  const curbs = [
    ...buildCurbs(1),
    ...buildCurbs(2, { ratePerHour: 2 }),
    ...buildCurbs(5, {}, true),
  ];

  expect(summarizeAreas(curbs, getViewport(2000))).toMatchObject([
    { curbCount: 3, ratePerHour: 2 },
  ]);
});
