import { joinDetails } from '@/lib/text';

import { getPlaceName, type Place } from './place';

/** The subtitle of a row that leads to Home and Work. */
export function describePlaces(places: readonly Place[]): string {
  return joinDetails(...places.map(getPlaceName)) || 'Get the rules for your own block';
}
