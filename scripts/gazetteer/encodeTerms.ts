import {
  encodeRecord,
  KEY_TERMINATOR,
  POSTING_FIELDS,
  TERM_KINDS,
  TERM_TERMINATOR,
  type GazetteerData,
  type TermKind,
} from '@/lib/gazetteer/format';
import { isLatinKey } from '@/lib/gazetteer/normalize';
import { MIN_KEY_LENGTH } from '@/lib/gazetteer/queryParses';
import { listMatchBonuses, MAX_RESULT_COUNT } from '@/lib/gazetteer/ranking';

import { groupByKeys, removeDuplicates } from './collections';
import type { Town } from './town';

export interface Posting {
  key: string;
  town: Town;
  kind: TermKind;
  weight: number;
}

type TermLists = Pick<
  GazetteerData,
  'primaryTerms' | 'alternateTerms' | 'nonLatinTerms' | 'commonPrefixTerms'
>;

const MAX_SCANNED_POSTING_COUNT = 200;

/** Returns postings that list `towns` in their order under each of `keys`. */
export function createOrderedPostings(
  keys: readonly string[],
  towns: readonly Town[],
  kind: TermKind,
  getWeight: (rank: number) => number,
): Posting[] {
  return keys.flatMap((key) =>
    towns.map((town, rank) => ({ key, town, kind, weight: getWeight(rank) })),
  );
}

function selectTermList({ key, kind }: Posting): keyof TermLists {
  if (!isLatinKey(key)) {
    return 'nonLatinTerms';
  }
  return kind === 'alternate' ? 'alternateTerms' : 'primaryTerms';
}

/** For each prefix of many `postings`, returns those that a prefix search would rank highest. */
function listCommonPrefixPostings(postings: readonly Posting[]): Posting[] {
  const postingsByPrefix = groupByKeys(postings, ({ key }) =>
    [...key].map((_, index) => key.slice(0, index + 1)),
  );
  return [...postingsByPrefix]
    .filter(
      ([key, matches]) =>
        key.length >= MIN_KEY_LENGTH && matches.length > MAX_SCANNED_POSTING_COUNT,
    )
    .flatMap(([key, matches]) => {
      const bonuses = listMatchBonuses('prefix', { key, kinds: TERM_KINDS });
      const getScore = ({ kind, weight }: Posting): number =>
        weight + bonuses[TERM_KINDS.indexOf(kind)];
      const rankedMatches = matches
        .filter((posting) => getScore(posting) > -Infinity)
        .sort((first, second) => getScore(second) - getScore(first));
      return removeDuplicates(rankedMatches, ({ town }) => town)
        .slice(0, MAX_RESULT_COUNT)
        .map((posting) => ({ ...posting, key }));
    });
}

export function encodeTermList(terms: readonly { key: string; records: string[] }[]): string {
  return terms
    .map(({ key, records }) => key + KEY_TERMINATOR + records.join('') + TERM_TERMINATOR)
    .sort()
    .join('');
}

export function encodeTerms(postings: readonly Posting[], rowTowns: readonly Town[]): TermLists {
  const rowIndices = new Map(rowTowns.map((town, rowIndex) => [town, rowIndex]));
  const selectPostings = (listName: keyof TermLists): Posting[] =>
    postings.filter((posting) => selectTermList(posting) === listName);

  function encodePosting({ town, kind, weight }: Posting): string {
    const rowIndex = rowIndices.get(town) ?? -1;
    return encodeRecord(POSTING_FIELDS, { rowIndex, kind: TERM_KINDS.indexOf(kind), weight });
  }

  function encodePostings(listPostings: readonly Posting[]): string {
    return encodeTermList(
      [...groupByKeys(listPostings, ({ key }) => [key])].map(([key, keyPostings]) => ({
        key,
        records: [...new Set(keyPostings.map(encodePosting))],
      })),
    );
  }

  const primaryPostings = selectPostings('primaryTerms');
  return {
    primaryTerms: encodePostings(primaryPostings),
    alternateTerms: encodePostings(selectPostings('alternateTerms')),
    nonLatinTerms: encodePostings(selectPostings('nonLatinTerms')),
    commonPrefixTerms: encodePostings(listCommonPrefixPostings(primaryPostings)),
  };
}
