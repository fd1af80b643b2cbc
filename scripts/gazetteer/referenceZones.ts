import { find as findBoundaryZones } from 'geo-tz/all';
import moment from 'moment-timezone';

import { getOfficialZone } from '@/lib/gazetteer/zoneLookup';
import type { Coordinates } from '@/lib/place';
import { createBundledZoneRules, hasEqualOffsets } from '@/lib/timezone';

import { listRingPoints } from './geometry';

export interface ZonedPoint extends Coordinates {
  timeZone: string;
}

const BOUNDARY_RING_RADII_KM = [2.5, 10, 20];
const BOUNDARY_RING_POINT_COUNT = 8;

/** The years over which zones are compared. It is fixed, so that the output is deterministic. */
export const REFERENCE_PERIOD = { startMs: Date.UTC(2027, 0), endMs: Date.UTC(2029, 0) };

export const zoneRules = createBundledZoneRules();
const equivalenceCache = new Map<string, boolean>();

export function isEquivalentZone(firstZone: string, secondZone: string): boolean {
  if (firstZone === secondZone) {
    return true;
  }
  const cacheKey = `${firstZone} ${secondZone}`;
  const isEquivalent =
    equivalenceCache.get(cacheKey) ??
    hasEqualOffsets(firstZone, secondZone, REFERENCE_PERIOD, zoneRules);
  equivalenceCache.set(cacheKey, isEquivalent);
  return isEquivalent;
}

/** Returns the zones whose boundaries contain `point`: none at sea, several in a disputed area. */
export function listBoundaryZones({ lat, lon }: Coordinates): string[] {
  const zones = findBoundaryZones(lat, lon).filter((zone) => !zone.startsWith('Etc/'));
  return [...new Set(zones.map(getOfficialZone))];
}

export function isCountryZone(countryCode: string, timeZone: string): boolean {
  // tzdata has no entry for Kosovo, which is in Serbia's zone.
  return moment.tz.zonesForCountry(countryCode === 'XK' ? 'RS' : countryCode).includes(timeZone);
}

/**
 * Returns the boundary zone of `town`. Returns GeoNames' `sourceZone` instead if there are several,
 * if the country does not use it, or if `sourceZone` is named after the town (divided Nicosia).
 */
export function getReferenceZone(
  town: Coordinates & { name: string; countryCode: string },
  sourceZone: string,
): string {
  const zones = listBoundaryZones(town);
  const keepsSourceZone =
    zones.length !== 1 ||
    !isCountryZone(town.countryCode, zones[0]) ||
    (sourceZone.endsWith(`/${town.name}`) && isEquivalentZone(sourceZone, zones[0]));
  return keepsSourceZone ? getOfficialZone(sourceZone) : zones[0];
}

/** Returns those of `points` that have exactly one boundary zone, with that zone. */
export function labelPoints<Point extends Coordinates>(
  points: readonly Point[],
): (Point & ZonedPoint)[] {
  return points.flatMap((point) => {
    const zones = listBoundaryZones(point);
    return zones.length === 1 ? [{ ...point, timeZone: zones[0] }] : [];
  });
}

/** Returns whether a zone with other offsets lies on one of several rings around `point`. */
export function isNearBoundary(point: ZonedPoint): boolean {
  return BOUNDARY_RING_RADII_KM.flatMap((radiusKm) =>
    listRingPoints(point, radiusKm, BOUNDARY_RING_POINT_COUNT),
  )
    .flatMap(listBoundaryZones)
    .some((zone) => !isEquivalentZone(zone, point.timeZone));
}
