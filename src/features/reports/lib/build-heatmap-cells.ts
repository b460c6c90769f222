import {
  type Bounds,
  containsPoint,
  getBoundsCenter,
  getBoundsSize,
  offsetPoint,
  type Point,
} from '@/lib/geometry';
import { blendColors } from '@/theme/color';
import type { Theme } from '@/theme/themes';

const MIN_CELL_SIZE_METERS = 100;
const CELL_SIZE_STEP = 1.5;
const MAX_CELL_COUNT = 220;
const ROW_HEIGHT_RATIO = Math.sqrt(3) / 2;
/** The scores at which the color is that of a limited zone and that of an open zone. */
const LIMITED_SCORE = 0.45;
const OPEN_SCORE = 0.8;

export interface HeatmapCell {
  id: string;
  center: Point;
  radiusMeters: number;
  /** The mean score of the cell's zones, so their number has no effect on the color. */
  score: number;
}

function getCellSize(bounds: Bounds): number {
  const { widthMeters, heightMeters } = getBoundsSize(bounds);
  const countCells = (size: number) =>
    (widthMeters / size + 1) * (heightMeters / (size * ROW_HEIGHT_RATIO) + 1);
  let size = MIN_CELL_SIZE_METERS;
  while (countCells(size) > MAX_CELL_COUNT) size *= CELL_SIZE_STEP;
  return size;
}

/** Groups scored zones into at most 220 cells of a hexagonal grid that panning does not move. */
export function buildHeatmapCells(
  items: readonly (Point & { score: number | null })[],
  bounds: Bounds,
): HeatmapCell[] {
  const size = getCellSize(bounds);
  const origin = { lat: Math.round(getBoundsCenter(bounds).lat), lng: 0 };
  const step = offsetPoint(origin, size, size * ROW_HEIGHT_RATIO);
  const latStep = step.lat - origin.lat;

  const cells = new Map<string, { center: Point; scoreSum: number; zoneCount: number }>();
  for (const { lat, lng, score } of items) {
    const row = Math.round(lat / latStep);
    const rowOffset = (row % 2) / 2;
    const column = Math.round(lng / step.lng - rowOffset);
    const center = { lat: row * latStep, lng: (column + rowOffset) * step.lng };
    if (score === null || !containsPoint(bounds, center)) continue;
    const id = `${size}/${row}/${column}`;
    const { scoreSum = 0, zoneCount = 0 } = cells.get(id) ?? {};
    cells.set(id, { center, scoreSum: scoreSum + score, zoneCount: zoneCount + 1 });
  }
  return [...cells].map(([id, { center, scoreSum, zoneCount }]) => ({
    id,
    center,
    radiusMeters: size / 2,
    score: scoreSum / zoneCount,
  }));
}

/** Returns a color from red at a `score` of 0, through amber, to green. */
export function getHeatmapColor(score: number, { full, limited, open }: Theme['map']): string {
  return score < LIMITED_SCORE
    ? blendColors(limited, full, score / LIMITED_SCORE)
    : blendColors(
        open,
        limited,
        Math.min((score - LIMITED_SCORE) / (OPEN_SCORE - LIMITED_SCORE), 1),
      );
}
