import type { Units } from './device-preferences-storage';

export const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

function roundToTens(value: number): number {
  return Math.max(10, Math.round(value / 10) * 10);
}

function roundLargeUnit(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Returns "350 ft", "0.2 mi" or "12 mi"; in metric units, "110 m" or "1.6 km". */
export function formatDistance(meters: number, units: Units): string {
  if (units === 'metric') {
    const roundedMeters = roundToTens(meters);
    return roundedMeters < 1000 ? `${roundedMeters} m` : `${roundLargeUnit(meters / 1000)} km`;
  }
  const feet = roundToTens(meters / METERS_PER_FOOT);
  return feet <= 500 ? `${feet} ft` : `${roundLargeUnit(meters / METERS_PER_MILE)} mi`;
}
