import type { GazetteerData, GazetteerEntry } from './format';
import { loadGazetteer } from './lazyModules';
import {
  matchExactKey,
  matchKeyPrefix,
  matchMisspeltKey,
  MIN_INEXACT_KEY_LENGTH,
} from './matchKey';
import { splitWords } from './normalize';
import { parseOffsetKey } from './offsetKey';
import { createQualifierMatcher } from './qualifier';
import { listQueryParses, type QueryParse } from './queryParses';
import { getBestScore, recordScore, selectBestRows, type RowScores } from './ranking';
import { readEntry } from './rowTable';

const MAX_RESULT_COUNT = 20;
const MIN_KEY_LENGTH = 2;
const MAX_WORD_COUNT = 12;
const MAX_QUERY_LENGTH = 300;

/** No typo is assumed once a row scores this much, as a town of 10,000 does by its exact name. */
const CONFIDENT_SCORE = 640;

function matchName(data: GazetteerData, parse: QueryParse, allowsTypo: boolean): RowScores {
  const { nameKey, qualifierWords } = parse;
  const scores =
    qualifierWords.length > 0 && nameKey.length < MIN_INEXACT_KEY_LENGTH
      ? matchExactKey(data, nameKey)
      : matchKeyPrefix(data, nameKey);
  if (allowsTypo) {
    matchMisspeltKey(data, nameKey).forEach((score, index) => recordScore(scores, index, score));
  }
  return scores;
}

function scoreParses(data: GazetteerData, parses: QueryParse[], allowsTypo: boolean): RowScores {
  const scores: RowScores = new Map();
  for (const parse of parses) {
    const nameScores = matchName(data, parse, allowsTypo);
    const getQualifierPenalty =
      nameScores.size > 0 && parse.qualifierWords.length > 0
        ? createQualifierMatcher(data, parse.qualifierWords, allowsTypo)
        : null;
    nameScores.forEach((score, rowIndex) => {
      recordScore(scores, rowIndex, score - parse.penalty - (getQualifierPenalty?.(rowIndex) ?? 0));
    });
  }
  return scores;
}

function scoreQuery(data: GazetteerData, query: string): RowScores {
  const offsetKey = parseOffsetKey(query);
  if (offsetKey !== null) {
    return matchExactKey(data, offsetKey);
  }
  const words = splitWords(query);
  if (words.length > MAX_WORD_COUNT || words.join('').length < MIN_KEY_LENGTH) {
    return new Map();
  }
  const parses = listQueryParses(words);
  const scores = scoreParses(data, parses, false);
  const bestScore = getBestScore(scores);
  if (bestScore < CONFIDENT_SCORE) {
    // A correction is listed only if it outranks every match of the query as typed.
    scoreParses(data, parses, true).forEach((score, rowIndex) => {
      if (score > bestScore) {
        recordScore(scores, rowIndex, score);
      }
    });
  }
  return scores;
}

/** Returns up to `MAX_RESULT_COUNT` places that match `query`, best first. */
export function searchGazetteer(query: string): GazetteerEntry[] {
  const data = loadGazetteer();
  const scores = scoreQuery(data, query.trim().slice(0, MAX_QUERY_LENGTH));
  return selectBestRows(scores, MAX_RESULT_COUNT).map((rowIndex) => readEntry(data.rows, rowIndex));
}
