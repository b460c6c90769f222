import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureTokenStorage } from './token-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => secureTokenStorage.save('token'));

test('load returns the saved token', async () => {
  expect(await secureTokenStorage.load()).toBe('token');
});

test('load returns null after clear', async () => {
  await secureTokenStorage.clear();

  expect(await secureTokenStorage.load()).toBeNull();
});

test('load ignores a keychain token of a previous installation', async () => {
  await AsyncStorage.clear();

  expect(await secureTokenStorage.load()).toBeNull();
});
