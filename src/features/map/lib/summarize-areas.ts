import type { Curb } from '@/features/zones/lib/get-curbs';
import type { Point } from '@/lib/geometry';
import { groupBy } from '@/lib/group-by';

import type { Viewport } from './viewport';

const MIN_CELL_SIZE_DP = 96;
const MIN_CURB_COUNT = 3;

export interface AreaSummary {
  id: string;
  point: Point;
  /** The sides of the street where parking is legal now. */
  curbCount: number;
  /** The most common rate among them. */
  ratePerHour: number | null;
}

function getMostCommon<Value>(values: readonly Value[]): Value | undefined {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

/** Groups the legal curbs on a grid whose size is a power of two, so that panning keeps its cells. */
export function summarizeAreas(
  curbs: readonly Curb[],
  { bounds, widthMeters, metersPerDp }: Viewport,
): AreaSummary[] {
  const degreesPerDp = ((bounds.east - bounds.west) / widthMeters) * metersPerDp;
  const cellDegrees = 2 ** Math.ceil(Math.log2(MIN_CELL_SIZE_DP * degreesPerDp * 0.8));
  const legalZones = curbs.filter(({ isClosed }) => !isClosed).map(({ zone }) => zone);
  const zonesByCell = groupBy(
    legalZones,
    ({ center: { lat, lng } }) =>
      `area/${cellDegrees}/${Math.floor(lng / cellDegrees)}/${Math.floor(lat / cellDegrees)}`,
  );

  return [...zonesByCell]
    .filter(([, zones]) => zones.length >= MIN_CURB_COUNT)
    .map(([id, zones]) => {
      const getMean = (axis: keyof Point) =>
        zones.reduce((sum, { center }) => sum + center[axis], 0) / zones.length;
      return {
        id,
        point: { lat: getMean('lat'), lng: getMean('lng') },
        curbCount: zones.length,
        ratePerHour: getMostCommon(zones.map(({ ratePerHour }) => ratePerHour)) ?? null,
      };
    });
}
