import type { Point } from '@/lib/geometry';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocationState {
  permission: LocationPermission;
  /** Null without permission and without a fix precise enough to identify a block. */
  position: Point | null;
}

/** The phone's foreground location, as a store for `useSyncExternalStore`. */
export interface LocationService {
  getState(): LocationState;
  /** Tracks the position while at least one listener is subscribed. */
  subscribe(listener: () => void): () => void;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
}
