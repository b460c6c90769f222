import type { Point } from '@/lib/geometry';
import { createStore } from '@/lib/store';
import type { LocationPermission, LocationService, LocationState } from '@/services/location';

/** The 300 block of W Mifflin St, inside the sample district. */
export const DEFAULT_POSITION: Point = { lat: 43.07288, lng: -89.38922 };

export interface FakeLocationService extends LocationService {
  setPermission(permission: LocationPermission): void;
  setPosition(position: Point | null): void;
}

/** `requestPermission` grants an undetermined permission and leaves a denied one denied. */
export function createFakeLocationService(
  initialState: Partial<LocationState> = {},
): FakeLocationService {
  let { permission = 'granted', position = DEFAULT_POSITION } = initialState;
  const store = createStore(buildState());

  function buildState(): LocationState {
    return { permission, position: permission === 'granted' ? position : null };
  }

  function publishState() {
    store.setState(buildState());
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = 'granted';
        publishState();
      }
      return permission;
    },
    setPermission(nextPermission) {
      permission = nextPermission;
      publishState();
    },
    setPosition(nextPosition) {
      position = nextPosition;
      publishState();
    },
  };
}
