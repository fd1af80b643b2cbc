import type { PlaceDetails } from '@/lib/place';
import type { Connectivity, PlaceFactory, PlaceSearch } from '@/services/types';

import { resolveAfterDelay } from './delay';

export const SEARCH_MODES = ['fixed', 'delay', 'empty', 'error', 'offline'] as const;

const FIXED_RECORDS: PlaceDetails[] = [
  {
    name: 'Berlin',
    region: 'Berlin',
    countryCode: 'DE',
    lat: 52.52,
    lon: 13.405,
    timeZone: 'Europe/Berlin',
  },
  {
    name: 'New York',
    region: 'New York',
    countryCode: 'US',
    lat: 40.714,
    lon: -74.006,
    timeZone: 'America/New_York',
  },
];

export function createFakePlaceSearch(
  mode: (typeof SEARCH_MODES)[number],
  createPlace: PlaceFactory,
): PlaceSearch {
  return {
    async search() {
      const places = FIXED_RECORDS.map((details) => createPlace(details, 'search'));
      switch (mode) {
        case 'fixed':
          return places;
        case 'delay':
          return resolveAfterDelay(places);
        case 'empty':
          return [];
        case 'error':
        case 'offline':
          throw new Error(`simulated search failure in mode "${mode}"`);
      }
    },
  };
}

export function createFixedConnectivity(isOnline: boolean): Connectivity {
  return {
    subscribe(listener) {
      listener(isOnline);
      return () => {};
    },
  };
}
