import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import {
  DEVICE_PREFERENCES_KEY,
  loadDevicePreferences,
  saveDevicePreferences,
} from './device-preferences-storage';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

beforeEach(async () => {
  await AsyncStorage.clear();
  getLocales.mockReturnValue([{ measurementSystem: 'us' }]);
});

test('saved preferences load again', async () => {
  await saveDevicePreferences({ theme: 'dark', units: 'metric', hasSeenOnboarding: true });

  expect(await loadDevicePreferences()).toEqual({
    theme: 'dark',
    units: 'metric',
    hasSeenOnboarding: true,
  });
});

test('units default to metric in a metric region', async () => {
  getLocales.mockReturnValue([{ measurementSystem: 'metric' }]);

  expect((await loadDevicePreferences()).units).toBe('metric');
});

test.each([
  ['malformed JSON', '{'],
  ['another format version', '{"version":2,"preferences":{"theme":"dark"}}'],
  ['an unknown theme', '{"version":1,"preferences":{"theme":"sepia"}}'],
])('%s loads the defaults', async (_description, json) => {
  await AsyncStorage.setItem(DEVICE_PREFERENCES_KEY, json);

  expect(await loadDevicePreferences()).toEqual({
    theme: 'system',
    units: 'imperial',
    hasSeenOnboarding: false,
  });
});
