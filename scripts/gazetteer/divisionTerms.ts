import { groupByKeys } from './collections';
import { listCountryNames, listCountryTranslations } from './countries';
import { createOrderedPostings, type Posting } from './encodeTerms';
import { listKeys, listLeadingKeys } from './nameKeys';
import { listDivisionNames } from './regions';
import {
  findLargestTown,
  getPopulationWeight,
  getTownWeight,
  isSettlement,
  sortByWeight,
  type Town,
} from './town';

const MAX_COUNTRY_TOWN_COUNT = 10;
const MAX_REGION_TOWN_COUNT = 6;
const MIN_FURTHER_TOWN_WEIGHT = getPopulationWeight(30_000);
const MIN_EPONYM_WEIGHT = getPopulationWeight(10_000);
const MIN_COUNTRY_WEIGHT = 650;

/** Towns after a division's first score less, so that namesakes of the division rank among them. */
const FURTHER_TOWN_PENALTY = 170;
const SUBREGION_PENALTY = 30;
const TRANSLATION_PENALTY = 50;

function isCode(name: string): boolean {
  return /^[A-Z]{2,4}$/.test(name);
}

/** Returns `firstTown`, then the best known of the other `towns`. */
function selectTowns(firstTown: Town, towns: readonly Town[], maxCount: number): Town[] {
  const furtherTowns = sortByWeight(towns).filter(
    (town) => town.category !== 'district' && getTownWeight(town) >= MIN_FURTHER_TOWN_WEIGHT,
  );
  return [...new Set([firstTown, ...furtherTowns])].slice(0, maxCount);
}

function createRankWeights(weight: number): (rank: number) => number {
  return (rank) => (rank === 0 ? weight : Math.max(0, weight - FURTHER_TOWN_PENALTY - rank));
}

/** Returns the largest of a country's `towns` if it is a listed one, and otherwise the capital. */
function selectMainCity(towns: readonly Town[]): Town {
  const largestTown = findLargestTown(towns);
  const capital = towns.find((town) => town.category === 'capital');
  return largestTown.listTier || !capital ? largestTown : capital;
}

export function listCountryPostings(towns: readonly Town[]): Posting[] {
  return [...groupByKeys(towns, (town) => [town.countryCode])].flatMap(([countryCode, members]) => {
    const mainCity = selectMainCity(members);
    const results = selectTowns(mainCity, members, MAX_COUNTRY_TOWN_COUNT);
    const getWeight = createRankWeights(Math.max(getTownWeight(mainCity), MIN_COUNTRY_WEIGHT));
    const keys = listKeys(listCountryNames(countryCode));
    const translatedKeys = listKeys(listCountryTranslations(countryCode)).filter(
      (key) => !keys.includes(key),
    );
    // A translation ranks lower, because it can be a city's name: Granada is Spanish for Grenada.
    const getTranslationWeight = createRankWeights(getTownWeight(mainCity) - TRANSLATION_PENALTY);
    return [
      ...createOrderedPostings(keys, results, 'country', getWeight),
      ...createOrderedPostings(translatedKeys, results, 'region', getTranslationWeight),
    ];
  });
}

/** Returns the results for a division with the towns `members`, and the weight of the first. */
function rankDivision(
  keys: readonly string[],
  members: readonly Town[],
): { results: Town[]; weight: number } {
  const largestTown = findLargestTown(members);
  const eponym = sortByWeight(members).find((town) => {
    // "Oklahoma" means Oklahoma City, but "Oregon" does not mean Oregon City.
    const leadingKeys = town === largestTown ? listLeadingKeys(town.name) : [];
    return (
      getTownWeight(town) >= MIN_EPONYM_WEIGHT &&
      [...listKeys([town.name, ...town.aliases]), ...leadingKeys].some((key) => keys.includes(key))
    );
  });
  const settlements = members.filter(isSettlement);
  const weight = getPopulationWeight(settlements.reduce((sum, town) => sum + town.population, 0));
  if (eponym) {
    // In a division that is named after a city, the large unlisted towns are mostly its suburbs.
    const listedTowns = settlements.filter((town) => town.listTier);
    return {
      results: selectTowns(eponym, listedTowns, MAX_REGION_TOWN_COUNT),
      weight: Math.max(weight, getTownWeight(eponym)),
    };
  }
  return {
    results: selectTowns(largestTown, members, MAX_REGION_TOWN_COUNT),
    weight,
  };
}

/** Returns the postings of the region names or subregion names of `towns`. */
export function listDivisionPostings(
  towns: readonly Town[],
  level: 'region' | 'subregion',
): Posting[] {
  const divisions = groupByKeys(towns, (town) =>
    listDivisionNames(town.countryCode, town[level]).map((name) => `${town.countryCode}|${name}`),
  );
  const majorTowns = groupByKeys(towns, (town) => (town.listTier === 'major' ? [town.name] : []));
  const penalty = level === 'subregion' ? SUBREGION_PENALTY : 0;
  return [...divisions].flatMap(([divisionId, members]) => {
    const [, name] = divisionId.split('|');
    const keys = listKeys([name]);
    const { results, weight } = rankDivision(keys, members);
    // A division never outranks a well-known town of the same name: "Victoria" is not Melbourne.
    const namesakeWeights = (majorTowns.get(name) ?? []).map(getTownWeight);
    const getWeight = createRankWeights(Math.min(weight, ...namesakeWeights) - penalty);
    return createOrderedPostings(keys, results, isCode(name) ? 'alternate' : 'region', getWeight);
  });
}
