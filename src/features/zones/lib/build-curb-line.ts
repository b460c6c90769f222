import { getDistanceMeters, interpolatePoint, offsetPoint, type Point } from '@/lib/geometry';
import type { MapLine } from '@/services/map';
import type { MapColors } from '@/theme/palettes';

import type { Zone } from './zone';

/** The least distance from the centerline at which the server places a curb. */
const CURB_OFFSET_METERS = 5.5;
/** Leaves room for the street's name between its two lines. */
const MIN_SCREEN_OFFSET_DP = 8;
const CORNER_GAP_DP = 3;
const MAX_TRIM_FRACTION = 0.3;
const LINE_WIDTHS = { open: 4.5, limited: 4.5, full: 4.5, unknown: 3, closed: 2.5 };

export type CurbState = keyof typeof LINE_WIDTHS;

function moveToward(start: Point, end: Point, meters: number): Point {
  const fraction = Math.min(meters / (getDistanceMeters(start, end) || 1), MAX_TRIM_FRACTION);
  return interpolatePoint(start, end, fraction);
}

/** Shifts `line` to its right by `meters`, and shortens each end by `trimMeters`. */
export function shiftLine(line: readonly Point[], meters: number, trimMeters: number): Point[] {
  return line.map((point, index) => {
    const previous = line[index - 1] ?? point;
    const next = line[index + 1] ?? point;
    const eastward = (next.lng - previous.lng) * Math.cos((point.lat * Math.PI) / 180);
    const heading = Math.atan2(next.lat - previous.lat, eastward);
    const isEndpoint = previous === point || next === point;
    const trimmed = isEndpoint
      ? moveToward(point, next === point ? previous : next, trimMeters)
      : point;
    return offsetPoint(trimmed, meters * Math.sin(heading), -meters * Math.cos(heading));
  });
}

const shiftedLines = new WeakMap<Zone, { scale: number; points: Point[] }>();

/** Returns the same array while the zoom holds, so that the native line is not sent again. */
function getShiftedLine(zone: Zone, metersPerDp: number): Point[] {
  const scale = Math.round(metersPerDp * 10) / 10;
  let cached = shiftedLines.get(zone);
  if (cached?.scale !== scale) {
    const shiftMeters = Math.max(MIN_SCREEN_OFFSET_DP * scale - CURB_OFFSET_METERS, 0);
    const points = shiftLine(zone.curbLine ?? [], shiftMeters, shiftMeters + CORNER_GAP_DP * scale);
    cached = { scale, points };
    shiftedLines.set(zone, cached);
  }
  return cached.points;
}

/** At true scale the two sides of a street would merge, so lines move outward as the map zooms out. */
export function buildCurbLine(
  zone: Zone,
  state: CurbState,
  metersPerDp: number,
  colors: MapColors,
): MapLine {
  return {
    id: zone.id,
    points: getShiftedLine(zone, metersPerDp),
    color: colors[state],
    width: LINE_WIDTHS[state],
    isDotted: state === 'closed',
  };
}
