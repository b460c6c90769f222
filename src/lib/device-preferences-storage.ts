import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import Joi from 'joi';

export type ThemePreference = 'system' | 'light' | 'dark';
export type Units = 'imperial' | 'metric';

export interface DevicePreferences {
  theme: ThemePreference;
  units: Units;
  hasSeenOnboarding: boolean;
}

export const DEVICE_PREFERENCES_KEY = 'evenside.device-preferences';
const FORMAT_VERSION = 1;

function getDefaultPreferences(): DevicePreferences {
  const units = getLocales()[0]?.measurementSystem === 'metric' ? 'metric' : 'imperial';
  return { theme: 'system', units, hasSeenOnboarding: false };
}

const storedSchema = Joi.object<{ version: number; preferences: Partial<DevicePreferences> }>({
  version: Joi.valid(FORMAT_VERSION).required(),
  preferences: Joi.object({
    theme: Joi.valid('system', 'light', 'dark'),
    units: Joi.valid('imperial', 'metric'),
    hasSeenOnboarding: Joi.boolean(),
  }).required(),
}).required();

/** Returns the defaults when the stored value is missing, unreadable or of another version. */
export async function loadDevicePreferences(): Promise<DevicePreferences> {
  const defaults = getDefaultPreferences();
  try {
    const json = await AsyncStorage.getItem(DEVICE_PREFERENCES_KEY);
    const stored = Joi.attempt(JSON.parse(json ?? 'null'), storedSchema, { stripUnknown: true });
    return { ...defaults, ...stored.preferences };
  } catch {
    return defaults;
  }
}

export function saveDevicePreferences(preferences: Partial<DevicePreferences>): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, preferences });
  return AsyncStorage.setItem(DEVICE_PREFERENCES_KEY, json);
}
