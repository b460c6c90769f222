import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/list-row';
import {
  describeAlternateSide,
  formatNight,
} from '@/features/schedules/lib/describe-alternate-side';
import { type City, useCity } from '@/features/zones/api/use-city';
import { useNearbyZones } from '@/features/zones/api/use-nearby-zones';
import type { Point } from '@/lib/geometry';
import { joinDetails } from '@/lib/text';
import { MINUTE_MS } from '@/lib/time-units';
import { useIsCompactWidth } from '@/lib/use-is-compact-width';
import { useNow } from '@/lib/use-now';

interface TonightRowProps {
  city: City;
  /** The center of the map, or null when it shows too much for one answer. */
  point: Point | null;
}

export function TonightRow({ city, point }: TonightRowProps) {
  const navigation = useNavigation();
  const { dataUpdatedAt: cityFetchedAt } = useCity();
  const now = useNow(MINUTE_MS);
  const { night, headline, overline } = describeAlternateSide({
    city,
    cityFetchedAt,
    areas: null,
    schedules: [],
    now,
  });
  const curbs = useNearbyZones(point).zones.filter(({ zone }) => zone.kind === 'curb');
  const isExempt = curbs.length > 0 && curbs.every(({ zone }) => zone.isAltSideExempt);

  const isCompact = useIsCompactWidth();
  const icon = night?.isSnowEmergency ? 'snow' : 'moon';

  return (
    <ListRow
      icon={isCompact ? undefined : icon}
      tone={night?.isSnowEmergency ? 'danger' : 'accent'}
      title={night ? `Tonight: ${isCompact ? '' : 'park on the '}${night.side} side` : headline}
      subtitle={
        night
          ? joinDetails(
              formatNight(night, city.timeZone),
              night.isSnowEmergency ? 'Snow emergency' : isExempt && 'Exempt here',
            )
          : joinDetails(overline, `The rule runs ${city.alternateSide.seasonText}`)
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Rules' })}
    />
  );
}
