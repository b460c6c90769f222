import { useMemo } from 'react';

import { useAvailability } from '@/features/reports/api/use-availability';
import { buildHeatmapCells, getHeatmapColor } from '@/features/reports/lib/build-heatmap-cells';
import { useBuildCurbLine } from '@/features/zones/hooks/use-build-curb-line';
import type { Curb } from '@/features/zones/lib/get-curbs';
import { useTheme } from '@/theme/use-theme';

import { MAX_SHAPE_COUNT, selectNearestInView } from '../lib/viewport';
import type { MapContent } from './use-map-content';

/** Returns curb lines or heatmap cells, never both, so that either may use the whole limit. */
export function useMapShapes({ layer, detailLevel, viewport, curbs }: MapContent) {
  const colors = useTheme().map;
  const { items, getAvailability } = useAvailability();
  const buildLine = useBuildCurbLine(viewport.metersPerDp);

  return useMemo(() => {
    if (layer === 'chargers') {
      return { lines: [], circles: [] };
    }
    if (layer === 'heatmap' || detailLevel === 'city') {
      const closedIds = new Set(
        curbs.filter(({ isClosed }) => isClosed).map(({ zone }) => zone.id),
      );
      const legalItems = items.filter(({ zoneId }) => !closedIds.has(zoneId));
      const circles = buildHeatmapCells(legalItems, viewport.outerBounds).map((cell) => ({
        ...cell,
        color: getHeatmapColor(cell.score, colors),
      }));
      return { lines: [], circles };
    }
    const isRated = ({ zone, isClosed }: Curb) =>
      !isClosed && getAvailability(zone.id).state !== 'unknown';
    const drawnCurbs = detailLevel === 'blocks' ? curbs : curbs.filter(isRated);
    const lines = selectNearestInView(
      drawnCurbs,
      ({ zone }) => zone.center,
      viewport,
      MAX_SHAPE_COUNT,
    ).map(buildLine);
    return { lines, circles: [] };
  }, [layer, detailLevel, viewport, curbs, items, getAvailability, buildLine, colors]);
}
