export interface Point {
  lat: number;
  lng: number;
}

/** A GeoJSON position, `[lng, lat]`. */
export type Position = readonly number[];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Distances use an equirectangular projection, which errs by under 0.5% at the scale of a city. */
const METERS_PER_DEGREE = 111_195;

function getMetersPerLngDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function toPoint(position: Position): Point {
  return { lat: position[1] ?? 0, lng: position[0] ?? 0 };
}

export function offsetPoint(point: Point, eastMeters: number, northMeters: number): Point {
  return {
    lat: point.lat + northMeters / METERS_PER_DEGREE,
    lng: point.lng + eastMeters / getMetersPerLngDegree(point.lat),
  };
}

/** Returns the point at `fraction` of the way from `start` to `end`. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lng: start.lng + fraction * (end.lng - start.lng),
  };
}

export function getDistanceMeters(from: Point, to: Point): number {
  const x = (to.lng - from.lng) * getMetersPerLngDegree(from.lat);
  const y = (to.lat - from.lat) * METERS_PER_DEGREE;
  return Math.sqrt(x * x + y * y);
}

/** Returns the meters from `point` to the nearest segment of `line`. */
export function getDistanceToLine(point: Point, line: readonly Point[]): number {
  const metersPerLngDegree = getMetersPerLngDegree(point.lat);
  let minSquaredDistance = Infinity;
  line.forEach((end, index) => {
    const start = line[Math.max(index - 1, 0)] ?? end;
    const startX = (start.lng - point.lng) * metersPerLngDegree;
    const startY = (start.lat - point.lat) * METERS_PER_DEGREE;
    const deltaX = (end.lng - start.lng) * metersPerLngDegree;
    const deltaY = (end.lat - start.lat) * METERS_PER_DEGREE;
    const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = Math.min(Math.max(projection, 0), 1);
    const squaredDistance = (startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2;
    minSquaredDistance = Math.min(minSquaredDistance, squaredDistance);
  });
  return Math.sqrt(minSquaredDistance);
}

/** Tests `point` against the closed `ring` by ray casting. */
export function isInsideRing(point: Point, ring: readonly Point[]): boolean {
  let isInside = false;
  ring.forEach((end, index) => {
    const start = ring[Math.max(index - 1, 0)] ?? end;
    if (start.lat > point.lat !== end.lat > point.lat) {
      const fraction = (point.lat - start.lat) / (end.lat - start.lat);
      if (point.lng < start.lng + fraction * (end.lng - start.lng)) {
        isInside = !isInside;
      }
    }
  });
  return isInside;
}

/** Returns the meters from `point` to the nearest edge of the closed `ring`, or 0 inside it. */
export function getDistanceToRing(point: Point, ring: readonly Point[]): number {
  return isInsideRing(point, ring) ? 0 : getDistanceToLine(point, ring);
}

/** Returns the point halfway along `line`, which lies on the line even where it bends. */
export function getLineMidpoint(line: readonly Point[]): Point {
  const segments = line.map((end, index) => {
    const start = line[Math.max(index - 1, 0)] ?? end;
    return { start, end, length: getDistanceMeters(start, end) };
  });
  let remainingMeters = segments.reduce((total, segment) => total + segment.length, 0) / 2;
  for (const { start, end, length } of segments) {
    if (remainingMeters <= length) {
      return interpolatePoint(start, end, remainingMeters / (length || 1));
    }
    remainingMeters -= length;
  }
  throw new Error('line must contain at least 1 point');
}

export function getBounds(points: readonly Point[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** Returns the bounds that reach `halfWidthMeters` east and west of `center`. */
export function getBoundsAround(
  center: Point,
  halfWidthMeters: number,
  halfHeightMeters = halfWidthMeters,
): Bounds {
  return getBounds([
    offsetPoint(center, -halfWidthMeters, -halfHeightMeters),
    offsetPoint(center, halfWidthMeters, halfHeightMeters),
  ]);
}

export function getBoundsCenter(bounds: Bounds): Point {
  return { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
}

export function getBoundsSize(bounds: Bounds): { widthMeters: number; heightMeters: number } {
  return {
    widthMeters: (bounds.east - bounds.west) * getMetersPerLngDegree(getBoundsCenter(bounds).lat),
    heightMeters: (bounds.north - bounds.south) * METERS_PER_DEGREE,
  };
}

/** Returns the meters from `point` to the nearest edge of `bounds`, or 0 inside it. */
export function getDistanceToBounds(point: Point, bounds: Bounds): number {
  return getDistanceMeters(point, {
    lat: Math.min(Math.max(point.lat, bounds.south), bounds.north),
    lng: Math.min(Math.max(point.lng, bounds.west), bounds.east),
  });
}

export function containsPoint(bounds: Bounds, { lat, lng }: Point): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}
