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
const MIN_INEXACT_ALTERNATE_KEY_LENGTH = 5;
const MIN_TYPO_PREFIX_KEY_LENGTH = 6;

/** An edit of the first character is the rarest, and the slowest to search for. */
const MIN_ALTERNATE_EDIT_INDEX = 1;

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

/** Returns the main list and the list of alternate names for the script of `key`. */
function selectTermLists(data: GazetteerData, key: string): TermRange[] {
  const texts = isLatinKey(key)
    ? [data.primaryTerms, data.alternateTerms]
    : [data.nonLatinTerms, ''];
  return texts.map(createTermRange);
}

function findCompletions(data: GazetteerData, mainTerms: TermRange, prefix: string): TermRange {
  const range = findExactRange(createTermRange(data.commonPrefixTerms), prefix);
  return range.start < range.end ? range : findPrefixRange(mainTerms, prefix);
}

/** Returns the rows that have the key as a term. */
export function matchExactKey(data: GazetteerData, query: TermQuery): RowScores {
  const scores: RowScores = new Map();
  const bonuses = listMatchBonuses('exact', query);
  for (const terms of selectTermLists(data, query.key)) {
    scoreRange(scores, findExactRange(terms, query.key), bonuses);
  }
  return scores;
}

/** Returns the rows that have a term that starts with the key. */
export function matchKeyPrefix(data: GazetteerData, query: TermQuery): RowScores {
  const { key } = query;
  const scores: RowScores = new Map();
  const bonuses = listMatchBonuses('prefix', query);
  const [mainTerms, alternateTerms] = selectTermLists(data, key);
  scoreRange(scores, findCompletions(data, mainTerms, key), bonuses);
  if (key.length >= MIN_INEXACT_ALTERNATE_KEY_LENGTH) {
    scoreRange(scores, findPrefixRange(alternateTerms, key), bonuses);
  }
  return scores;
}

/** Returns the rows that have a term, or the start of one, that is one edit away from the key. */
export function matchMisspeltKey(data: GazetteerData, query: TermQuery): RowScores {
  const { key } = query;
  const scores: RowScores = new Map();
  if (key.length < MIN_INEXACT_KEY_LENGTH) {
    return scores;
  }
  const typoBonuses = listMatchBonuses('typo', query);
  const typoPrefixBonuses = listMatchBonuses('typoPrefix', query);
  const [mainTerms, alternateTerms] = selectTermLists(data, key);
  for (const correction of findCorrections(mainTerms, key, 0)) {
    scoreRange(scores, findExactRange(mainTerms, correction), typoBonuses);
    if (key.length >= MIN_TYPO_PREFIX_KEY_LENGTH) {
      scoreRange(scores, findCompletions(data, mainTerms, correction), typoPrefixBonuses);
    }
  }
  if (key.length >= MIN_INEXACT_ALTERNATE_KEY_LENGTH) {
    for (const correction of findCorrections(alternateTerms, key, MIN_ALTERNATE_EDIT_INDEX)) {
      scoreRange(scores, findExactRange(alternateTerms, correction), typoBonuses);
    }
  }
  return scores;
}
