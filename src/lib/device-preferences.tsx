import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

import {
  type DevicePreferences,
  loadDevicePreferences,
  saveDevicePreferences,
} from './device-preferences-storage';

interface DevicePreferencesValue {
  preferences: DevicePreferences;
  updatePreferences(changes: Partial<DevicePreferences>): void;
}

const DevicePreferencesContext = createContext<DevicePreferencesValue | null>(null);

/** Renders nothing until the preferences load, so the first frame has the right theme and route. */
export function DevicePreferencesProvider({ children }: PropsWithChildren) {
  const [preferences, setPreferences] = useState<DevicePreferences | null>(null);

  useEffect(() => {
    void loadDevicePreferences().then(setPreferences);
  }, []);

  useEffect(() => {
    if (preferences) {
      saveDevicePreferences(preferences).catch((error: unknown) =>
        console.warn('Failed to persist device preferences', error),
      );
    }
  }, [preferences]);

  const updatePreferences = useCallback((changes: Partial<DevicePreferences>) => {
    setPreferences((current) => current && { ...current, ...changes });
  }, []);

  const value = useMemo(
    () => preferences && { preferences, updatePreferences },
    [preferences, updatePreferences],
  );

  return value && <DevicePreferencesContext value={value}>{children}</DevicePreferencesContext>;
}

export function useDevicePreferences(): DevicePreferencesValue {
  const value = useContext(DevicePreferencesContext);
  if (!value) {
    throw new Error('useDevicePreferences must be called inside DevicePreferencesProvider');
  }
  return value;
}
