import type { Schema } from '@/api/types';
import type { IconName } from '@/components/icon';
import type { Synced } from '@/sync/overlay-writes';

export type PlaceKind = Schema<'Place'>['kind'];
export type PlaceAreas = Schema<'PlaceAreas'>;
export type PlaceInput = Schema<'PlaceUpdate'>;

/** `areas` is null and `zoneIds` is empty until the server has resolved the position. */
export type PlaceRow = Omit<Schema<'Place'>, 'areas'> & { areas: PlaceAreas | null };
export type Place = Synced<PlaceRow>;

export const PLACE_KINDS: readonly PlaceKind[] = ['home', 'work'];
export const PLACE_TITLES: Record<PlaceKind, string> = { home: 'Home', work: 'Work' };
export const PLACE_ICONS: Record<PlaceKind, IconName> = { home: 'home', work: 'briefcase' };

/** Returns at most one place of each kind, Home first. */
export function selectPlaces(rows: readonly Place[]): Place[] {
  // A replacement comes after the row that it replaces, which stays cached until the next fetch.
  return PLACE_KINDS.flatMap((kind) => rows.findLast((row) => row.kind === kind) ?? []).map(
    (place) => (place.sync.status === 'synced' ? place : { ...place, zoneIds: [], areas: null }),
  );
}

/** Returns the typed address, or the address nearest to a dropped pin. */
export function getPlaceName({ label, areas }: Pick<PlaceRow, 'label' | 'areas'>): string {
  const hasHouseNumber = /^\d+ /.test(label);
  return hasHouseNumber || !areas?.streetName
    ? label
    : `Near ${areas.houseNumber} ${areas.streetName}`;
}
