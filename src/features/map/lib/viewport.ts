import {
  type Bounds,
  containsPoint,
  getBoundsAround,
  getBoundsCenter,
  getBoundsSize,
  getDistanceMeters,
  type Point,
} from '@/lib/geometry';
import type { MapMarker } from '@/services/map';

/** Each overlay is a native view, and the map slows down beyond about 300 of them. */
export const MAX_SHAPE_COUNT = 250;
const MAX_MARKER_COUNT = 50;

const MARKER_SPACING_DP = 34;
const LABEL_SPACING_DP = 92;
/** The map also shows around the controls and cards that its padding stands for. */
const MARGIN_DP = { horizontal: 40, vertical: 230 };

export interface Viewport {
  /** The area that no control covers. */
  bounds: Bounds;
  /** The area that overlays are drawn for. */
  outerBounds: Bounds;
  center: Point;
  widthMeters: number;
  metersPerDp: number;
}

export interface LayerMarker extends MapMarker {
  /** The content is a text label, which needs more room than an icon. */
  isWide?: boolean;
}

export function buildViewport(bounds: Bounds, widthDp: number): Viewport {
  const center = getBoundsCenter(bounds);
  const { widthMeters, heightMeters } = getBoundsSize(bounds);
  const metersPerDp = widthMeters / widthDp;
  const outerBounds = getBoundsAround(
    center,
    widthMeters / 2 + MARGIN_DP.horizontal * metersPerDp,
    heightMeters / 2 + MARGIN_DP.vertical * metersPerDp,
  );
  return { bounds, outerBounds, center, widthMeters, metersPerDp };
}

/** Returns up to `maxCount` of the `items` in view, nearest to its center first. */
export function selectNearestInView<Item>(
  items: readonly Item[],
  getPoint: (item: Item) => Point,
  { outerBounds, center }: Viewport,
  maxCount: number,
): Item[] {
  return items
    .filter((item) => containsPoint(outerBounds, getPoint(item)))
    .map((item) => ({ item, distanceMeters: getDistanceMeters(center, getPoint(item)) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, maxCount)
    .map(({ item }) => item);
}

function isOverlapping(first: LayerMarker, second: LayerMarker, metersPerDp: number): boolean {
  const getWidthDp = ({ isWide }: LayerMarker) => (isWide ? LABEL_SPACING_DP : MARKER_SPACING_DP);
  const halfWidthMeters = ((getWidthDp(first) + getWidthDp(second)) / 2) * metersPerDp;
  return containsPoint(
    getBoundsAround(first.point, halfWidthMeters, MARKER_SPACING_DP * metersPerDp),
    second.point,
  );
}

/** Returns the markers in view that do not overlap. An earlier group wins over a later one. */
export function selectMarkers(groups: readonly LayerMarker[][], viewport: Viewport): MapMarker[] {
  const candidates = groups.flatMap((markers) =>
    selectNearestInView(markers, ({ point }) => point, viewport, MAX_SHAPE_COUNT),
  );
  const selected: LayerMarker[] = [];
  for (const marker of candidates) {
    const canAddMarker =
      selected.length < MAX_MARKER_COUNT &&
      !selected.some((other) => isOverlapping(marker, other, viewport.metersPerDp));
    if (canAddMarker) {
      selected.push(marker);
    }
  }
  return selected;
}
