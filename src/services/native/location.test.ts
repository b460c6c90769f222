import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { createLocationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { GRANTED: 'granted' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const removeWatcher = jest.fn();

function setPermission(status) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
}

async function startService() {
  const service = createLocationService();
  const unsubscribe = service.subscribe(() => {});
  await service.requestPermission();
  return { service, unsubscribe };
}

beforeEach(() => {
  setPermission('granted');
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 43.07, longitude: -89.38 },
  });
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatcher });
});

test('publishes each fix of the watcher', async () => {
  const { service } = await startService();

  Location.watchPositionAsync.mock.lastCall[1]({ coords: { latitude: 43.1, longitude: -89.4 } });

  expect(service.getState()).toEqual({
    permission: 'granted',
    position: { lat: 43.1, lng: -89.4 },
  });
});

test('discards the cached fix when the permission is revoked', async () => {
  const { service } = await startService();

  setPermission('denied');
  await service.requestPermission();

  expect(service.getState()).toEqual({ permission: 'denied', position: null });
});

test('has no position when location is switched off for the phone', async () => {
  Location.watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  const { service } = await startService();

  expect(service.getState()).toEqual({ permission: 'granted', position: null });
});

test('removes the watcher after the last listener unsubscribes', async () => {
  const { unsubscribe } = await startService();
  removeWatcher.mockClear();

  unsubscribe();

  await waitFor(() => expect(removeWatcher).toHaveBeenCalledTimes(1));
});

test('has no position while the fix is approximate', async () => {
  const { service } = await startService();

  Location.watchPositionAsync.mock.lastCall[1]({
    coords: { latitude: 43.1, longitude: -89.4, accuracy: 2000 },
  });

  expect(service.getState()).toEqual({ permission: 'granted', position: null });
});
