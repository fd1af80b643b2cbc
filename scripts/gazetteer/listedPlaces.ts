import { findNearestRow } from '@/lib/gazetteer/nearestRow';

import { groupByKeys } from './collections';
import { createNameId } from './currentNames';
import { encodeRows, type EncodedRows } from './encodeRows';
import { selectNearest } from './geometry';
import { applyEntries, readList, type ListEntry } from './listFile';
import { isCountryZone, listBoundaryZones } from './referenceZones';
import { createTown, findLargestTown, listOwnNames, type Town } from './town';

type ListTraits = Pick<Town, 'category' | 'listTier'>;

const MAJOR_TOWN: ListTraits = { category: 'town', listTier: 'major' };
const PLACE_LISTS: Record<string, ListTraits> = {
  townsAfrica: MAJOR_TOWN,
  townsAmericas: MAJOR_TOWN,
  townsAsia: MAJOR_TOWN,
  townsEurope: MAJOR_TOWN,
  townsOceania: MAJOR_TOWN,
  villages: { category: 'town', listTier: 'minor' },
  districts: { category: 'district', listTier: 'major' },
  areas: { category: 'area', listTier: 'major' },
};

const MAX_NAMESAKE_DISTANCE_KM = 15;
const MAX_NEIGHBOR_DISTANCE_KM = 250;

/** Returns the divisions of `town`, unless the label of `entry` gives a region: "CR/Puntarenas". */
function getDivisions(entry: ListEntry, town: Town): Pick<Town, 'region' | 'subregion'> {
  const [, listedRegion] = entry.label.split('/');
  return listedRegion === undefined
    ? { region: town.region, subregion: town.subregion }
    : { region: listedRegion || null, subregion: null };
}

/** Returns a new town for an entry that GeoNames lacks, after it verifies the coordinates. */
function createListedTown(entry: ListEntry & ListTraits, source: EncodedRows): Town {
  const { name, point } = entry;
  const [countryCode] = entry.label.split('/');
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
  return createTown({
    name,
    ...getDivisions(entry, source.towns[neighborIndex]),
    countryCode,
    ...point,
    timeZone,
    aliases: entry.aliases,
    category: entry.category,
    listTier: entry.listTier,
  });
}

/** Returns a function that finds the source town of an entry by name, else by alternate name. */
function createTownFinder(towns: readonly Town[]): (entry: ListEntry) => Town | undefined {
  const indexes = [listOwnNames, (town: Town): string[] => town.alternateNames].map((listNames) =>
    groupByKeys(towns, (town) =>
      listNames(town).map((name) => createNameId(town.countryCode, name)),
    ),
  );
  return ({ label, name, aliases, point }) => {
    const [countryCode] = label.split('/');
    for (const index of indexes) {
      const namesakes = [name, ...aliases].flatMap(
        (text) => index.get(createNameId(countryCode, text)) ?? [],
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

  const entries = Object.entries(PLACE_LISTS).flatMap(([listName, traits]) =>
    readList(listName).map((entry) => ({ ...entry, ...traits })),
  );
  applyEntries(entries, (entry) => {
    const { name, aliases, category, listTier } = entry;
    const town = findTown(entry);
    if (!town || (category !== 'town' && !listOwnNames(town).includes(name))) {
      additions.push(createListedTown(entry, source));
    } else if (replacements.has(town)) {
      throw new RangeError(`source town "${town.name}" is listed twice`);
    } else {
      const isCapital = town.category === 'capital';
      const listedCategory = category === 'district' ? category : 'town';
      replacements.set(town, {
        ...town,
        name,
        aliases,
        ...getDivisions(entry, town),
        spellings: listOwnNames(town),
        category: isCapital ? 'capital' : listedCategory,
        listTier,
      });
    }
  });
  return [...towns.map((town) => replacements.get(town) ?? town), ...additions];
}
