import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/services/services';

import { buildPermissionQuery } from './use-notification-permission';

/** Returns a function that prompts if the system still allows it, and resolves with the result. */
export function useRequestNotificationPermission(): () => Promise<boolean> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const permission = await push.requestPermission();
    queryClient.setQueryData(buildPermissionQuery(push).queryKey, permission);
    return permission.status === 'granted';
  }, [push, queryClient]);
}
