import { capitalizeFirst, joinDetails } from '@/lib/text';

import type { PlaceRow } from './place';

/** Returns "Odd side · Alternate-side area", or null until the place is resolved. */
export function describeAreas({ areas, zoneIds }: PlaceRow): string | null {
  if (!areas) return null;
  if (zoneIds.length === 0) return 'No city street with parking is nearby';
  return joinDetails(
    areas.side && `${capitalizeFirst(areas.side)} side`,
    areas.isAltSideExempt ? 'Exempt area' : 'Alternate-side area',
  );
}
