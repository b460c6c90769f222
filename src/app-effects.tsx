import { useAlertEffects } from '@/features/alerts/hooks/use-alert-effects';
import { useSessionExpiryRedirect } from '@/features/auth/hooks/use-session-expiry-redirect';
import { useEntitlementSync } from '@/features/premium/api/use-entitlement-sync';
import { useReminderEffects } from '@/features/reminders/hooks/use-reminder-effects';
import { useReportUpdates } from '@/features/reports/api/use-report-updates';
import { useScheduleUpdates } from '@/features/schedules/api/use-schedule-updates';
import { useThemeSync } from '@/features/settings/hooks/use-theme-sync';
import { useCityDataUpdates } from '@/features/zones/api/use-city-data-updates';
import { useSyncNotices } from '@/sync/use-sync-notices';

/** The work that continues on every screen. It mounts once navigation is ready. */
export function AppEffects() {
  useSessionExpiryRedirect();
  useCityDataUpdates();
  useSyncNotices();
  useReportUpdates();
  useScheduleUpdates();
  useAlertEffects();
  useEntitlementSync();
  useThemeSync();
  useReminderEffects();
  return null;
}
