import { useNavigation } from '@react-navigation/native';

import { getFavoriteName, useFavorites } from '@/features/favorites/api/use-favorites';
import { PLACE_ICONS } from '@/features/places/lib/place';

import { IconMarker } from '../components/icon-marker';
import type { LayerMarker } from '../lib/viewport';
import { useOrigins } from './use-origin';
import { useParkedCars } from './use-parked-cars';

export function usePlaceMarkers(): LayerMarker[] {
  const navigation = useNavigation();
  return useOrigins().flatMap(({ kind, point, label }) =>
    kind === 'home' || kind === 'work'
      ? {
          id: kind,
          point,
          label,
          zIndex: 3,
          content: <IconMarker icon={PLACE_ICONS[kind]} />,
          onPress: () => navigation.navigate('Tabs', { screen: 'Rules' }),
        }
      : [],
  );
}

export function useFavoriteMarkers(): LayerMarker[] {
  const navigation = useNavigation();
  return useFavorites().favorites.map((favorite) => ({
    id: `favorite/${favorite.id}`,
    point: { lat: favorite.lat, lng: favorite.lng },
    label: `Favorite: ${getFavoriteName(favorite)}`,
    zIndex: 3,
    content: <IconMarker icon="heart" />,
    onPress: () => navigation.navigate('ZoneDetail', { zoneId: favorite.zoneId }),
  }));
}

export function useCarMarkers(): LayerMarker[] {
  const navigation = useNavigation();
  return useParkedCars().map(({ sessionId, point, name }) => ({
    id: `car/${sessionId}`,
    point,
    label: `${name}, parked here`,
    zIndex: 4,
    content: <IconMarker icon="car" isProminent />,
    onPress: () => navigation.navigate('Tabs', { screen: 'Park', params: { sessionId } }),
  }));
}
