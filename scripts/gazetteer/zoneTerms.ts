import moment from 'moment-timezone';

import { createOffsetKey } from '@/lib/gazetteer/offsetKey';
import { DAY_MS, getCanonicalZone } from '@/lib/timezone';

import { appendToGroup, groupByKeys } from './collections';
import { createOrderedPostings, type Posting } from './encodeTerms';
import { applyEntries, readList, splitNames } from './listFile';
import { listKeys } from './nameKeys';
import { REFERENCE_PERIOD, zoneRules } from './referenceZones';
import { findLargestTown, getTownWeight, sortByWeight, type Town } from './town';

const ZONE_WEIGHT = 650;
const MAX_OFFSET_TOWN_COUNT = 6;
const OFFSET_SAMPLE_INTERVAL_MS = 7 * DAY_MS;
const UTC_CITY_ZONE = 'Atlantic/Reykjavik';

/** What "*" stands for at the end of a listed zone name. */
const ZONE_NAME_SUFFIXES = ['Time', 'Standard Time', 'Daylight Time', 'Summer Time', 'Time Zone'];

function createZonePostings(keys: readonly string[], towns: readonly Town[]): Posting[] {
  return createOrderedPostings(keys, towns, 'zone', (rank) => ZONE_WEIGHT - rank);
}

function listNamePostings(towns: readonly Town[]): Posting[] {
  const townsByReference = groupByKeys(towns, (town) => [`${town.name}, ${town.countryCode}`]);
  const townsByLabel = new Map<string, Town[]>();
  applyEntries(readList('zoneNames'), ({ label, name }) => {
    const namesakes = townsByReference.get(name);
    if (!namesakes) {
      throw new RangeError('no row has this name and country code');
    }
    appendToGroup(townsByLabel, label, findLargestTown(namesakes));
  });
  return [...townsByLabel].flatMap(([label, meanings]) => {
    const names = splitNames(label).flatMap((name) =>
      ZONE_NAME_SUFFIXES.map((suffix) => name.replace('*', suffix)),
    );
    return createZonePostings(listKeys(names), meanings);
  });
}

/** Returns the postings of the IANA ids and aliases that are not also a country or abbreviation. */
function listIdPostings(zoneCities: ReadonlyMap<string, Town>): Posting[] {
  return moment.tz.names().flatMap((zoneId) => {
    const town = zoneCities.get(getCanonicalZone(zoneId));
    return town && /[/\d]/.test(zoneId)
      ? createOrderedPostings(listKeys([zoneId]), [town], 'zoneId', () => getTownWeight(town))
      : [];
  });
}

function listOffsets(timeZone: string): number[] {
  const offsets = new Set<number>();
  const { startMs, endMs } = REFERENCE_PERIOD;
  for (let epochMs = startMs; epochMs < endMs; epochMs += OFFSET_SAMPLE_INTERVAL_MS) {
    offsets.add(zoneRules.getOffsetMinutes(timeZone, epochMs));
  }
  return [...offsets];
}

/**
 * An offset leads to cities that keep it all year. Where there is at most one (UTC-8 has only
 * Adamstown), those that keep it as their standard time follow.
 */
function listOffsetPostings(zoneCities: ReadonlyMap<string, Town>): Posting[] {
  const citiesByKey = groupByKeys(sortByWeight(zoneCities.values()), (town) => [
    createOffsetKey(Math.min(...listOffsets(town.timeZone))),
  ]);
  return [...citiesByKey].flatMap(([key, cities]) => {
    const fixedCities = cities.filter((town) => listOffsets(town.timeZone).length === 1);
    const utcCities = cities.filter((town) => town.timeZone === UTC_CITY_ZONE);
    const results = new Set([
      ...utcCities,
      ...fixedCities,
      ...(fixedCities.length > 1 ? [] : cities),
    ]);
    return createZonePostings([key], [...results].slice(0, MAX_OFFSET_TOWN_COUNT));
  });
}

export function listZonePostings(
  towns: readonly Town[],
  zoneCities: ReadonlyMap<string, Town>,
): Posting[] {
  return [
    ...listNamePostings(towns),
    ...listIdPostings(zoneCities),
    ...listOffsetPostings(zoneCities),
  ];
}
