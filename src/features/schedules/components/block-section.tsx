import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { describeAreas } from '@/features/places/lib/describe-areas';
import { getPlaceName, type Place, PLACE_ICONS } from '@/features/places/lib/place';
import { useZone } from '@/features/zones/api/use-zone';
import { useParkingDeadline } from '@/features/zones/hooks/use-parking-deadline';
import { formatZoneSide } from '@/features/zones/lib/describe-zone';
import { joinDetails } from '@/lib/text';
import { SyncBadge } from '@/sync/components/sync-badge';

/** The place's address, and the parking deadline on each side of its block. */
export function BlockSection({ place }: { place: Place }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>Your block</SectionLabel>
      <ListGroup>
        <ListRow
          icon={PLACE_ICONS[place.kind]}
          title={getPlaceName(place)}
          subtitle={describeAreas(place)}
          onPress={() => navigation.navigate('Places')}
        >
          <SyncBadge sync={place.sync} />
        </ListRow>
        {place.zoneIds.map((zoneId) => (
          <CurbRow key={zoneId} zoneId={zoneId} />
        ))}
      </ListGroup>
    </>
  );
}

function CurbRow({ zoneId }: { zoneId: string }) {
  const navigation = useNavigation();
  const { zone } = useZone(zoneId);
  const deadline = useParkingDeadline(zone);
  return (
    <ListRow
      icon="car"
      tone={deadline?.text.tone ?? 'neutral'}
      title={deadline?.text.summary ?? 'Parking rules'}
      subtitle={zone && joinDetails(formatZoneSide(zone), zone.name)}
      onPress={() => navigation.navigate('ZoneDetail', { zoneId })}
    />
  );
}
