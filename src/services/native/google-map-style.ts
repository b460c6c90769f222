import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '@/theme/themes';

const HIDDEN = [{ visibility: 'off' }];

/** Mutes the base map to land, roads, water, parks and names, so that the curb lines stand out. */
export function buildGoogleMapStyle({ map }: Theme): MapStyleElement[] {
  const { land, road, water, park, label } = map;
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: road }] },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
