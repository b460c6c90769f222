import { getDistanceMeters, type Point } from '@/lib/geometry';

const PIN_LABEL = 'Dropped pin';
/** Moving the pin further than this leaves the lot of the selected address. */
const MAX_ADJUSTMENT_METERS = 40;

export interface PlaceDraft {
  point: Point;
  /** The selected search result or the saved place. Null for a dropped pin. */
  address: (Point & { label: string }) | null;
}

export function getDraftLabel({ point, address }: PlaceDraft): string {
  return address && getDistanceMeters(address, point) <= MAX_ADJUSTMENT_METERS
    ? address.label
    : PIN_LABEL;
}
