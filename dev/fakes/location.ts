import { findNearestEntry } from '@/lib/gazetteer';
import type { Coordinates } from '@/lib/place';
import type { DeviceLocation, IpLocator, PositionResult } from '@/services/types';

import { resolveAfterDelay } from './delay';

export const POSITION_FAILURES = ['denied', 'blocked', 'servicesOff', 'timeout', 'error'] as const;
export const IP_FAILURES = ['null', 'timeout', 'error'] as const;

/** A browser has no system settings to open. */
export async function showSettingsInstructions(): Promise<void> {
  window.alert('On a phone, this opens the system settings. Here, use the site permissions.');
}

export function createFakeDeviceLocation(
  outcome: Coordinates | (typeof POSITION_FAILURES)[number],
): DeviceLocation {
  const result: PositionResult =
    typeof outcome === 'string'
      ? { kind: 'failure', reason: outcome }
      : { kind: 'position', coordinates: outcome };
  return {
    requestPosition: async () => (outcome === 'timeout' ? resolveAfterDelay(result) : result),
    reverseGeocode: async (coordinates) => findNearestEntry(coordinates),
    openSettings: showSettingsInstructions,
  };
}

export function createFakeIpLocator(
  outcome: Coordinates | (typeof IP_FAILURES)[number],
): IpLocator {
  const coordinates = typeof outcome === 'string' ? null : outcome;
  return {
    method: 'network',
    locate: async () => (outcome === 'timeout' ? resolveAfterDelay(null) : coordinates),
  };
}
