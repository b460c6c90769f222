import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { SkeletonList } from '@/components/skeleton';
import { useOpenDirections } from '@/components/use-open-directions';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import type { StackScreenProps } from '@/navigation/routes';

import { useChargers } from '../api/use-chargers';
import { ChargerDetails } from '../components/charger-details';

export function ChargerDetailScreen({ navigation, route }: StackScreenProps<'ChargerDetail'>) {
  const { data, fetchedAt, error, refetch } = useChargers();
  const openDirections = useOpenDirections();
  const charger = data?.items.find(({ id }) => id === route.params.chargerId);

  function renderContent() {
    if (charger) return <ChargerDetails charger={charger} />;
    if (error) {
      return <ErrorState title="Couldn’t load this charger" error={error} onRetry={refetch} />;
    }
    if (!data) return <SkeletonList rowCount={3} />;
    return (
      <EmptyState
        icon="flash-off-outline"
        tone="neutral"
        title="This charger is no longer listed"
        action={{ label: 'See nearby chargers', onPress: () => navigation.popTo('Chargers') }}
      />
    );
  }

  return (
    <Screen
      title="EV charger"
      onRefresh={refetch}
      footer={
        charger && (
          <Button
            label="Navigate"
            icon="navigate"
            onPress={() => openDirections(charger, 'driving')}
          />
        )
      }
    >
      <DataStatusBanner fetchedAt={fetchedAt} sourceUpdatedAt={data?.checkedAt ?? null} />
      {renderContent()}
    </Screen>
  );
}
