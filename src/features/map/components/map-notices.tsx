import { useIsOnline } from '@/api/use-is-online';
import { Banner } from '@/components/banner';
import { StatusChip } from '@/components/status-chip';
import { SevereAlertBanner } from '@/features/alerts/components/severe-alert-banner';
import { ChargerDataBanner } from '@/features/chargers/components/charger-data-banner';
import type { City } from '@/features/zones/api/use-city';
import { useCityDataStatus } from '@/features/zones/api/use-city-data-status';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { isInCity } from '@/features/zones/lib/zone-tile';
import { joinDetails } from '@/lib/text';

import type { MapContent } from '../hooks/use-map-content';

interface MapNoticesProps {
  city: City;
  content: MapContent;
  onShowCity(): void;
}

export function MapNotices({ city, content, onShowCity }: MapNoticesProps) {
  const isOnline = useIsOnline();
  const cityData = useCityDataStatus();
  const failedLoad = [cityData, content].find(({ error }) => error);
  const hasHiddenBlocks = content.layer === 'parking' && content.detailLevel !== 'blocks';
  const hint = joinDetails(
    city.isSampleData && 'Sample data',
    content.isLoading && 'Loading blocks…',
    content.isPartial ? 'Zoom in for more reports' : hasHiddenBlocks && 'Zoom in for every block',
  );

  return (
    <>
      <SevereAlertBanner />
      {content.layer === 'chargers' ? (
        <ChargerDataBanner />
      ) : (
        <DataStatusBanner zones={{ tileKeys: content.tileKeys }} />
      )}
      {failedLoad && (
        <Banner
          tone="warning"
          message={
            isOnline
              ? 'Couldn’t load the blocks here.'
              : 'Some blocks here aren’t saved on this phone.'
          }
          action={{ label: 'Retry', onPress: failedLoad.refetch }}
        />
      )}
      {!isInCity(city, content.viewport.bounds) && (
        <Banner
          message="We have no parking data here."
          action={{ label: `Show ${city.name}`, onPress: onShowCity }}
        />
      )}
      {hint !== '' && <StatusChip label={hint} style={{ pointerEvents: 'none' }} />}
    </>
  );
}
