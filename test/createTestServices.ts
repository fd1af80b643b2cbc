import { randomUUID } from 'node:crypto';

import { createPlace } from '@/lib/place';
import { selectZoneRules } from '@/lib/timezone';
import { systemClock } from '@/services/clock';
import { createSeededStorages } from '@dev/createDevStorages';
import { createFakeDeviceLocation, createFakeIpLocator } from '@dev/fakes/location';
import { createFakePlaceSearch, createFixedConnectivity } from '@dev/fakes/placeSearch';
import { createMemoryStorage } from '@dev/fakes/storage';

import { readCurrentOffset } from './simulatedDevices';

export const DEVICE_SETTINGS = { regionCode: 'GB', use24h: true, firstWeekday: 1, timeZone: 'UTC' };

function createFakeLifecycle() {
  const listeners = new Set();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    hideSplashScreen: jest.fn(),
    setRootBackground: jest.fn(),
    setForeground(value) {
      isForeground = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** In-memory services: a fresh install, or one that has stored `schedule`. */
export function createTestServices({ schedule, recentPlaces, ...overrides } = {}) {
  const placeFactory = (details, source) => createPlace(details, source, randomUUID(), Date.now());
  return {
    appVersion: '1.0.0',
    clock: systemClock,
    lifecycle: createFakeLifecycle(),
    zoneRules: selectZoneRules(readCurrentOffset),
    secureStorage: createMemoryStorage(),
    plainStorage: createMemoryStorage(),
    ...(schedule && createSeededStorages(JSON.stringify(schedule), recentPlaces)),
    createPlace: placeFactory,
    placeSearch: createFakePlaceSearch('fixed', placeFactory),
    deviceLocation: createFakeDeviceLocation('denied'),
    ipLocator: createFakeIpLocator('null'),
    connectivity: createFixedConnectivity(true),
    localization: { readSettings: () => DEVICE_SETTINGS },
    ...overrides,
  };
}

/** A promise with its `resolve`, for a reply whose timing the test controls. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
