import type { Schedule } from './schedule';

/** Returns the oldest of the parking feeds' and the schedules' last successful fetches. */
export function getOldestSourceTime(
  parkingUpdatedAt: string | null,
  schedules: readonly Schedule[],
): string | null {
  const times = [parkingUpdatedAt, ...schedules.map(({ sourceUpdatedAt }) => sourceUpdatedAt)];
  const sortedTimes = times
    .filter((time) => time !== null)
    .sort((first, second) => Date.parse(first) - Date.parse(second));
  return sortedTimes[0] ?? null;
}
