import { useNavigation } from '@react-navigation/native';

import { useChargers } from '@/features/chargers/api/use-chargers';

import { IconMarker } from '../components/icon-marker';
import type { LayerMarker } from '../lib/viewport';

export function useChargerMarkers(isEnabled: boolean): LayerMarker[] {
  const navigation = useNavigation();
  return useChargers({ isEnabled }).chargers.map(({ id, name, lat, lng }) => ({
    id: `charger/${id}`,
    point: { lat, lng },
    label: `Charger: ${name}`,
    content: <IconMarker icon="flash" isProminent />,
    onPress: () => navigation.navigate('ChargerDetail', { chargerId: id }),
  }));
}
