import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from './types';

/** With this accessibility, iOS never restores the item to another device. */
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const secureStorage: KeyValueStorage = {
  get: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
