import { findNearestRow } from '@/lib/gazetteer/nearestRow';

import { groupByKeys } from './collections';
import { createNameId } from './currentNames';
import { encodeRows, type EncodedRows } from './encodeRows';
import { selectNearest } from './geometry';
import { applyList, type ListEntry } from './listFile';
import { isCountryZone, listBoundaryZones } from './referenceZones';
import { findLargestTown, listOwnNames, type Town } from './town';

const LIST_CATEGORIES: Record<string, Town['category']> = {
  townsAfrica: 'town',
  townsAmericas: 'town',
  townsAsia: 'town',
  townsEurope: 'town',
  townsOceania: 'town',
  districts: 'district',
  areas: 'area',
};

const MAX_NAMESAKE_DISTANCE_KM = 15;
const MAX_NEIGHBOR_DISTANCE_KM = 150;

/** Returns a new town for an entry that GeoNames lacks, after it verifies the coordinates. */
function createTown(entry: ListEntry, category: Town['category'], source: EncodedRows): Town {
  const { label: countryCode, name, point } = entry;
  if (!point) {
    throw new RangeError('no source town has this name, so the entry needs coordinates');
  }
  const timeZone = listBoundaryZones(point).find((zone) => isCountryZone(countryCode, zone));
  const neighborIndex = findNearestRow(
    source.rows,
    point,
    MAX_NEIGHBOR_DISTANCE_KM,
    (rowIndex) => source.towns[rowIndex].countryCode === countryCode,
  );
  if (!timeZone || neighborIndex === null) {
    throw new RangeError(`${point.lat}, ${point.lon} is not in ${countryCode} or near its towns`);
  }
  const { region, subregion } = source.towns[neighborIndex];
  return {
    name,
    region,
    subregion,
    countryCode,
    ...point,
    timeZone,
    spellings: [],
    aliases: entry.aliases,
    alternateNames: [],
    population: 0,
    category,
    isListed: true,
  };
}

/** Returns a function that finds the source town of an entry by name, else by alternate name. */
function createTownFinder(towns: readonly Town[]): (entry: ListEntry) => Town | undefined {
  const indexes = [listOwnNames, (town: Town): string[] => town.alternateNames].map((listNames) =>
    groupByKeys(towns, (town) =>
      listNames(town).map((name) => createNameId(town.countryCode, name)),
    ),
  );
  return ({ label, name, aliases, point }) => {
    for (const index of indexes) {
      const namesakes = [name, ...aliases].flatMap(
        (text) => index.get(createNameId(label, text)) ?? [],
      );
      const town = point
        ? selectNearest(namesakes, point, MAX_NAMESAKE_DISTANCE_KM)
        : namesakes[0] && findLargestTown(namesakes);
      if (town) {
        return town;
      }
    }
    return undefined;
  };
}

/**
 * Returns `towns` with the maintained place lists applied. An entry renames and promotes the source
 * town that it names, or becomes a new town. An area never replaces a town of another name.
 */
export function applyPlaceLists(towns: readonly Town[]): Town[] {
  const source = encodeRows(towns);
  const findTown = createTownFinder(towns);
  const replacements = new Map<Town, Town>();
  const additions: Town[] = [];

  for (const [listName, category] of Object.entries(LIST_CATEGORIES)) {
    applyList(listName, (entry) => {
      const { name, aliases } = entry;
      const town = findTown(entry);
      if (!town || (category !== 'town' && !listOwnNames(town).includes(name))) {
        additions.push(createTown(entry, category, source));
      } else if (replacements.has(town)) {
        throw new RangeError(`source town "${town.name}" is listed twice`);
      } else {
        const isCapital = town.category === 'capital';
        const listedCategory = category === 'district' ? category : 'town';
        replacements.set(town, {
          ...town,
          name,
          aliases,
          spellings: listOwnNames(town),
          category: isCapital ? 'capital' : listedCategory,
          isListed: true,
        });
      }
    });
  }
  return [...towns.map((town) => replacements.get(town) ?? town), ...additions];
}
