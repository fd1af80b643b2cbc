import zoneMetadata from 'moment-timezone/data/meta/latest.json';

import { getDistanceKm } from '@/lib/gazetteer/distance';
import { createKey } from '@/lib/gazetteer/normalize';

import { groupByKeys } from './collections';
import { listKeys } from './nameKeys';
import { findLargestTown, listOwnNames, type Town } from './town';

/** Wide, because moment-timezone's southern and western coordinates are up to 2 degrees off. */
const MAX_EPONYM_DISTANCE_KM = 320;

const zoneLocations: Record<string, { lat: number; long: number }> = zoneMetadata.zones;

function selectZoneCity(timeZone: string, towns: readonly Town[]): Town {
  const { lat, long: lon } = zoneLocations[timeZone];
  const key = createKey(timeZone.slice(timeZone.lastIndexOf('/')));
  const nearbyTowns = towns.filter(
    (town) =>
      town.category !== 'area' && getDistanceKm(town, { lat, lon }) <= MAX_EPONYM_DISTANCE_KM,
  );
  const eponyms = [
    listOwnNames,
    (town: Town): string[] => [...town.aliases, ...town.alternateNames],
  ]
    .map((listNames) => nearbyTowns.filter((town) => listKeys(listNames(town)).includes(key)))
    .find((matches) => matches.length > 0);
  return findLargestTown(eponyms ?? towns);
}

/** Returns, for each zone that has a town, the town it is named after, else its largest. */
export function selectZoneCities(towns: readonly Town[]): Map<string, Town> {
  const townsByZone = groupByKeys(towns, (town) => [town.timeZone]);
  return new Map(
    [...townsByZone]
      .sort(([firstZone], [secondZone]) => (firstZone < secondZone ? -1 : 1))
      .map(([timeZone, members]) => [timeZone, selectZoneCity(timeZone, members)]),
  );
}
