import { useSessionExpiryRedirect } from '@/features/auth/hooks/use-session-expiry-redirect';
import { useCityDataUpdates } from '@/features/zones/api/use-city-data-updates';
import { useSyncNotices } from '@/sync/use-sync-notices';
import { useReportUpdates } from '@/features/reports/api/use-report-updates';
import { useScheduleUpdates } from '@/features/schedules/api/use-schedule-updates';
import { useAlertEffects } from '@/features/alerts/hooks/use-alert-effects';

/** The work that continues on every screen. It mounts once navigation is ready. */
export function AppEffects() {
  useSessionExpiryRedirect();
  useCityDataUpdates();
  useSyncNotices();
  useReportUpdates();
  useScheduleUpdates();
  useAlertEffects();
  return null;
}
