import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { useProfile } from '@/features/auth/api/use-profile';
import { useFavorites } from '@/features/favorites/api/use-favorites';
import { usePlaces } from '@/features/places/api/use-places';
import { describePlaces } from '@/features/places/lib/describe-places';
import { useTickets } from '@/features/tickets/api/use-tickets';
import { usePermits } from '@/features/vehicles/api/use-permits';
import { useVehicles } from '@/features/vehicles/api/use-vehicles';
import { useToday } from '@/features/zones/hooks/use-today';
import { formatCount } from '@/lib/format-number';

import { describeTickets, describeVehicles } from '../lib/describe-records';

export function AccountLinks() {
  const { navigate } = useNavigation();
  const today = useToday();
  const { profile } = useProfile();
  const tickets = useTickets().rows;
  const vehicles = useVehicles().rows;
  const permits = usePermits().rows;
  const { favorites } = useFavorites();
  const { places } = usePlaces();

  return (
    <ListGroup>
      {profile?.role === 'moderator' && (
        <ListRow
          icon="shield-checkmark"
          tone="warning"
          title="Moderator queue"
          subtitle="Review flagged reports"
          onPress={() => navigate('Moderation')}
        />
      )}
      <ListRow
        icon="receipt"
        title="Tickets"
        subtitle={describeTickets(tickets, today)}
        onPress={() => navigate('Tickets')}
      />
      <ListRow
        icon="car"
        title="Vehicles & permits"
        subtitle={describeVehicles(vehicles.length, permits, today)}
        onPress={() => navigate('Vehicles')}
      />
      <ListRow
        icon="heart"
        title="Favorites"
        subtitle={
          favorites.length > 0
            ? formatCount(favorites.length, 'saved spot')
            : 'Keep your usual spots handy'
        }
        onPress={() => navigate('Favorites')}
      />
      <ListRow
        icon="home"
        title="Home & work"
        subtitle={describePlaces(places)}
        onPress={() => navigate('Places')}
      />
    </ListGroup>
  );
}
