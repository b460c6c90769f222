import { ApiError } from '@/api/api-error';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import type { StackScreenProps } from '@/navigation/routes';

import { useCity } from '../api/use-city';
import { useCityDataStatus } from '../api/use-city-data-status';
import { useZone } from '../api/use-zone';
import { ZoneDetail } from '../components/zone-detail';
import { ZoneSkeleton } from '../components/zone-skeleton';
import { useDeadlineContext } from '../hooks/use-deadline-context';

export function ZoneDetailScreen({ route, navigation }: StackScreenProps<'ZoneDetail'>) {
  const { zone, error: zoneError, refetch: refetchZone } = useZone(route.params.zoneId);
  const { data: city } = useCity();
  const cityData = useCityDataStatus();
  const context = useDeadlineContext();

  if (zone && city && context) {
    return (
      <ZoneDetail
        zone={zone}
        city={city}
        context={context}
        onSelectZone={(zoneId) => navigation.setParams({ zoneId })}
      />
    );
  }

  function renderPlaceholder() {
    if (zoneError instanceof ApiError && zoneError.status === 404) {
      return (
        <EmptyState
          icon="map-outline"
          title="We can’t find this block"
          message="It may have left the city’s data. Pick a block on the map."
          action={{
            label: 'Open the map',
            onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
          }}
        />
      );
    }
    if (cityData.error) {
      return (
        <ErrorState
          title="Couldn’t load this block"
          error={cityData.error}
          onRetry={cityData.refetch}
        />
      );
    }
    if (zoneError) {
      return (
        <ErrorState title="Couldn’t load this block" error={zoneError} onRetry={refetchZone} />
      );
    }
    return <ZoneSkeleton />;
  }

  return <Screen title="Parking rules">{renderPlaceholder()}</Screen>;
}
