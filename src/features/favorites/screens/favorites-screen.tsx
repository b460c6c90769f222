import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSession } from '@/api/use-session';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { ListScreen } from '@/components/list-screen';
import { SkeletonList } from '@/components/skeleton';
import { GuestPrompt } from '@/features/auth/components/guest-prompt';
import { useAvailability } from '@/features/reports/api/use-availability';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';

import { type Favorite, toFavoriteInput, useFavorites } from '../api/use-favorites';
import { FavoriteRow } from '../components/favorite-row';
import { FavoriteSheet } from '../components/favorite-sheet';
import { useRemoveFavorite } from '../hooks/use-remove-favorite';

export function FavoritesScreen() {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { favorites, isLoading, error, refetch, update, discard } = useFavorites();
  const availability = useAvailability();
  const removeFavorite = useRemoveFavorite();
  // The favorite outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [editedFavorite, setEditedFavorite] = useState<Favorite>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function editFavorite(favorite: Favorite) {
    setEditedFavorite(favorite);
    setIsSheetOpen(true);
  }

  function renderEmptyState() {
    if (!isSignedIn) {
      return (
        <GuestPrompt
          icon="heart-outline"
          title="Keep your go-to spots"
          message="Sign in to save blocks and garages, and check them before you leave."
        />
      );
    }
    if (isLoading) return <SkeletonList />;
    if (error)
      return <ErrorState title="Couldn’t load your favorites" error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="heart-outline"
        title="No favorites yet"
        message="Open any block or garage and tap the heart. You’ll see here whether it has room and how long you can stay."
        action={{ label: 'Find parking', onPress: () => navigation.navigate('Finder') }}
      />
    );
  }

  return (
    <>
      <ListScreen
        title="Favorites"
        data={favorites}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FavoriteRow
            favorite={item}
            onEdit={() => editFavorite(item)}
            onDiscard={() => discard(item.id)}
          />
        )}
        listHeader={<DataStatusBanner zones={{ zoneIds: favorites.map(({ zoneId }) => zoneId) }} />}
        empty={renderEmptyState()}
        onRefresh={isSignedIn ? () => Promise.all([refetch(), availability.refetch()]) : undefined}
      />
      {editedFavorite && (
        <FavoriteSheet
          key={editedFavorite.id}
          isOpen={isSheetOpen}
          title="Edit favorite"
          zoneName={editedFavorite.zoneName}
          initialLabel={editedFavorite.label}
          onSave={async (label) => {
            await update(editedFavorite.id, { ...toFavoriteInput(editedFavorite), label });
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
          secondaryAction={
            <Button
              variant="dangerText"
              label="Remove from favorites"
              onPress={() => {
                setIsSheetOpen(false);
                void removeFavorite(editedFavorite);
              }}
            />
          }
        />
      )}
    </>
  );
}
