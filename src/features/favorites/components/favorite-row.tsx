import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Row } from '@/components/row';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { AvailabilityChip } from '@/features/reports/components/availability-chip';
import { useZone } from '@/features/zones/api/use-zone';
import { useParkingDeadline } from '@/features/zones/hooks/use-parking-deadline';
import { formatZoneLocation, formatZoneSide } from '@/features/zones/lib/describe-zone';
import { joinDetails } from '@/lib/text';
import { RejectedWriteNotice } from '@/sync/components/rejected-write-notice';
import { SyncBadge } from '@/sync/components/sync-badge';
import { spacing } from '@/theme/metrics';

import { type Favorite, getFavoriteName } from '../api/use-favorites';

interface FavoriteRowProps {
  favorite: Favorite;
  onEdit(): void;
  onDiscard(): void;
}

export function FavoriteRow({ favorite, onEdit, onDiscard }: FavoriteRowProps) {
  const navigation = useNavigation();
  const { zoneId, zoneName, label, isRetired, sync } = favorite;
  const { zone, isLoading } = useZone(zoneId);
  const deadline = useParkingDeadline(zone);
  const name = getFavoriteName(favorite);
  const location = label
    ? joinDetails(zoneName, zone?.kind === 'curb' ? formatZoneSide(zone) : null)
    : zone && formatZoneLocation(zone);
  const summary = isRetired ? 'No longer in the city’s data' : deadline?.text.summary;

  return (
    <View style={styles.container}>
      <ListGroup>
        <ListRow
          title={name}
          subtitle={location}
          onPress={() => navigation.navigate('ZoneDetail', { zoneId })}
          action={
            <IconButton
              icon="ellipsis-horizontal"
              label={`Edit ${name}`}
              size={20}
              color="caption"
              onPress={onEdit}
            />
          }
        >
          <Row isWrapping style={styles.status}>
            <AvailabilityChip zoneId={zoneId} isClosed={deadline?.status === 'closed'} />
            {isLoading ? (
              <Skeleton width={110} height={14} />
            ) : (
              <Text variant="label" color="secondary">
                {summary ?? 'Rules unavailable'}
              </Text>
            )}
            <SyncBadge sync={sync} />
          </Row>
        </ListRow>
      </ListGroup>
      <RejectedWriteNotice sync={sync} onEdit={onEdit} onDiscard={onDiscard} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  status: { marginTop: spacing.sm },
});
