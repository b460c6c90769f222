import { useMemo } from 'react';

import type { Collection } from '@/sync/collection';
import { useSyncedCollection } from '@/sync/use-synced-collection';

import { type PlaceInput, type PlaceRow, selectPlaces } from '../lib/place';

export const placeCollection: Collection<PlaceRow, PlaceInput> = {
  path: '/places',
  buildRow: (input, now) => ({
    ...input,
    createdAt: new Date(now).toISOString(),
    zoneIds: [],
    areas: null,
  }),
  // A write can replace another row of the same kind.
  affectedResources: ['/places'],
};

export function usePlaces() {
  const { rows, create, update, ...collection } = useSyncedCollection(placeCollection);
  const places = useMemo(() => selectPlaces(rows), [rows]);

  return {
    ...collection,
    places,
    home: places.find(({ kind }) => kind === 'home'),
    work: places.find(({ kind }) => kind === 'work'),
    async savePlace(input: PlaceInput) {
      const current = places.find(({ kind }) => kind === input.kind);
      await (current ? update(current.id, input) : create(input));
    },
  };
}
