import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { useChargers } from '@/features/chargers/api/use-chargers';
import { ConnectorFilter } from '@/features/chargers/components/connector-filter';
import { sortByDistance } from '@/features/chargers/lib/charger';
import { formatCount } from '@/lib/format-number';
import { type Bounds, containsPoint, getDistanceMeters } from '@/lib/geometry';
import { useDistanceFormatter } from '@/lib/use-distance-formatter';
import { spacing } from '@/theme/metrics';

import { useOrigin } from '../hooks/use-origin';

export function ChargersCard({ bounds }: { bounds: Bounds }) {
  const navigation = useNavigation();
  const origin = useOrigin();
  const formatDistance = useDistanceFormatter();
  const { chargers, data, error, refetch } = useChargers();
  const visibleCount = chargers.filter((charger) => containsPoint(bounds, charger)).length;
  const countText = visibleCount === 0 ? 'No chargers' : formatCount(visibleCount, 'charger');
  const [nearestCharger] = origin ? sortByDistance(chargers, origin.point) : [];

  if (!data && error) {
    return (
      <ListGroup>
        <ListRow
          icon="cloud-offline-outline"
          tone="danger"
          title="Couldn’t load chargers"
          subtitle="Tap to try again"
          onPress={refetch}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="flash"
        tone="success"
        title={data ? `${countText} in view` : 'Loading chargers…'}
        subtitle={
          visibleCount === 0 && origin && nearestCharger
            ? `The nearest is ${formatDistance(getDistanceMeters(origin.point, nearestCharger))} from ${origin.label}`
            : 'See all, nearest first'
        }
        onPress={() => navigation.navigate('Chargers')}
      />
      <View style={styles.filter}>
        <ConnectorFilter />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
