import { getBoundsAround, getDistanceMeters, offsetPoint } from '@/lib/geometry';
import { themes } from '@/theme/themes';

import { buildHeatmapCells, getHeatmapColor } from './build-heatmap-cells';

const CENTER = { lat: 43.0747, lng: -89.3842 };
const BOUNDS = getBoundsAround(CENTER, 400);

function listCellScores(scores: (number | null)[]): number[] {
  const items = scores.map((score) => ({ ...CENTER, score }));
  return buildHeatmapCells(items, BOUNDS).map(({ score }) => score);
}

test('a cell has the mean score of its zones', () => {
  expect(listCellScores([1, 0.5, 0])).toEqual([0.5]);
});

test('the number of zones does not change the score', () => {
  expect(listCellScores(Array(20).fill(0.25))).toEqual([0.25]);
});

test('unknown zones produce no cell', () => {
  expect(listCellScores([null, null])).toEqual([]);
});

test('a cell lies at its zone', () => {
  const [cell] = buildHeatmapCells([{ ...CENTER, score: 1 }], BOUNDS);

  expect(getDistanceMeters(cell!.center, CENTER)).toBeLessThan(70);
});

test('panning does not move a cell', () => {
  const items = [{ ...CENTER, score: 1 }];
  const pannedBounds = getBoundsAround(offsetPoint(CENTER, 130, -70), 400);

  expect(buildHeatmapCells(items, pannedBounds)).toEqual(buildHeatmapCells(items, BOUNDS));
});

test.each([300, 1000, 3000, 10_000])('a view of radius %i m has at most 220 cells', (radius) => {
  const items = Array.from({ length: 10_000 }, (_, index) => ({
    ...offsetPoint(CENTER, ((index % 100) / 50 - 1) * radius, (index / 5000 - 1) * 2 * radius),
    score: 1,
  }));

  const cells = buildHeatmapCells(items, getBoundsAround(CENTER, radius, 2 * radius));

  expect(cells.length).toBeGreaterThan(60);
  expect(cells.length).toBeLessThanOrEqual(220);
});

test.each([
  [0, '#E5484D'],
  [0.45, '#E9990C'],
  [1, '#10A874'],
])('a score of %d has the color %s', (score, expectedColor) => {
  expect(getHeatmapColor(score, themes.light.map)).toBe(expectedColor);
});
