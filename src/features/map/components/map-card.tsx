import { ListGroup } from '@/components/list-group';
import type { City } from '@/features/zones/api/use-city';

import type { MapContent } from '../hooks/use-map-content';
import { ChargersCard } from './chargers-card';
import { MapLegend } from './map-legend';
import { TonightRow } from './tonight-row';

export function MapCard({ city, content }: { city: City; content: MapContent }) {
  const { layer, detailLevel, viewport } = content;
  if (layer === 'chargers') {
    return <ChargersCard bounds={viewport.bounds} />;
  }
  return (
    <ListGroup>
      <TonightRow city={city} point={detailLevel === 'blocks' ? viewport.center : null} />
      <MapLegend layer={layer === 'heatmap' || detailLevel !== 'blocks' ? 'heatmap' : 'parking'} />
    </ListGroup>
  );
}
