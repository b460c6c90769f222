import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { Fab } from '@/components/fab';
import { Screen } from '@/components/screen';
import { GuestPrompt } from '@/features/auth/components/guest-prompt';
import { ReminderStatus } from '@/features/reminders/components/reminder-status';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { useToday } from '@/features/zones/hooks/use-today';
import type { StackScreenProps } from '@/navigation/routes';
import { CollectionPlaceholder } from '@/sync/components/collection-placeholder';

import { usePermits } from '../api/use-permits';
import { useVehicles } from '../api/use-vehicles';
import { VehicleCard } from '../components/vehicle-card';

const BENEFIT =
  'See where your permit lets you stay longer, and get a reminder a week before it ends.';

export function VehiclesScreen({ navigation }: StackScreenProps<'Vehicles'>) {
  const vehicles = useVehicles();
  const permits = usePermits();
  const today = useToday();
  const hasVehicles = vehicles.rows.length > 0;
  const addAction = { label: 'Add vehicle', onPress: () => navigation.navigate('VehicleForm') };

  return (
    <Screen
      title="Vehicles & permits"
      onRefresh={() => Promise.all([vehicles.refetch(), permits.refetch()])}
      // A vehicle can be added offline even when the list has never loaded.
      fab={(hasVehicles || !!vehicles.error) && <Fab {...addAction} />}
    >
      <DataStatusBanner fetchedAt={vehicles.dataUpdatedAt} sourceUpdatedAt={null} />
      {permits.rows.some(({ expiresOn }) => expiresOn >= today) && (
        <ReminderStatus category="permits" />
      )}
      {hasVehicles && permits.error && (
        <Banner
          tone="danger"
          message="Couldn’t load your permits."
          action={{ label: 'Retry', onPress: () => permits.refetch() }}
        />
      )}
      {vehicles.rows.map((vehicle) => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          permits={permits.rows.filter(({ vehicleId }) => vehicleId === vehicle.id)}
          today={today}
        />
      ))}
      {!hasVehicles && (
        <CollectionPlaceholder
          collection={vehicles}
          guest={<GuestPrompt icon="car-outline" title="Save your vehicles" message={BENEFIT} />}
          empty={
            <EmptyState
              icon="car-outline"
              title="No vehicles yet"
              message={BENEFIT}
              action={addAction}
            />
          }
        />
      )}
    </Screen>
  );
}
