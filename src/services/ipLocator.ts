import { createHttpIpLocator } from './httpIpLocator';
import { createTimeZoneIpLocator } from './timeZoneIpLocator';
import type { IpLocator, Localization } from './types';

/**
 * Returns the locator that calls `url`, or the time zone locator when `url` is unset or empty.
 * Throws when `url` is not HTTPS, so that a misconfigured build fails at its first launch.
 */
export function createIpLocator(url: string | undefined, localization: Localization): IpLocator {
  if (!url) return createTimeZoneIpLocator(localization);
  if (!/^https:\/\/[^\s/]+\S*$/i.test(url)) {
    throw new RangeError(`EXPO_PUBLIC_IP_LOCATOR_URL "${url}" is not an HTTPS URL`);
  }
  return createHttpIpLocator(url);
}
