import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/use-api';
import { useIsOnline } from '@/api/use-is-online';
import { Banner } from '@/components/banner';
import { formatShortDayTime } from '@/lib/format-time';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

import { getParkingDataTime, type ZoneSelection } from '../api/get-parking-data-time';
import { useCity } from '../api/use-city';
import { isDataOutdated } from '../lib/is-data-outdated';

interface DataStatusBannerProps {
  /** The parking data on the screen. The offline note gives the time of its oldest part. */
  zones?: ZoneSelection;
  /** When the screen's data reached the phone, for a screen without `zones`. Defaults to the city's time. */
  fetchedAt?: number;
  /** The last successful fetch of the screen's official feed. Defaults to the parking feeds'. */
  sourceUpdatedAt?: string | null;
}

/** Shows the offline note and the outdated note, or nothing. */
export function DataStatusBanner(props: DataStatusBannerProps) {
  const { data: city, dataUpdatedAt } = useCity();
  const { zones, fetchedAt = dataUpdatedAt, sourceUpdatedAt = city?.dataUpdatedAt } = props;
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const isOutdated = isDataOutdated(sourceUpdatedAt, now);

  function describeOffline(): string {
    const dataTime = zones ? getParkingDataTime(queryClient, api, zones) : fetchedAt;
    return dataTime
      ? `Offline — data from ${formatShortDayTime(dataTime, now, city?.timeZone)}`
      : 'Offline';
  }

  return (
    <>
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={describeOffline()} />
      )}
      {isOutdated && <Banner tone="warning" message="Official data may be outdated" />}
    </>
  );
}
