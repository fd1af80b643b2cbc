import type { GazetteerData } from '@/lib/gazetteer/format';

import { groupByKeys } from './collections';
import { COUNTRY_CODES, listCountryNames, listCountryTranslations } from './countries';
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
const MIN_COUNTRY_WEIGHT = 650;

/** Towns after a division's first score less, so that namesakes of the division rank among them. */
const FURTHER_TOWN_PENALTY = 170;
const SUBREGION_PENALTY = 30;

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

export function listCountryPostings(towns: readonly Town[]): Posting[] {
  return [...groupByKeys(towns, (town) => [town.countryCode])].flatMap(([countryCode, members]) => {
    const largestTown = findLargestTown(members);
    const results = selectTowns(largestTown, members, MAX_COUNTRY_TOWN_COUNT);
    const getWeight = createRankWeights(Math.max(getTownWeight(largestTown), MIN_COUNTRY_WEIGHT));
    const keys = listKeys(listCountryNames(countryCode));
    const translatedKeys = listKeys(listCountryTranslations(countryCode)).filter(
      (key) => !keys.includes(key),
    );
    // A translation ranks lower, because it can be a city's name: Granada is Spanish for Grenada.
    const getTranslationWeight = createRankWeights(getTownWeight(largestTown));
    return [
      ...createOrderedPostings(keys, results, 'country', getWeight),
      ...createOrderedPostings(translatedKeys, results, 'region', getTranslationWeight),
    ];
  });
}

/** Returns the postings of the region names or subregion names of `towns`. */
export function listDivisionPostings(
  towns: readonly Town[],
  level: 'region' | 'subregion',
): Posting[] {
  const divisions = groupByKeys(towns, (town) =>
    listDivisionNames(town.countryCode, town[level]).map((name) => `${town.countryCode}|${name}`),
  );
  return [...divisions].flatMap(([divisionId, members]) => {
    const [, name] = divisionId.split('|');
    const keys = listKeys([name]);
    // A division that is named after one of its towns leads to that town, at the town's own weight.
    const eponym = sortByWeight(members).find(
      (town) =>
        getTownWeight(town) >= MIN_FURTHER_TOWN_WEIGHT &&
        [...listKeys([town.name]), ...listLeadingKeys(town.name)].some((key) => keys.includes(key)),
    );
    const population = members.filter(isSettlement).reduce((sum, town) => sum + town.population, 0);
    const weight = eponym
      ? getTownWeight(eponym)
      : getPopulationWeight(population) - (level === 'subregion' ? SUBREGION_PENALTY : 0);
    // The other large towns of such a division are mostly its suburbs.
    const results = eponym
      ? selectTowns(
          eponym,
          members.filter((town) => town.listTier),
          MAX_REGION_TOWN_COUNT,
        )
      : selectTowns(findLargestTown(members), members, MAX_REGION_TOWN_COUNT);
    return createOrderedPostings(
      keys,
      results,
      isCode(name) ? 'alternate' : 'region',
      createRankWeights(weight),
    );
  });
}

function encodeQualifierKeys(names: readonly string[]): string {
  return ` ${listKeys(names).join(' ')} `;
}

export function encodeQualifiers(
  regionSamples: readonly Town[],
): Pick<GazetteerData, 'regionQualifiers' | 'countryQualifiers'> {
  return {
    regionQualifiers: regionSamples.map(({ countryCode, region, subregion }) =>
      encodeQualifierKeys(
        [region, subregion].flatMap((name) => listDivisionNames(countryCode, name)),
      ),
    ),
    countryQualifiers: Object.fromEntries(
      COUNTRY_CODES.map((code) => [
        code,
        encodeQualifierKeys([code, ...listCountryNames(code), ...listCountryTranslations(code)]),
      ]),
    ),
  };
}
