import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '@/components/button';

import { useNearbyZones } from '../api/use-nearby-zones';
import { useDeadlineContext } from '../hooks/use-deadline-context';
import { getParkingDeadline } from '../lib/get-parking-deadline';
import type { Zone } from '../lib/zone';

interface AlternativeZoneButtonProps extends Pick<ButtonProps, 'style'> {
  closedZone: Zone;
  onSelectZone(zoneId: string): void;
}

/** Leads from a closed zone to the nearest one that is not closed, or to Finder without one. */
export function AlternativeZoneButton({
  closedZone,
  onSelectZone,
  style,
}: AlternativeZoneButtonProps) {
  const navigation = useNavigation();
  const context = useDeadlineContext();
  const { zones } = useNearbyZones(closedZone.center);

  function showNearestZone() {
    const nearest = zones.find(
      ({ zone }) => context && getParkingDeadline(zone, context).status !== 'closed',
    );
    if (nearest) {
      onSelectZone(nearest.zone.id);
    } else {
      navigation.navigate('Finder');
    }
  }

  return (
    <Button label="See nearest option" icon="search" onPress={showNearestZone} style={style} />
  );
}
