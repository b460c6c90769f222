import { skipToken } from '@tanstack/react-query';

import { useAccountQuery } from '@/api/use-account-query';

import { REMINDER_RECORD_KEY, type ReminderRecord } from './reconcile-reminders';

/** Undefined for a guest, and until the first reconciliation. */
export function useReminderRecord(): ReminderRecord | undefined {
  return useAccountQuery<ReminderRecord>({
    queryKey: [REMINDER_RECORD_KEY],
    queryFn: skipToken,
    enabled: false,
  }).data;
}
