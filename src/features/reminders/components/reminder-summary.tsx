import { Banner } from '@/components/banner';
import { fromLocalDate } from '@/lib/date-only';
import { formatDate } from '@/lib/format-date';
import { canNotify } from '@/services/push';
import { useServices } from '@/services/services';
import { useDataLayer } from '@/sync/use-data-layer';

import { reconcileReminders } from '../api/reconcile-reminders';
import { useReminderRecord } from '../api/use-reminder-record';
import { useNotificationPermission } from '../hooks/use-notification-permission';

/** Says how far ahead the phone holds reminders. `ReminderStatus` covers notifications that are off. */
export function ReminderSummary() {
  const { push } = useServices();
  const dataLayer = useDataLayer();
  const record = useReminderRecord();
  const permission = useNotificationPermission();

  if (!record || !canNotify(permission, 'parking') || !canNotify(permission, 'schedules'))
    return null;
  if (!record.isComplete) {
    return (
      <Banner
        tone="danger"
        title="Some reminders aren’t set"
        message="Your phone didn’t accept them."
        action={{ label: 'Retry', onPress: () => reconcileReminders(dataLayer, push) }}
      />
    );
  }
  if (record.setThrough === null) {
    return (
      <Banner
        icon="alarm"
        title="No reminders are set"
        message="They start when you run a timer, or add your home, a ticket or a permit."
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon="alarm"
      title={`Reminders set through ${formatDate(fromLocalDate(new Date(record.setThrough)))}`}
      message="They work offline, and renew each time you open the app."
    />
  );
}
