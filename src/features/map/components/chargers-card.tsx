import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { useChargers } from '@/features/chargers/api/use-chargers';
import { ConnectorFilter } from '@/features/chargers/components/connector-filter';
import { formatCount } from '@/lib/format-number';
import { type Bounds, containsPoint } from '@/lib/geometry';
import { spacing } from '@/theme/metrics';

export function ChargersCard({ bounds }: { bounds: Bounds }) {
  const navigation = useNavigation();
  const { chargers, data, error, refetch } = useChargers();
  const visibleCount = chargers.filter((charger) => containsPoint(bounds, charger)).length;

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
        title={data ? `${formatCount(visibleCount, 'charger')} in view` : 'Loading chargers…'}
        subtitle="See all, nearest first"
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
