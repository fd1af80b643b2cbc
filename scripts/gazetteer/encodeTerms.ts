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

import { groupByKeys } from './collections';
import type { Town } from './town';

export interface Posting {
  key: string;
  town: Town;
  kind: TermKind;
  weight: number;
}

type TermLists = Pick<GazetteerData, 'primaryTerms' | 'alternateTerms' | 'nonLatinTerms'>;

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

export function encodeTerms(postings: readonly Posting[], rowTowns: readonly Town[]): TermLists {
  const rowIndices = new Map(rowTowns.map((town, rowIndex) => [town, rowIndex]));
  const postingsByList = groupByKeys(postings, (posting) => [selectTermList(posting)]);

  function encodePosting({ town, kind, weight }: Posting): string {
    const rowIndex = rowIndices.get(town) ?? -1;
    return encodeRecord(POSTING_FIELDS, { rowIndex, kind: TERM_KINDS.indexOf(kind), weight });
  }

  function encodeList(listName: keyof TermLists): string {
    return [...groupByKeys(postingsByList.get(listName) ?? [], ({ key }) => [key])]
      .map(([key, keyPostings]) => {
        const records = [...new Set(keyPostings.map(encodePosting))];
        return key + KEY_TERMINATOR + records.join('') + TERM_TERMINATOR;
      })
      .sort()
      .join('');
  }

  return {
    primaryTerms: encodeList('primaryTerms'),
    alternateTerms: encodeList('alternateTerms'),
    nonLatinTerms: encodeList('nonLatinTerms'),
  };
}
