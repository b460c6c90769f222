import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { ItemLayout } from '@/components/item-layout';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { AvailabilityChip } from '@/features/reports/components/availability-chip';
import { GarageCountAge } from '@/features/zones/components/garage-count-age';
import { type CityClock, describeDeadline } from '@/features/zones/lib/describe-deadline';
import { formatZoneSide } from '@/features/zones/lib/describe-zone';
import { formatMoney } from '@/lib/format-number';
import { formatShortDayTime } from '@/lib/format-time';
import { joinDetails } from '@/lib/text';
import { useDistanceFormatter } from '@/lib/use-distance-formatter';
import { spacing } from '@/theme/metrics';

import { describeClosure, describeLimit } from '../lib/describe-result';
import type { FinderResult } from '../lib/find-parking';

interface FinderRowProps extends FinderResult {
  clock: CityClock;
}

function Price({ ratePerHour }: { ratePerHour: number | null }) {
  if (ratePerHour === null) return <Text variant="label">Rate not listed</Text>;
  return (
    <Text variant="bodyStrong">
      {ratePerHour === 0 ? 'Free' : formatMoney(ratePerHour)}
      {ratePerHour > 0 && <Text variant="caption"> / hr</Text>}
    </Text>
  );
}

export function FinderRow({ clock, ...result }: FinderRowProps) {
  const { zone, distanceMeters, deadline } = result;
  const navigation = useNavigation();
  const formatDistance = useDistanceFormatter();
  const { ratePerHour, freeUntil } = deadline.price;
  const closureText = describeClosure(result, clock);

  return (
    <Card
      testID="finder-result"
      onPress={() => navigation.navigate('ZoneDetail', { zoneId: zone.id })}
      style={styles.card}
    >
      <ItemLayout
        align="flex-start"
        trailing={
          <>
            <Price ratePerHour={ratePerHour} />
            <Text variant="caption">{formatDistance(distanceMeters)}</Text>
          </>
        }
      >
        <Text variant="bodyStrong">{zone.name}</Text>
        <Text variant="caption">
          {joinDetails(
            formatZoneSide(zone),
            describeLimit(result),
            freeUntil !== null &&
              `Free until ${formatShortDayTime(freeUntil, clock.now, clock.timeZone)}`,
          )}
        </Text>
      </ItemLayout>
      <Row isWrapping>
        <AvailabilityChip zoneId={zone.id} />
        {zone.kind === 'garage' ? (
          <GarageCountAge zoneId={zone.id} now={clock.now} />
        ) : (
          <Text variant="label" color="secondary">
            {describeDeadline(deadline, clock).summary}
          </Text>
        )}
      </Row>
      {closureText && <Text variant="caption">{closureText}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
});
