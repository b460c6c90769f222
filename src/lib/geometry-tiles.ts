import type { Bounds, Point } from './geometry';

const TILE_ZOOM = 14;
const TILES_PER_AXIS = 2 ** TILE_ZOOM;

function getTileLng(x: number): number {
  return (x / TILES_PER_AXIS) * 360 - 180;
}

function getTileLat(y: number): number {
  return (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / TILES_PER_AXIS))) * 180) / Math.PI;
}

/** Returns the Web Mercator tile that contains `point`, as `14/x/y`. */
export function getTileKey({ lat, lng }: Point): string {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  const x = Math.floor(((lng + 180) / 360) * TILES_PER_AXIS);
  const y = Math.floor(((1 - mercatorY / Math.PI) / 2) * TILES_PER_AXIS);
  return `${TILE_ZOOM}/${x}/${y}`;
}

export function getTileBounds(tileKey: string): Bounds {
  const [, x = 0, y = 0] = tileKey.split('/').map(Number);
  return {
    west: getTileLng(x),
    south: getTileLat(y + 1),
    east: getTileLng(x + 1),
    north: getTileLat(y),
  };
}
