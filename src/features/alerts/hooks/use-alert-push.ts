import { useAccountQuery } from '@/api/use-account-query';
import { useApi } from '@/api/use-api';
import { useLiveEvent } from '@/api/use-live-event';
import { useSession } from '@/api/use-session';
import { useNotificationPermission } from '@/features/reminders/hooks/use-notification-permission';
import { DAY_MS } from '@/lib/time-units';
import { canNotify } from '@/services/push';
import { useServices } from '@/services/services';
import { useSignOutCleanup } from '@/sync/use-sign-out-cleanup';

import { deliverDueNotifications } from '../api/deliver-due-notifications';
import { registerPushToken, unregisterPushToken } from '../api/push-token';

/** Both steps are queries, which repeat on sign-in, on reconnect and on return to the foreground. */
export function useAlertPush(): void {
  const api = useApi();
  const { push } = useServices();
  const { accountId, token } = useSession();
  const permission = useNotificationPermission();

  useAccountQuery({
    queryKey: ['push-token'],
    queryFn: () => registerPushToken(api, push),
    staleTime: DAY_MS,
    meta: { persist: false },
  });
  const { refetch } = useAccountQuery({
    queryKey: ['push-notifications', canNotify(permission, 'alerts')],
    queryFn: () => (accountId ? deliverDueNotifications({ api, push, userId: accountId }) : 0),
    staleTime: 0,
    meta: { persist: false },
  });
  useLiveEvent('notification', () => {
    // During a query's first fetch, refetch would join that request and could miss this delivery.
    if (accountId && token) {
      deliverDueNotifications({ api, push, userId: accountId }).catch(() => refetch());
    }
  });
  useSignOutCleanup(() => unregisterPushToken(api, push));
}
