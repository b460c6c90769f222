import { QueryClient } from '@tanstack/react-query';
import createClient from 'openapi-fetch';

import { getParkingDataTime } from './get-parking-data-time';

const api = createClient();
const buildTile = (dataVersion) => ({ dataVersion, features: [{ id: 'z' }] });

/** Each entry is a query key, its data and its fetch time. The city was fetched at 900. */
function getTime(selection, ...entries) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const [key, data, updatedAt] of [[['city'], { dataVersion: 'new' }, 900], ...entries]) {
    queryClient.setQueryData(key, data, { updatedAt });
  }
  return getParkingDataTime(queryClient, api, selection);
}

test('a tile of an earlier version gives its own fetch time', () => {
  expect(getTime({ tileKeys: ['a'] }, [['tiles', 'a'], buildTile('old'), 100])).toBe(100);
});

test('a tile of the current version gives the fetch time of the city', () => {
  expect(getTime({ tileKeys: ['a'] }, [['tiles', 'a'], buildTile('new'), 100])).toBe(900);
});

test('a tile that is not shown does not count', () => {
  expect(getTime({ tileKeys: ['b'] }, [['tiles', 'a'], buildTile('old'), 100])).toBe(900);
});

test.each(['rules', 'availability'])('older %s give their fetch time', (key) => {
  expect(getTime({}, [[key], [], 500])).toBe(500);
});

test.each([
  [100, 200],
  [200, 100],
])('a zone fetched at %d, in a tile fetched at %d, gives the later time', (zoneTime, tileTime) => {
  const zone = [['zones', 'z'], { dataVersion: 'old' }, zoneTime];

  expect(getTime({ zoneIds: ['z'] }, zone, [['tiles', 'a'], buildTile('old'), tileTime])).toBe(200);
});

test('an empty cache gives 0', () => {
  expect(getParkingDataTime(new QueryClient(), api, { tileKeys: ['a'] })).toBe(0);
});
