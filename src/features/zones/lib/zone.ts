import type { MethodResponse } from 'openapi-fetch';

import type { ApiClient } from '@/api/client';
import {
  type Bounds,
  getBounds,
  getBoundsCenter,
  getDistanceToLine,
  getDistanceToRing,
  getLineMidpoint,
  type Point,
  toPoint,
} from '@/lib/geometry';

export type ZoneFeature = MethodResponse<ApiClient, 'get', '/zones'>['features'][number];

/** One side of one block, or one garage. */
export interface Zone extends Omit<ZoneFeature['properties'], 'curbLine'> {
  id: string;
  ring: Point[];
  /** Runs with the street on its left. Null for a garage. */
  curbLine: Point[] | null;
  /** A point inside the zone. */
  center: Point;
  bounds: Bounds;
  /** The zone left the city's data, so its rules are not current. */
  isRetired?: boolean;
}

export interface NearbyZone {
  zone: Zone;
  /** To the zone's nearest edge. */
  distanceMeters: number;
}

export function parseZone({ id, geometry, properties }: ZoneFeature): Zone {
  const ring = (geometry.coordinates[0] ?? []).map(toPoint);
  const curbLine = properties.curbLine?.map(toPoint) ?? null;
  const bounds = getBounds(ring);
  const center = curbLine ? getLineMidpoint(curbLine) : getBoundsCenter(bounds);
  return { ...properties, id, ring, curbLine, center, bounds };
}

export function getDistanceToZone(point: Point, zone: Zone): number {
  return getDistanceToRing(point, zone.ring);
}

/** The polygons of two zones can overlap at a corner; their curb lines then tell them apart. */
export function getDistanceToCurb(point: Point, zone: Zone): number {
  return getDistanceToLine(point, zone.curbLine ?? [zone.center]);
}
