import {
  containsPoint,
  getBoundsAround,
  getBoundsSize,
  getDistanceMeters,
  getDistanceToBounds,
  getDistanceToLine,
  getDistanceToRing,
  getLineMidpoint,
  offsetPoint,
} from './geometry';
import { getTileBounds, getTileKey } from './geometry-tiles';

const capitol = { lat: 43.0747, lng: -89.3842 };
const buildPoint = (eastMeters, northMeters) => offsetPoint(capitol, eastMeters, northMeters);
const square = [
  [0, 0],
  [100, 0],
  [100, 100],
  [0, 100],
  [0, 0],
].map(([x, y]) => buildPoint(x, y));

test('getDistanceMeters agrees with the haversine distance across the city', () => {
  expect(getDistanceMeters(capitol, { lat: 43.10922, lng: -89.35125 })).toBeCloseTo(4679, -1);
});

test('getDistanceToLine measures to the interior of a segment', () => {
  expect(getDistanceToLine(buildPoint(50, -20), square.slice(0, 2))).toBeCloseTo(20, 1);
});

test('getDistanceToLine measures to the endpoint beyond a segment', () => {
  expect(getDistanceToLine(buildPoint(130, 40), square.slice(0, 2))).toBeCloseTo(50, 1);
});

test('getDistanceToRing returns 0 inside the ring', () => {
  expect(getDistanceToRing(buildPoint(50, 50), square)).toBe(0);
});

test('getDistanceToRing measures to the nearest edge outside the ring', () => {
  expect(getDistanceToRing(buildPoint(-30, 50), square)).toBeCloseTo(30, 1);
});

test('getLineMidpoint stays on a line that bends', () => {
  const midpoint = getLineMidpoint([buildPoint(0, 0), buildPoint(100, 0), buildPoint(100, 20)]);

  expect(getDistanceMeters(midpoint, buildPoint(60, 0))).toBeCloseTo(0, 1);
});

test('getBoundsAround spans twice the half width and half height', () => {
  const size = getBoundsSize(getBoundsAround(capitol, 100, 300));

  expect([Math.round(size.widthMeters), Math.round(size.heightMeters)]).toEqual([200, 600]);
});

test('getDistanceToBounds measures to the nearest corner', () => {
  expect(getDistanceToBounds(buildPoint(130, 140), getBoundsAround(capitol, 100))).toBeCloseTo(50);
});

test('getTileKey returns the z14 tile of a point', () => {
  expect(getTileKey(capitol)).toBe('14/4124/6015');
});

test('getTileBounds contains the point that the tile key came from', () => {
  expect(containsPoint(getTileBounds(getTileKey(capitol)), capitol)).toBe(true);
});
