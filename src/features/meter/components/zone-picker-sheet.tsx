import { getErrorMessage } from '@/api/api-error';
import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/list-group';
import { RadioRow } from '@/components/radio-row';
import { Sheet } from '@/components/sheet';
import { SkeletonList } from '@/components/skeleton';
import { useOrigin } from '@/features/map/hooks/use-origin';
import { useRequestPosition } from '@/features/map/hooks/use-request-position';
import { useNearbyZones } from '@/features/zones/api/use-nearby-zones';
import { formatRate, formatZoneSide } from '@/features/zones/lib/describe-zone';
import { joinDetails } from '@/lib/text';
import { useDistanceFormatter } from '@/lib/use-distance-formatter';

import type { ZoneChoice } from '../hooks/use-zone-choice';

const SEARCH_RADIUS_METERS = 250;
const MAX_ZONE_COUNT = 8;

interface ZonePickerProps {
  choice: ZoneChoice;
  onClose(): void;
}

function ZoneOptions({ choice, onClose }: ZonePickerProps) {
  const origin = useOrigin();
  const requestPosition = useRequestPosition();
  const formatDistance = useDistanceFormatter();
  const { zone: selectedZone, position, isSuggested } = choice;
  const center = (isSuggested ? position : selectedZone?.center) ?? origin?.point ?? null;
  const { zones, isLoading, error } = useNearbyZones(center, SEARCH_RADIUS_METERS, MAX_ZONE_COUNT);

  function chooseZone(zoneId: string | null) {
    choice.chooseZone(zoneId);
    onClose();
  }

  if (isLoading) return <SkeletonList />;
  return (
    <>
      {!position && (
        <Banner
          icon="locate"
          message="Use your location to list the blocks around you, or tap a block on the map."
          action={{ label: 'Locate me', onPress: requestPosition }}
        />
      )}
      {zones.length === 0 && (
        <Banner
          tone="warning"
          message={error ? getErrorMessage(error) : 'No listed blocks are near you.'}
        />
      )}
      <ListGroup radioGroupLabel="Block">
        {zones.map(({ zone, distanceMeters }) => (
          <RadioRow
            key={zone.id}
            title={zone.name}
            subtitle={joinDetails(
              formatZoneSide(zone),
              formatRate(zone.ratePerHour),
              center === position ? formatDistance(distanceMeters) : null,
            )}
            isSelected={zone.id === selectedZone?.id}
            onPress={() => chooseZone(zone.id)}
          />
        ))}
        <RadioRow
          title="Somewhere else"
          subtitle="Just a timer, without a block’s rules"
          isSelected={!selectedZone}
          onPress={() => chooseZone(null)}
        />
      </ListGroup>
    </>
  );
}

export function ZonePickerSheet({ isOpen, ...props }: ZonePickerProps & { isOpen: boolean }) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={props.onClose}
      title="Where’s your car?"
      subtitle="Each side of a street has its own rules."
    >
      <ZoneOptions {...props} />
    </Sheet>
  );
}
