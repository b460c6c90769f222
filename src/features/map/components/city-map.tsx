import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type ChipOption, FilterChips } from '@/components/filter-chips';
import type { City } from '@/features/zones/api/use-city';
import { findTappedZone } from '@/features/zones/lib/find-nearest-zones';
import { isInCity } from '@/features/zones/lib/zone-tile';
import { getBoundsAround, type Point } from '@/lib/geometry';
import { useServices } from '@/services/services';

import { useLocation } from '../hooks/use-location';
import { useMapCamera } from '../hooks/use-map-camera';
import { type MapLayer, useMapContent } from '../hooks/use-map-content';
import { useMapMarkers } from '../hooks/use-map-markers';
import { useMapShapes } from '../hooks/use-map-shapes';
import { useOrigins } from '../hooks/use-origin';
import { MapCard } from './map-card';
import { MapControls } from './map-controls';
import { MapLayout } from './map-layout';
import { MapNotices } from './map-notices';
import { MapSearchBar } from './map-search-bar';

const LAYER_OPTIONS: ChipOption<MapLayer>[] = [
  { value: 'parking', label: 'Parking' },
  { value: 'heatmap', label: 'Heatmap' },
  { value: 'chargers', label: 'EV chargers' },
];

export function CityMap({ city }: { city: City }) {
  const navigation = useNavigation();
  const { MapView } = useServices().map;
  const { position } = useLocation();
  const [layer, setLayer] = useState<MapLayer>('parking');
  // A visitor who is still far away opens on the city, not on an empty map.
  const startOrigin = useOrigins().find(({ point }) => isInCity(city, getBoundsAround(point, 0)));
  const { mapRef, initialCamera, viewport, moveCamera, setBounds, setWidthDp } = useMapCamera(
    startOrigin ?? { kind: 'center', point: city.center },
  );
  const content = useMapContent(city, layer, viewport);
  const shapes = useMapShapes(content);
  const markers = useMapMarkers(content, moveCamera);

  function handlePress(point: Point) {
    if (layer === 'chargers') {
      return;
    }
    if (layer === 'heatmap' || content.detailLevel !== 'blocks') {
      setLayer('parking');
      moveCamera(point);
      return;
    }
    const zone = findTappedZone(content.tiles, point, viewport.metersPerDp);
    if (zone) {
      navigation.navigate('ZoneDetail', { zoneId: zone.id });
    }
  }

  return (
    <MapLayout
      onWidthChange={setWidthDp}
      renderMap={(padding) => (
        <MapView
          {...shapes}
          ref={mapRef}
          accessibilityLabel="Parking map"
          initialCamera={initialCamera}
          padding={padding}
          markers={markers}
          userPosition={position}
          onPress={handlePress}
          onRegionChange={setBounds}
          style={StyleSheet.absoluteFill}
        />
      )}
      header={
        <>
          <MapSearchBar />
          <FilterChips<MapLayer>
            label="Map layer"
            options={LAYER_OPTIONS}
            value={layer}
            onChange={setLayer}
          />
        </>
      }
      notices={
        <MapNotices city={city} content={content} onShowCity={() => moveCamera(city.center)} />
      }
      controls={<MapControls mapCenter={viewport.center} onMoveCamera={moveCamera} />}
      card={<MapCard city={city} content={content} />}
    />
  );
}
