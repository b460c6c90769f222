import type { Point } from '@/lib/geometry';
import type { MapMarker } from '@/services/map';

import { selectMarkers } from '../lib/viewport';
import { useChargerMarkers } from './use-charger-markers';
import type { MapContent } from './use-map-content';
import { buildAreaMarkers, useGarageMarkers, useReportMarkers } from './use-parking-markers';
import { useCarMarkers, useFavoriteMarkers, usePlaceMarkers } from './use-personal-markers';

export function useMapMarkers(content: MapContent, onZoomIn: (point: Point) => void): MapMarker[] {
  const { layer, detailLevel, viewport } = content;
  const cars = useCarMarkers();
  const places = usePlaceMarkers();
  const favorites = useFavoriteMarkers();
  const garages = useGarageMarkers(content);
  const chargers = useChargerMarkers(layer === 'chargers');
  const reports = useReportMarkers(content);

  const groupsByLayer = {
    parking: [
      garages,
      favorites,
      places,
      detailLevel === 'blocks' ? reports : [],
      detailLevel === 'areas' ? buildAreaMarkers(content, onZoomIn) : [],
    ],
    heatmap: [places],
    chargers: [chargers, places],
  };
  return selectMarkers([cars, ...groupsByLayer[layer]], viewport);
}
