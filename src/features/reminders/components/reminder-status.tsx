import { useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/api/use-session';
import { Banner } from '@/components/banner';
import { CHANNEL_NAMES, type PushChannel } from '@/services/push';
import { useServices } from '@/services/services';

import { useNotificationPreferences } from '../api/use-notification-preferences';
import {
  buildPermissionQuery,
  useNotificationPermission,
} from '../hooks/use-notification-permission';
import { useRequestNotificationPermission } from '../hooks/use-request-notification-permission';
import { CATEGORY_CHANNELS, type NotificationCategory } from '../lib/notification-preferences';

interface ReminderStatusProps {
  category?: NotificationCategory;
  /** Defaults to the channel of `category`. Without either, every channel is checked. */
  channel?: PushChannel;
}

/** Says why a reminder would not arrive on time, and renders nothing when it would. */
export function ReminderStatus({
  category,
  channel = category && CATEGORY_CHANNELS[category],
}: ReminderStatusProps) {
  const { push } = useServices();
  const { isSignedIn } = useSession();
  const queryClient = useQueryClient();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const { getPreference, updatePreference } = useNotificationPreferences();

  async function openSettings(page: 'notifications' | 'exactAlarms') {
    await push.openSettings(page);
    await queryClient.invalidateQueries(buildPermissionQuery(push));
  }

  if (!isSignedIn || !permission) return null;
  if (permission.status !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        message="Notifications are off, so we can’t remind you."
        action={
          permission.status === 'denied'
            ? { label: 'Turn on', onPress: () => openSettings('notifications') }
            : { label: 'Allow', onPress: requestPermission }
        }
      />
    );
  }
  const blockedChannel = permission.blockedChannels.find((id) => !channel || id === channel);
  if (blockedChannel) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        message={`Notifications are off for “${CHANNEL_NAMES[blockedChannel]}”, so you won’t get them.`}
        action={{ label: 'Turn on', onPress: () => openSettings('notifications') }}
      />
    );
  }
  if (category && !getPreference(category).enabled) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="These reminders are off"
        message="You turned them off in Notifications."
        action={{ label: 'Turn on', onPress: () => updatePreference(category, { enabled: true }) }}
      />
    );
  }
  if (!permission.canScheduleExactAlarms) {
    return (
      <Banner
        tone="warning"
        icon="alarm"
        title="Reminders may be late"
        message="Allow “Alarms & reminders” for Evenside so they arrive on time."
        action={{ label: 'Allow', onPress: () => openSettings('exactAlarms') }}
      />
    );
  }
  return null;
}
