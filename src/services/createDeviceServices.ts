import Constants from 'expo-constants';

import { systemClock } from './clock';
import { createConnectivity } from './connectivity';
import { deviceLocation } from './deviceLocation';
import { createIpLocator } from './ipLocator';
import { createLifecycle } from './lifecycle';
import { localization } from './localization';
import { createPlaceFactory } from './placeFactory';
import { createPlaceSearch } from './placeSearch';
import { plainStorage } from './plainStorage';
import { secureStorage } from './secureStorage';
import type { Clock, Services } from './types';
import { createZoneRules } from './zoneRules';

/** Call once, at the entry point's top level: it holds the splash screen and configures NetInfo. */
export function createDeviceServices(clock: Clock = systemClock): Services {
  const createPlace = createPlaceFactory(clock);

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    clock,
    lifecycle: createLifecycle(),
    zoneRules: createZoneRules(),
    secureStorage,
    plainStorage,
    createPlace,
    placeSearch: createPlaceSearch(createPlace),
    deviceLocation,
    ipLocator: createIpLocator(process.env.EXPO_PUBLIC_IP_LOCATOR_URL, localization),
    connectivity: createConnectivity(),
    localization,
  };
}
