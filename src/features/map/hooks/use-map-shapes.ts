import { useMemo } from 'react';

import { useAvailability } from '@/features/reports/api/use-availability';
import {
  buildHeatmapCells,
  getHeatmapColor,
  type HeatmapCell,
} from '@/features/reports/lib/build-heatmap-cells';
import { useBuildCurbLine } from '@/features/zones/hooks/use-build-curb-line';
import { getLegalZoneIds } from '@/features/zones/lib/get-curbs';
import { offsetPoint, type Point } from '@/lib/geometry';
import { applyOpacity } from '@/theme/color';
import { useTheme } from '@/theme/use-theme';

import { MAX_SHAPE_COUNT, selectNearestInView } from '../lib/viewport';
import type { MapContent } from './use-map-content';

const CELL_OPACITY = 0.42;

/** Returns the hexagon around a cell's circle. Those of neighboring cells share their edges. */
function buildHexagon({ center, radiusMeters }: HeatmapCell): Point[] {
  const cornerMeters = radiusMeters / Math.cos(Math.PI / 6);
  return Array.from({ length: 6 }, (_, index) => {
    const angle = (index * Math.PI) / 3;
    return offsetPoint(center, cornerMeters * Math.sin(angle), cornerMeters * Math.cos(angle));
  });
}

/** Returns curb lines or heatmap cells, never both, so that either may use the whole limit. */
export function useMapShapes({ layer, detailLevel, viewport, curbs }: MapContent) {
  const colors = useTheme().map;
  const { items } = useAvailability();
  const buildLine = useBuildCurbLine(viewport.metersPerDp);

  return useMemo(() => {
    if (layer === 'chargers') {
      return { lines: [], polygons: [] };
    }
    if (layer === 'heatmap' || detailLevel !== 'blocks') {
      // A curb whose rules have not loaded may be closed, so it does not count.
      const legalIds = getLegalZoneIds(curbs);
      // On the parking layer, a garage shows its own count.
      const legalItems = items.filter(({ zoneId, garageName }) =>
        garageName === null ? legalIds.has(zoneId) : layer === 'heatmap',
      );
      const polygons = buildHeatmapCells(legalItems, viewport.outerBounds).map((cell) => ({
        id: cell.id,
        points: buildHexagon(cell),
        color: applyOpacity(getHeatmapColor(cell.score, colors), CELL_OPACITY),
      }));
      return { lines: [], polygons };
    }
    const nearestCurbs = selectNearestInView(
      curbs,
      ({ zone }) => zone.center,
      viewport,
      MAX_SHAPE_COUNT,
    );
    return { lines: nearestCurbs.map(buildLine), polygons: [] };
  }, [layer, detailLevel, viewport, curbs, items, buildLine, colors]);
}
