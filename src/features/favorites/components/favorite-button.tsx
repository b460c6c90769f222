import { useState } from 'react';

import { IconButton } from '@/components/icon-button';
import { useToast } from '@/components/toast';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import type { Zone } from '@/features/zones/lib/zone';

import { getFavoriteName, useFavorites } from '../api/use-favorites';
import { useRemoveFavorite } from '../hooks/use-remove-favorite';
import { FavoriteSheet } from './favorite-sheet';

/** A heart that floats over a map. It asks for a label to add, and offers Undo after a removal. */
export function FavoriteButton({ zone }: { zone: Pick<Zone, 'id' | 'name' | 'center'> }) {
  const { favorites, create } = useFavorites();
  const removeFavorite = useRemoveFavorite();
  const requireAccount = useRequireAccount();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const favorite = favorites.find(({ zoneId }) => zoneId === zone.id);

  async function saveFavorite(label: string) {
    if (!(await requireAccount())) return;
    const input = { zoneId: zone.id, zoneName: zone.name, ...zone.center, label };
    await create(input, { awaitOutcome: true });
    setIsSheetOpen(false);
    showToast({ title: 'Saved to favorites', message: getFavoriteName(input) });
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon={favorite ? 'heart' : 'heart-outline'}
        color={favorite ? 'accent' : 'text'}
        label={favorite ? 'Remove from favorites' : 'Add to favorites'}
        onPress={() => (favorite ? removeFavorite(favorite) : setIsSheetOpen(true))}
      />
      <FavoriteSheet
        key={zone.id}
        isOpen={isSheetOpen}
        title="Add to favorites"
        zoneName={zone.name}
        onSave={saveFavorite}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
