import {
  KEY_TERMINATOR,
  POSTING_FIELDS,
  POSTING_WIDTH,
  readField,
  TERM_TERMINATOR,
  type GazetteerData,
} from './format';
import { isLatinKey } from './normalize';
import { listMatchBonuses, recordScore, type RowScores, type TermQuery } from './ranking';
import {
  createTermRange,
  findCorrections,
  findExactRange,
  findPrefixRange,
  type TermRange,
} from './termList';

/** Shorter keys are within one edit of, or a prefix of, too many unrelated terms. */
export const MIN_INEXACT_KEY_LENGTH = 4;
const MIN_TYPO_PREFIX_KEY_LENGTH = 6;

function scoreRange(scores: RowScores, { text, start, end }: TermRange, bonuses: number[]): void {
  let offset = start;
  while (offset < end) {
    offset = text.indexOf(KEY_TERMINATOR, offset) + 1;
    for (; text[offset] !== TERM_TERMINATOR; offset += POSTING_WIDTH) {
      const bonus = bonuses[readField(text, offset, POSTING_FIELDS.kind)];
      const weight = readField(text, offset, POSTING_FIELDS.weight);
      recordScore(scores, readField(text, offset, POSTING_FIELDS.rowIndex), weight + bonus);
    }
    offset++;
  }
}

/** Returns the term lists that can contain `key`, the most important first. */
function selectTermLists(data: GazetteerData, key: string): TermRange[] {
  const texts = isLatinKey(key) ? [data.primaryTerms, data.alternateTerms] : [data.nonLatinTerms];
  return texts.map(createTermRange);
}

/** Returns the rows that have `key` as a term. */
export function matchExactKey(data: GazetteerData, query: TermQuery): RowScores {
  const { key } = query;
  const scores: RowScores = new Map();
  for (const terms of selectTermLists(data, key)) {
    scoreRange(scores, findExactRange(terms, key), listMatchBonuses('exact', query));
  }
  return scores;
}

/** Returns the rows that have a term that equals or starts with `key`. */
export function matchKeyPrefix(data: GazetteerData, query: TermQuery): RowScores {
  const { key } = query;
  const scores = matchExactKey(data, query);
  const termLists = selectTermLists(data, key);
  for (const terms of key.length < MIN_INEXACT_KEY_LENGTH ? termLists.slice(0, 1) : termLists) {
    scoreRange(scores, findPrefixRange(terms, key), listMatchBonuses('prefix', query));
  }
  return scores;
}

/** Returns the rows that have a term, or the start of one, that is one edit away from `key`. */
export function matchMisspeltKey(data: GazetteerData, query: TermQuery): RowScores {
  const { key } = query;
  const scores: RowScores = new Map();
  if (key.length < MIN_INEXACT_KEY_LENGTH) {
    return scores;
  }
  const typoBonuses = listMatchBonuses('typo', query);
  const typoPrefixBonuses = listMatchBonuses('typoPrefix', query);
  selectTermLists(data, key).forEach((terms, listIndex) => {
    findCorrections(terms, key).forEach((range, correction) => {
      scoreRange(scores, findExactRange(range, correction), typoBonuses);
      if (listIndex === 0 && key.length >= MIN_TYPO_PREFIX_KEY_LENGTH) {
        scoreRange(scores, range, typoPrefixBonuses);
      }
    });
  });
  return scores;
}
