/**
 * Replaces the native modules behind the adapters, so that each library's own JavaScript runs.
 * Import this file before any adapter, and call `resetNativeModuleMocks` before each test.
 */
import { randomUUID } from 'node:crypto';

import { AppState, NativeModules } from 'react-native';

import appConfig from '../app.json';

export const secureStoreItems = new Map();
export const asyncStorageItems = new Map();
export const fetchMock = jest.fn();

const appStateListeners = new Set();

/** An online, 24-hour, en-GB device in Lisbon that grants location permission. */
const defaultImplementations = {
  ExpoCrypto: { randomUUID: () => randomUUID() },
  ExpoLocalization: {
    getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
    getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/Lisbon' }],
  },
  ExpoLocation: {
    requestForegroundPermissionsAsync: async () => ({ status: 'granted', canAskAgain: true }),
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: async () => ({
      coords: { latitude: 38.722252, longitude: -9.139337 },
    }),
    reverseGeocodeAsync: async () => [{ city: 'Lisbon', region: 'Lisbon', isoCountryCode: 'PT' }],
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => secureStoreItems.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void secureStoreItems.set(key, value),
    deleteValueWithKeyAsync: async (key) => void secureStoreItems.delete(key),
  },
  ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: () => {} },
  ExpoSystemUI: { setBackgroundColorAsync: async () => {} },
  RNCAsyncStorage: {
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, asyncStorageItems.get(key) ?? null]),
      ),
    multiSet(entries, callback) {
      entries.forEach(([key, value]) => asyncStorageItems.set(key, value));
      callback(null);
    },
    multiRemove(keys, callback) {
      keys.forEach((key) => asyncStorageItems.delete(key));
      callback(null);
    },
  },
  RNCNetInfo: {
    configure: () => {},
    addListener: () => {},
    removeListeners: () => {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
};

function mapValues(record, mapValue) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

/** Native module name to method name to `jest.fn`. */
export const nativeModuleMocks = mapValues(defaultImplementations, (methods) =>
  mapValues(methods, (implementation) => jest.fn(implementation)),
);

export function emitAppState(status) {
  AppState.currentState = status;
  appStateListeners.forEach((listener) => listener(status));
}

/** Empties both stores and restores the default implementations. */
export function resetNativeModuleMocks() {
  secureStoreItems.clear();
  asyncStorageItems.clear();
  AppState.currentState = 'active';
  fetchMock.mockReset().mockRejectedValue(new Error('Unexpected network request'));
  for (const [moduleName, methods] of Object.entries(defaultImplementations)) {
    for (const [methodName, implementation] of Object.entries(methods)) {
      nativeModuleMocks[moduleName][methodName].mockReset().mockImplementation(implementation);
    }
  }
}

nativeModuleMocks.ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;
nativeModuleMocks.ExponentConstants = { manifest: appConfig.expo };

const expoModulesCore = jest.requireMock('expo-modules-core');
for (const loaderName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const loadPresetMock = expoModulesCore[loaderName];
  expoModulesCore[loaderName] = (moduleName) =>
    nativeModuleMocks[moduleName] ?? loadPresetMock(moduleName);
}

for (const moduleName of ['RNCAsyncStorage', 'RNCNetInfo']) {
  Object.defineProperty(NativeModules, moduleName, {
    value: nativeModuleMocks[moduleName],
    configurable: true,
  });
}

AppState.addEventListener = (eventName, listener) => {
  if (eventName === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

globalThis.fetch = fetchMock;
