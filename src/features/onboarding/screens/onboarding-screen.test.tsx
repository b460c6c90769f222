import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { loadDevicePreferences } from '@/lib/device-preferences-storage';

import { createFakeLocationService } from '../../../../dev/fakes/location';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';

const LOCATION_BUTTON = Platform.OS === 'ios' ? 'Continue' : 'Use my location';

async function renderLocationStep(location = createFakeLocationService()) {
  await renderApp({ hasSeenOnboarding: false, services: { location } });
  await pressButton('I understand');
}

test('a deep link on first launch shows the disclaimer first', async () => {
  await renderApp({ path: 'finder', hasSeenOnboarding: false });

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('the location step requests the permission', async () => {
  const location = createFakeLocationService({ permission: 'undetermined' });
  await renderLocationStep(location);

  await pressButton(LOCATION_BUTTON);

  expect(location.getState().permission).toBe('granted');
});

test('a failed permission request continues to the last step', async () => {
  const requestPermission = () => Promise.reject(new Error('Location is unavailable'));
  await renderLocationStep({ ...createFakeLocationService(), requestPermission });

  await pressButton(LOCATION_BUTTON);

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('Skip opens the map and persists hasSeenOnboarding', async () => {
  await renderLocationStep();
  await pressButton(LOCATION_BUTTON);

  await pressButton('Skip');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  expect((await loadDevicePreferences()).hasSeenOnboarding).toBe(true);
});
