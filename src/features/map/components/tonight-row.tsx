import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/list-row';
import {
  describeAlternateSide,
  formatNight,
} from '@/features/schedules/lib/describe-alternate-side';
import { type City, useCity } from '@/features/zones/api/use-city';
import { useNearbyZones } from '@/features/zones/api/use-nearby-zones';
import { formatTimeRange } from '@/lib/format-time';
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

  function describeTonight() {
    if (!night) {
      const season = `The rule runs ${city.alternateSide.seasonText}`;
      return { title: headline, subtitle: joinDetails(overline, season) };
    }
    const hours = formatTimeRange(night.startsAt, night.endsAt, city.timeZone);
    if (isExempt && !night.isSnowEmergency) {
      return {
        title: 'No side rule here tonight',
        subtitle: `Elsewhere: ${night.side} side, ${hours}`,
      };
    }
    return {
      title: `Tonight: ${isCompact ? '' : 'park on the '}${night.side} side`,
      subtitle: night.isSnowEmergency
        ? joinDetails('Snow emergency', hours)
        : formatNight(night, city.timeZone),
    };
  }

  return (
    <ListRow
      icon={isCompact ? undefined : icon}
      tone={night?.isSnowEmergency ? 'danger' : 'accent'}
      {...describeTonight()}
      onPress={() => navigation.navigate('Tabs', { screen: 'Rules' })}
    />
  );
}
