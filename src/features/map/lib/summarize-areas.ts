import type { Curb } from '@/features/zones/lib/get-curbs';
import type { Point } from '@/lib/geometry';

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
  const counts = new Map<Value, number>();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

/** Groups the legal curbs on a grid whose size is a power of two, so that panning keeps its cells. */
export function summarizeAreas(
  curbs: readonly Curb[],
  { bounds, widthMeters, metersPerDp }: Viewport,
): AreaSummary[] {
  const degreesPerDp = ((bounds.east - bounds.west) / widthMeters) * metersPerDp;
  const cellDegrees = 2 ** Math.ceil(Math.log2(MIN_CELL_SIZE_DP * degreesPerDp * 0.8));
  const zonesByCell = new Map<string, Curb['zone'][]>();
  for (const { zone } of curbs.filter(({ isClosed }) => !isClosed)) {
    const { lat, lng } = zone.center;
    const id = `area/${cellDegrees}/${Math.floor(lng / cellDegrees)}/${Math.floor(lat / cellDegrees)}`;
    const zones = zonesByCell.get(id) ?? [];
    zones.push(zone);
    zonesByCell.set(id, zones);
  }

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
