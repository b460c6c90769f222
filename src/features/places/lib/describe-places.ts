import { joinDetails } from '@/lib/text';

import { getPlaceName, type Place } from './place';

/** The subtitle of a row that leads to Home and Work. */
export function describePlaces(places: readonly Place[]): string {
  const streetNames = places.map((place) => place.areas?.streetName ?? getPlaceName(place));
  return joinDetails(...streetNames) || 'Get the rules for your own block';
}
