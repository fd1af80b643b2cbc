import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/types';

import { createDevStorages } from './createDevStorages';
import {
  createFakeDeviceLocation,
  createFakeIpLocator,
  showSettingsInstructions,
} from './fakes/location';
import { createFakePlaceSearch, createFixedConnectivity } from './fakes/placeSearch';
import type { DevParameters } from './parameters';

/** The device services, except for what a browser lacks and what `parameters` replace. */
export function createDevServices(parameters: DevParameters): Services {
  const { now, searchMode, deviceLocation, ipLocation } = parameters;
  const clockOffsetMs = now === undefined ? 0 : now - Date.now();
  const services = createDeviceServices({ getNowMs: () => Date.now() + clockOffsetMs });

  return {
    ...services,
    ...createDevStorages(parameters, services),
    deviceLocation: deviceLocation
      ? createFakeDeviceLocation(deviceLocation)
      : { ...services.deviceLocation, openSettings: showSettingsInstructions },
    ...(ipLocation && { ipLocator: createFakeIpLocator(ipLocation) }),
    ...(searchMode && { placeSearch: createFakePlaceSearch(searchMode, services.createPlace) }),
    ...(searchMode === 'offline' && { connectivity: createFixedConnectivity(false) }),
  };
}
