import { getBoundsAround, offsetPoint } from '@/lib/geometry';
import { getTileKey } from '@/lib/geometry-tiles';

import { DEFAULT_POSITION as center } from '../../../../dev/fakes/location';
import { selectTileKeys } from './select-tile-keys';
import { buildViewport } from './viewport';

/** Each point lies in a tile of its own, and farther from the center than the one before. */
const points = Array.from({ length: 14 }, (_, index) => offsetPoint(center, 2000 * index, 0));
const city = { tiles: points.map(getTileKey) };
const wideViewport = buildViewport(getBoundsAround(center, 30_000), 390);
const buildItem = (point, fields = {}) => ({ ...point, score: 1, garageName: null, ...fields });

test('a narrow view takes its tiles whether or not they have scores', () => {
  const viewport = buildViewport(getBoundsAround(center, 100), 390);

  expect(selectTileKeys(city, [], viewport).tileKeys).toEqual(['14/4123/6015', '14/4124/6015']);
});

test('a wide view takes only the tiles of scored curbs', () => {
  const items = [
    buildItem(points[0], { garageName: 'Overture' }),
    buildItem(points[1], { score: null }),
    buildItem(points[2]),
    buildItem(points[2]),
  ];

  expect(selectTileKeys(city, items, wideViewport)).toEqual({
    tileKeys: [city.tiles[2]],
    isPartial: false,
  });
});

test('a wide view takes the 12 nearest tiles and is then partial', () => {
  const items = points.map((point) => buildItem(point)).reverse();

  expect(selectTileKeys(city, items, wideViewport)).toEqual({
    tileKeys: city.tiles.slice(0, 12),
    isPartial: true,
  });
});
