import { useMemo } from 'react';

import { useAvailability } from '@/features/reports/api/use-availability';
import type { City } from '@/features/zones/api/use-city';
import { useCurbs } from '@/features/zones/hooks/use-curbs';

import { selectDetailLevel } from '../lib/select-detail-level';
import { selectTileKeys } from '../lib/select-tile-keys';
import type { Viewport } from '../lib/viewport';

export type MapLayer = 'parking' | 'heatmap' | 'chargers';

export type MapContent = ReturnType<typeof useMapContent>;

/** Loads the curbs that `layer` needs for `viewport`, and chooses how much of them to draw. */
export function useMapContent(city: City, layer: MapLayer, viewport: Viewport) {
  const { items } = useAvailability();
  const { tileKeys, isPartial } = useMemo(
    () => selectTileKeys(layer === 'chargers' ? { tiles: [] } : city, items, viewport),
    [layer, city, items, viewport],
  );
  const { curbs, ...tileState } = useCurbs(tileKeys, viewport.outerBounds);
  const detailLevel = useMemo(() => selectDetailLevel(curbs, viewport), [curbs, viewport]);
  return { layer, viewport, detailLevel, curbs, tileKeys, isPartial, ...tileState };
}
