import { useMemo } from 'react';

import { useCurbs } from '@/features/zones/hooks/use-curbs';

import { MAX_TILE_VIEW_WIDTH_METERS, selectDetailLevel } from '../lib/select-detail-level';
import type { Viewport } from '../lib/viewport';

export type MapLayer = 'parking' | 'heatmap' | 'chargers';

export type MapContent = ReturnType<typeof useMapContent>;

/** Loads the curbs that `layer` needs for `viewport`, and chooses how much of them to draw. */
export function useMapContent(layer: MapLayer, viewport: Viewport) {
  const needsTiles = layer !== 'chargers' && viewport.widthMeters <= MAX_TILE_VIEW_WIDTH_METERS;
  const { curbs, ...tileState } = useCurbs(needsTiles ? viewport.outerBounds : null);
  const detailLevel = useMemo(() => selectDetailLevel(curbs, viewport), [curbs, viewport]);
  return { layer, viewport, detailLevel, curbs, ...tileState };
}
