import { findZoneCity } from '@/lib/gazetteer';

import type { IpLocator, Localization } from './types';

/** Locates the device at the principal city of its time zone, with no network request. */
export function createTimeZoneIpLocator(localization: Localization): IpLocator {
  return {
    method: 'timeZone',
    async locate(signal) {
      if (signal?.aborted) return null;
      try {
        const { timeZone } = localization.readSettings();
        const city = timeZone === null ? null : findZoneCity(timeZone);
        return city && { lat: city.lat, lon: city.lon };
      } catch {
        return null;
      }
    },
  };
}
