import { useSyncExternalStore } from 'react';

import { useBackend } from './backend-context';

/** False without a network, and also while the server is unreachable or timing out. */
export function useIsOnline(): boolean {
  const { isOnline } = useBackend();
  return useSyncExternalStore(isOnline.subscribe, isOnline.getState);
}
