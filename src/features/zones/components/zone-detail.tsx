import { useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { ItemLayout } from '@/components/item-layout';
import { Text } from '@/components/text';
import { FavoriteButton } from '@/features/favorites/components/favorite-button';
import { useLocation } from '@/features/map/hooks/use-location';
import { AvailabilityChip } from '@/features/reports/components/availability-chip';
import { ZoneReports } from '@/features/reports/components/zone-reports';
import { joinDetails } from '@/lib/text';
import { useDistanceFormatter } from '@/lib/use-distance-formatter';

import type { City } from '../api/use-city';
import type { CityDeadlineContext } from '../hooks/use-deadline-context';
import { formatZoneLocation } from '../lib/describe-zone';
import { getParkingDeadline, getZoneRules } from '../lib/get-parking-deadline';
import { getDistanceToZone, type Zone } from '../lib/zone';
import { DataStatusBanner } from './data-status-banner';
import { DeadlineSummary } from './deadline-summary';
import { GarageCountAge } from './garage-count-age';
import { OppositeSide } from './opposite-side';
import { PostedRules } from './posted-rules';
import { ZoneActions } from './zone-actions';
import { ZoneAttributes } from './zone-attributes';
import { ZoneDetailLayout } from './zone-detail-layout';
import { ZoneMap } from './zone-map';

interface ZoneDetailProps {
  zone: Zone;
  city: City;
  context: CityDeadlineContext;
  onSelectZone(zoneId: string): void;
}

export function ZoneDetail({ zone, city, context, onSelectZone }: ZoneDetailProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { position } = useLocation();
  const formatDistance = useDistanceFormatter();
  const deadline = getParkingDeadline(zone, context);
  const { status, restriction } = deadline;
  const isClosed = status === 'closed';
  const isAlwaysClosed = isClosed && restriction?.kind === 'closure' && restriction.endsAt === null;

  function selectZone(zoneId: string) {
    onSelectZone(zoneId);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ZoneDetailLayout
      scrollRef={scrollRef}
      map={<ZoneMap zone={zone} onSelectZone={selectZone} />}
      action={<FavoriteButton zone={zone} />}
      footer={<ZoneActions zone={zone} isClosed={isClosed} onSelectZone={selectZone} />}
    >
      <View>
        <ItemLayout
          align="flex-start"
          trailing={<AvailabilityChip zoneId={zone.id} isClosed={isClosed} />}
        >
          <Text variant="cardTitle" role="heading">
            {zone.name}
          </Text>
        </ItemLayout>
        <Text variant="caption">
          {joinDetails(
            formatZoneLocation(zone),
            position && formatDistance(getDistanceToZone(position, zone)),
          )}
        </Text>
        {zone.kind === 'garage' && <GarageCountAge zoneId={zone.id} now={context.now} />}
      </View>
      <DeadlineSummary zone={zone} deadline={deadline} context={context} />
      <DataStatusBanner zones={{ zoneIds: [zone.id] }} />
      {!zone.isRetired && !isAlwaysClosed && (
        <ZoneAttributes
          zone={zone}
          deadline={deadline}
          context={context}
          seasonText={city.alternateSide.seasonText}
        />
      )}
      <OppositeSide zoneId={zone.oppositeZoneId} onSelectZone={selectZone} />
      <ZoneReports zone={zone} />
      <PostedRules rules={getZoneRules(zone, context.ruleSet)} notes={zone.notes} />
      <Text variant="caption" align="center">
        {city.isSampleData && 'Sample data. '}Posted signs always apply.
      </Text>
    </ZoneDetailLayout>
  );
}
