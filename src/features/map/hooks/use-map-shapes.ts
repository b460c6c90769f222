import { useMemo } from 'react';

import { useAvailability } from '@/features/reports/api/use-availability';
import { buildHeatmapCells, getHeatmapColor } from '@/features/reports/lib/build-heatmap-cells';
import { useBuildCurbLine } from '@/features/zones/hooks/use-build-curb-line';
import { applyOpacity } from '@/theme/color';
import { useTheme } from '@/theme/use-theme';

import { MAX_SHAPE_COUNT, selectNearestInView } from '../lib/viewport';
import type { MapContent } from './use-map-content';

/** Faint cells that overlap blend into their neighbors. */
const CELL_OVERLAP = 1.7;
const CELL_OPACITY = 0.22;

/** Returns curb lines or heatmap cells, never both, so that either may use the whole limit. */
export function useMapShapes({ layer, detailLevel, viewport, curbs }: MapContent) {
  const colors = useTheme().map;
  const { items } = useAvailability();
  const buildLine = useBuildCurbLine(viewport.metersPerDp);

  return useMemo(() => {
    if (layer === 'chargers') {
      return { lines: [], circles: [] };
    }
    if (layer === 'heatmap' || detailLevel !== 'blocks') {
      const closedIds = new Set(
        curbs.filter(({ isClosed }) => isClosed).map(({ zone }) => zone.id),
      );
      // On the parking layer, a garage shows its own count.
      const legalItems = items.filter(
        ({ zoneId, garageName }) =>
          !closedIds.has(zoneId) && (layer === 'heatmap' || garageName === null),
      );
      const circles = buildHeatmapCells(legalItems, viewport.outerBounds).map((cell) => ({
        ...cell,
        radiusMeters: cell.radiusMeters * CELL_OVERLAP,
        color: applyOpacity(getHeatmapColor(cell.score, colors), CELL_OPACITY),
      }));
      return { lines: [], circles };
    }
    const nearestCurbs = selectNearestInView(
      curbs,
      ({ zone }) => zone.center,
      viewport,
      MAX_SHAPE_COUNT,
    );
    return { lines: nearestCurbs.map(buildLine), circles: [] };
  }, [layer, detailLevel, viewport, curbs, items, buildLine, colors]);
}
