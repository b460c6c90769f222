import { useIsOnline } from '@/api/use-is-online';
import { Banner } from '@/components/banner';
import { formatShortDayTime } from '@/lib/format-time';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

import { useCity } from '../api/use-city';
import { isDataOutdated } from '../lib/is-data-outdated';

interface DataStatusBannerProps {
  /** When the screen's data reached the phone. Defaults to the parking data's time. */
  fetchedAt?: number;
  /** The last successful fetch of the screen's official feed. Defaults to the parking feeds'. */
  sourceUpdatedAt?: string | null;
}

/** Shows the offline note and the outdated note, or nothing. */
export function DataStatusBanner(props: DataStatusBannerProps) {
  const { data: city, dataUpdatedAt } = useCity();
  const { fetchedAt = dataUpdatedAt, sourceUpdatedAt = city?.dataUpdatedAt } = props;
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const isOutdated = isDataOutdated(sourceUpdatedAt, now);

  return (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={
            fetchedAt
              ? `Offline — data from ${formatShortDayTime(fetchedAt, now, city?.timeZone)}`
              : 'Offline'
          }
        />
      )}
      {isOutdated && <Banner tone="warning" message="Official data may be outdated" />}
    </>
  );
}
