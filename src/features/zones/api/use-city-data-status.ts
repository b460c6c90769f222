import { useCity } from './use-city';
import { useRules } from './use-rules';

/** `error` is set when the city or its rules are neither cached nor reachable. */
export function useCityDataStatus() {
  const missingQueries = [useCity(), useRules()].filter(({ data }) => !data);
  return {
    error: missingQueries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(missingQueries.map(({ refetch }) => refetch())),
  };
}
