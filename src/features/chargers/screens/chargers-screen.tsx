import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { ListScreen } from '@/components/list-screen';
import { SkeletonList } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useOrigin } from '@/features/map/hooks/use-origin';
import { useCity } from '@/features/zones/api/use-city';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { formatCount } from '@/lib/format-number';
import { joinDetails } from '@/lib/text';

import { useChargers } from '../api/use-chargers';
import { ChargerCard } from '../components/charger-card';
import { ConnectorFilter } from '../components/connector-filter';
import { useConnectorFilter } from '../hooks/use-connector-filter';
import { CONNECTOR_NAMES, sortByDistance } from '../lib/charger';

export function ChargersScreen() {
  const origin = useOrigin();
  const isSampleData = useCity().data?.isSampleData;
  const { connectorType, setConnectorType } = useConnectorFilter();
  const { chargers, data, fetchedAt, error, refetch } = useChargers();

  function renderEmptyState() {
    if (!data) {
      return error ? (
        <ErrorState title="Couldn’t load chargers" error={error} onRetry={refetch} />
      ) : (
        <SkeletonList />
      );
    }
    return connectorType && data.items.length > 0 ? (
      <EmptyState
        icon="flash-off-outline"
        title={`No ${CONNECTOR_NAMES[connectorType]} chargers here`}
        message="Other plugs may work with an adapter."
        action={{ label: 'Show all chargers', onPress: () => setConnectorType(null) }}
      />
    ) : (
      <EmptyState
        icon="flash-outline"
        title="No chargers to show yet"
        message="The list of public charging stations hasn’t loaded."
        action={{ label: 'Check again', onPress: refetch }}
      />
    );
  }

  return (
    <ListScreen
      title="EV chargers"
      onRefresh={refetch}
      listHeader={
        <>
          <ConnectorFilter />
          <DataStatusBanner fetchedAt={fetchedAt} sourceUpdatedAt={data?.checkedAt ?? null} />
          {chargers.length > 0 && (
            <Text variant="caption" aria-live="polite">
              {joinDetails(
                formatCount(chargers.length, 'station'),
                origin && `Distances from ${origin.label}`,
                isSampleData ? 'Sample data' : null,
              )}
            </Text>
          )}
        </>
      }
      data={origin ? sortByDistance(chargers, origin.point) : chargers}
      keyExtractor={(charger) => charger.id}
      renderItem={({ item }) => <ChargerCard charger={item} />}
      empty={renderEmptyState()}
    />
  );
}
