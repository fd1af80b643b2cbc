import type { GazetteerEntry } from '@/lib/gazetteer/format';

type ListTier = 'major' | 'minor';

/** A place during generation: a GeoNames town, or an addition from a maintained list. */
export interface Town extends GazetteerEntry {
  /** Other spellings of `name` that rank as the name itself, such as its ASCII form. */
  spellings: string[];
  /** Other names from the maintained lists. */
  aliases: string[];
  /** GeoNames' unranked names, in any language. */
  alternateNames: string[];
  /** The county, province or department, in countries where people search by it. */
  subregion: string | null;
  population: number;
  category: 'capital' | 'town' | 'district' | 'area';
  /** The tier of the maintained list that names the town, if one does. */
  listTier: ListTier | null;
  /** Whether the town gets a row even if its population is small. */
  isLikelyDestination: boolean;
}

const PROMINENCE_BONUS = 50;
const DISTRICT_PENALTY = 60;
const MIN_LISTED_WEIGHTS: Record<ListTier, number> = { major: 520, minor: 400 };
const AREA_WEIGHT = 560;
const MIN_WEIGHTED_POPULATION = 1000;

/** Returns an unlisted town of unknown population, except where `fields` says otherwise. */
export function createTown(fields: GazetteerEntry & Partial<Town>): Town {
  return {
    spellings: [],
    aliases: [],
    alternateNames: [],
    subregion: null,
    population: 0,
    category: 'town',
    listTier: null,
    isLikelyDestination: false,
    ...fields,
  };
}

export function getPopulationWeight(population: number): number {
  return Math.round(100 * Math.log10(Math.max(population, MIN_WEIGHTED_POPULATION)));
}

/** Returns the search weight of `town`. A small listed town counts as 400,000 or 25,000 people. */
export function getTownWeight(town: Town): number {
  if (town.category === 'area') {
    return AREA_WEIGHT;
  }
  const weight = getPopulationWeight(town.population);
  const penalty = town.category === 'district' ? DISTRICT_PENALTY : 0;
  if (town.listTier) {
    return (
      Math.max(
        weight + PROMINENCE_BONUS,
        MIN_LISTED_WEIGHTS[town.listTier] + Math.round(weight / 10),
      ) - penalty
    );
  }
  return weight + (town.category === 'capital' ? PROMINENCE_BONUS : 0) - penalty;
}

export function sortByWeight(towns: Iterable<Town>): Town[] {
  return [...towns].sort((first, second) => getTownWeight(second) - getTownWeight(first));
}

/** Returns the most populous of `towns`, and a district or area only if there is nothing else. */
export function findLargestTown(towns: readonly Town[]): Town {
  const settlements = towns.filter(isSettlement);
  return (settlements.length > 0 ? settlements : towns).reduce((largest, town) =>
    town.population > largest.population ? town : largest,
  );
}

export function isSettlement({ category }: Town): boolean {
  return category === 'capital' || category === 'town';
}

export function listOwnNames(town: Town): string[] {
  return [town.name, ...town.spellings];
}
