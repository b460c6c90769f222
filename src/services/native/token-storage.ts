import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../token-storage';

const TOKEN_KEY = 'access-token.v1';
// The iOS keychain outlives an uninstall and AsyncStorage does not, so a reinstall starts as a guest.
const INSTALL_MARKER_KEY = 'has-access-token.v1';
// The background task reads the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async load() {
    const marker = await AsyncStorage.getItem(INSTALL_MARKER_KEY);
    return marker === null ? null : SecureStore.getItemAsync(TOKEN_KEY, options);
  },
  async save(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, options);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
