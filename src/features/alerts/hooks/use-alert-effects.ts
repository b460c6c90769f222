import { useAlertUpdates } from '../api/use-alerts';

/** Keeps alerts current on every screen. Mount it once. */
export function useAlertEffects(): void {
  useAlertUpdates();
}
