import * as Location from 'expo-location';
import { AppState, type NativeEventSubscription } from 'react-native';

import { createSerialQueue } from '@/lib/serial-queue';
import { MINUTE_MS } from '@/lib/time-units';

import type { LocationPermission, LocationService, LocationState } from '../location';

const MAX_CACHED_FIX_AGE_MS = 2 * MINUTE_MS;
/** With precise location off, a fix errs by kilometers and would select the wrong block. */
const MAX_FIX_ERROR_METERS = 200;

/** High accuracy is needed to tell the two sides of a street apart. */
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 5,
  mayShowUserSettingsDialog: false,
};

export function createLocationService(): LocationService {
  const listeners = new Set<() => void>();
  let state: LocationState = { permission: 'undetermined', position: null };
  let positionSubscription: Location.LocationSubscription | null = null;
  let appStateSubscription: NativeEventSubscription | null = null;
  const enqueueRestart = createSerialQueue();

  function setState(nextState: LocationState) {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function setFix(fix: Location.LocationObject | null) {
    const isPrecise = fix !== null && (fix.coords.accuracy ?? 0) <= MAX_FIX_ERROR_METERS;
    const position = isPrecise ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : null;
    setState({ permission: 'granted', position });
  }

  async function restartTracking() {
    positionSubscription?.remove();
    positionSubscription = null;
    if (listeners.size === 0 || AppState.currentState === 'background') {
      return;
    }
    const { status } = await Location.getForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) {
      setState({ permission: status, position: null });
      return;
    }
    try {
      setFix(await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_FIX_AGE_MS }));
      positionSubscription = await Location.watchPositionAsync(WATCH_OPTIONS, setFix);
    } catch {
      // Location is switched off for the whole phone.
      setFix(null);
    }
  }

  /** Restarts run one after another, so that two of them never leave two watchers behind. */
  function scheduleRestart(): Promise<void> {
    return enqueueRestart(restartTracking);
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        // The permission can change in the system settings while the app is in the background.
        appStateSubscription = AppState.addEventListener('change', scheduleRestart);
        void scheduleRestart();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          appStateSubscription?.remove();
          void scheduleRestart();
        }
      };
    },

    async requestPermission(): Promise<LocationPermission> {
      const { status } = await Location.requestForegroundPermissionsAsync();
      await scheduleRestart();
      return status;
    },
  };
}
