import { useSession } from '@/api/use-session';
import type { ListRowContentProps } from '@/components/list-row';
import { SwitchRow } from '@/components/switch-row';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';

import { useNotificationPreferences } from '../api/use-notification-preferences';
import { useRequestNotificationPermission } from '../hooks/use-request-notification-permission';
import type { NotificationCategory } from '../lib/notification-preferences';

interface ReminderSwitchProps extends ListRowContentProps {
  category: NotificationCategory;
}

export function ReminderSwitch({ category, ...rowProps }: ReminderSwitchProps) {
  const { isSignedIn } = useSession();
  const { getPreference, updatePreference } = useNotificationPreferences();
  const requireAccount = useRequireAccount();
  const requestPermission = useRequestNotificationPermission();

  async function setEnabled(enabled: boolean) {
    if (!isSignedIn && !(await requireAccount())) return;
    await updatePreference(category, { enabled });
    if (enabled) await requestPermission();
  }

  return (
    <SwitchRow
      {...rowProps}
      value={isSignedIn && getPreference(category).enabled}
      onValueChange={setEnabled}
    />
  );
}
