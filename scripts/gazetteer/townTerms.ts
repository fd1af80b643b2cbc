import type { TermKind } from '@/lib/gazetteer/format';

import { removeDuplicates } from './collections';
import type { Posting } from './encodeTerms';
import { listKeys, listLeadingKeys, listTrailingKeys } from './nameKeys';
import { getPopulationWeight, getTownWeight, type Town } from './town';

/** These thresholds keep the data file under its size limit. */
const MIN_TRAILING_WORDS_WEIGHT = getPopulationWeight(30_000);
const MIN_ALTERNATE_WEIGHT = getPopulationWeight(35_000);
const MIN_NON_LATIN_WEIGHT = getPopulationWeight(1_000_000);
const MAX_ALTERNATE_LENGTH = 24;

/** GeoNames writes machine transliterations ("li si ben") in lower case, which this excludes. */
const LATIN_NAME = /^(?=\P{Ll})[\p{sc=Latin}\p{P}\p{M} ]+$/u;
const NON_LATIN_NAME =
  /^[\p{sc=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Cyrl}\p{sc=Grek}\p{sc=Arab}\p{sc=Hebr}\p{sc=Thai}\p{sc=Deva}\p{sc=Geor}\p{P} ]+$/u;

function selectAlternateNames(town: Town, weight: number): string[] {
  const isWellKnown =
    weight >= MIN_NON_LATIN_WEIGHT || town.category === 'capital' || town.listTier === 'major';
  return town.alternateNames.filter(
    (name) =>
      name.length <= MAX_ALTERNATE_LENGTH &&
      ((weight >= MIN_ALTERNATE_WEIGHT && LATIN_NAME.test(name)) ||
        (isWellKnown && NON_LATIN_NAME.test(name))),
  );
}

/** Returns one posting for each distinct key of `town`, of the best kind that yields the key. */
export function listTownPostings(town: Town): Posting[] {
  const weight = getTownWeight(town);
  const keysByKind: [TermKind, string[]][] = [
    ['name', listKeys([town.name])],
    ['alias', listKeys([...town.spellings, ...town.aliases])],
    ['leadingWords', listLeadingKeys(town.name)],
    ['alternate', listKeys(selectAlternateNames(town, weight))],
    ['trailingWords', weight >= MIN_TRAILING_WORDS_WEIGHT ? listTrailingKeys(town.name) : []],
  ];
  const postings = keysByKind.flatMap(([kind, keys]) =>
    keys.map((key) => ({ key, town, kind, weight })),
  );
  return removeDuplicates(postings, ({ key }) => key);
}
