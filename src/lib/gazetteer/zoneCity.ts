import zoneCities from '@assets/data/zone-cities.json';

import { getCanonicalZone } from '@/lib/timezone';

import type { GazetteerEntry, ZoneCity } from './format';

const cityByZone: Record<string, ZoneCity> = zoneCities;

/**
 * Returns the city that `timeZone` is named after, else its largest, or null for a zone without a
 * town, such as UTC. Does not load the gazetteer.
 */
export function findZoneCity(timeZone: string): GazetteerEntry | null {
  const canonicalZone = getCanonicalZone(timeZone);
  return Object.hasOwn(cityByZone, canonicalZone)
    ? { ...cityByZone[canonicalZone], timeZone: canonicalZone }
    : null;
}
