import { useAlertUpdates } from '../api/use-alert-updates';
import { useAlertPush } from './use-alert-push';

/** Keeps alerts current and delivers their notifications on every screen. Mount it once. */
export function useAlertEffects(): void {
  useAlertUpdates();
  useAlertPush();
}
