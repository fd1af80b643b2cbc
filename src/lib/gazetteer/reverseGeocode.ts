import { isValidCoordinates, type Coordinates } from '@/lib/place';
import { DAY_MS, getCanonicalZone, hasEqualOffsets, type ZoneRules } from '@/lib/timezone';

import type { GazetteerEntry } from './format';
import { loadGazetteer } from './lazyModules';
import { findNearestRow } from './nearestRow';
import { readEntry, readName, readRegionIndex, readTimeZone } from './rowTable';
import { lookUpRasterZone, lookUpZone } from './zoneLookup';

const LEAP_YEAR_MS = 366 * DAY_MS;
const MAX_CITY_DISTANCE_KM = 10;

/** Returns the canonical zone id at the coordinates, or null if they are invalid. */
export function resolveTimeZone(lat: number, lon: number): string | null {
  const point = { lat, lon };
  return isValidCoordinates(point) ? lookUpZone(loadGazetteer().rows, point) : null;
}

/**
 * Returns the resolved zone, followed by tz-lookup's zone if their offsets differ at any time in
 * the year from `nowMs`. Returns no zone for invalid `coordinates`.
 */
export function listTimeZoneCandidates(
  coordinates: Coordinates,
  nowMs: number,
  zoneRules: ZoneRules,
): string[] {
  if (!isValidCoordinates(coordinates)) {
    return [];
  }
  const resolvedZone = lookUpZone(loadGazetteer().rows, coordinates);
  const rasterZone = lookUpRasterZone(coordinates);
  const comingYear = { startMs: nowMs, endMs: nowMs + LEAP_YEAR_MS };
  return hasEqualOffsets(resolvedZone, rasterZone, comingYear, zoneRules)
    ? [resolvedZone]
    : [resolvedZone, rasterZone];
}

/**
 * Returns the nearest named row at any distance, from `timeZone` if that zone has one.
 * A nearby city of the same region replaces a district: "Berlin", not "Mitte".
 */
export function findNearestEntry(coordinates: Coordinates, timeZone?: string): GazetteerEntry {
  const { rows } = loadGazetteer();
  const canonicalZone = timeZone && getCanonicalZone(timeZone);
  const requiredZone = rows.timeZones.find((zone) => zone === canonicalZone);
  const isEligible = (rowIndex: number): boolean =>
    (!requiredZone || readTimeZone(rows, rowIndex) === requiredZone) &&
    readName(rows, rowIndex) !== '';
  const rowIndex = findNearestRow(rows, coordinates, Infinity, isEligible);
  if (rowIndex === null) {
    throw new RangeError(`coordinates ${coordinates.lat}, ${coordinates.lon} are not finite`);
  }
  const isCityOfRegion = (index: number): boolean =>
    readRegionIndex(rows, index) === readRegionIndex(rows, rowIndex) &&
    isEligible(index) &&
    !rows.districtIndices.includes(index);
  return readEntry(
    rows,
    findNearestRow(rows, coordinates, MAX_CITY_DISTANCE_KM, isCityOfRegion) ?? rowIndex,
  );
}
