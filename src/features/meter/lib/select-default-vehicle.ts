import type { TimerSources } from './timers';

/** Returns the most recently parked vehicle outside `excludedIds`, or else the oldest one. */
export function selectDefaultVehicleId(
  { sessions, vehicles }: Pick<TimerSources, 'sessions' | 'vehicles'>,
  excludedIds: readonly (string | null)[],
): string | null {
  const candidateIds = vehicles.map(({ id }) => id).filter((id) => !excludedIds.includes(id));
  const [latestSession] = sessions
    .filter(({ vehicleId }) => vehicleId !== null && candidateIds.includes(vehicleId))
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
  return latestSession?.vehicleId ?? candidateIds[0] ?? null;
}
