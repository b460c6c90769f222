import { useMemo } from 'react';

import type { Schema } from '@/api/types';
import type { Collection } from '@/sync/collection';
import type { Synced } from '@/sync/overlay-writes';
import { useSyncedCollection } from '@/sync/use-synced-collection';

type FavoriteRow = Schema<'Favorite'>;
export type Favorite = Synced<FavoriteRow>;

/** The server derives the zone's name and position; an unsent row needs them to be shown. */
export type FavoriteInput = Pick<FavoriteRow, 'zoneId' | 'label' | 'zoneName' | 'lat' | 'lng'>;

const favoriteCollection: Collection<FavoriteRow, FavoriteInput> = {
  path: '/favorites',
  buildRow: (input, now) => ({
    ...input,
    isRetired: false,
    createdAt: new Date(now).toISOString(),
  }),
};

export function getFavoriteName({ label, zoneName }: FavoriteInput): string {
  return label || zoneName;
}

export function toFavoriteInput({ zoneId, label, zoneName, lat, lng }: Favorite): FavoriteInput {
  return { zoneId, label, zoneName, lat, lng };
}

/** The account's favorites, sorted by name. */
export function useFavorites() {
  const { rows, ...collection } = useSyncedCollection(favoriteCollection);
  const favorites = useMemo(
    () =>
      [...rows].sort((first, second) =>
        getFavoriteName(first).localeCompare(getFavoriteName(second)),
      ),
    [rows],
  );
  return { favorites, ...collection };
}
