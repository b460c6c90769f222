import { queryOptions, useQuery } from '@tanstack/react-query';

import type { PushPermission, PushService } from '@/services/push';
import { useServices } from '@/services/services';

export function buildPermissionQuery(push: PushService) {
  return queryOptions({
    queryKey: ['notification-permission'],
    queryFn: () => push.getPermission(),
    // The user can change it in the system settings, so every return to the foreground reads it.
    staleTime: 0,
    meta: { persist: false },
  });
}

/** Undefined until the system has answered. */
export function useNotificationPermission(): PushPermission | undefined {
  return useQuery(buildPermissionQuery(useServices().push)).data;
}
