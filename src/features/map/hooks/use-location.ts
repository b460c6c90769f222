import { useSyncExternalStore } from 'react';

import type { LocationState } from '@/services/location';
import { useServices } from '@/services/services';

export function useLocation(): LocationState {
  const { location } = useServices();
  return useSyncExternalStore(location.subscribe, location.getState);
}
