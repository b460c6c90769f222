import { useSession } from '@/api/use-session';
import { Banner } from '@/components/banner';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { useNotificationPreferences } from '@/features/reminders/api/use-notification-preferences';
import { useNotificationPermission } from '@/features/reminders/hooks/use-notification-permission';
import { useRequestNotificationPermission } from '@/features/reminders/hooks/use-request-notification-permission';
import { canNotify } from '@/services/push';
import { useServices } from '@/services/services';

/** Says why this phone gets no alert notifications, unless the user turned them off. */
export function AlertPushStatus() {
  const { push } = useServices();
  const { isSignedIn } = useSession();
  const requireAccount = useRequireAccount();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const { getPreference } = useNotificationPreferences();

  if (!isSignedIn) {
    return (
      <Banner
        tone="neutral"
        icon="notifications-outline"
        message="Get alerts as notifications."
        action={{ label: 'Sign in', onPress: requireAccount }}
      />
    );
  }
  if (!permission || canNotify(permission, 'alerts') || !getPreference('alerts').enabled) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message="Notifications are off, so you could miss an alert."
      action={
        permission.status === 'undetermined'
          ? { label: 'Allow', onPress: requestPermission }
          : { label: 'Turn on', onPress: () => push.openSettings('notifications') }
      }
    />
  );
}
