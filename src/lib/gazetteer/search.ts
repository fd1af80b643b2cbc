import type { GazetteerData, GazetteerEntry } from './format';
import { loadGazetteer } from './lazyModules';
import {
  matchExactKey,
  matchKeyPrefix,
  matchMisspeltKey,
  MIN_INEXACT_KEY_LENGTH,
} from './matchKey';
import { splitWords } from './normalize';
import { parseOffsetKey, removeOffsets } from './offsetKey';
import { createQualifierMatcher } from './qualifier';
import {
  listQueryParses,
  listReducedParses,
  listUndoubledParses,
  type QueryParse,
} from './queryParses';
import { getBestScore, recordScore, selectBestRows, type RowScores } from './ranking';
import { readEntry } from './rowTable';

export const MAX_RESULT_COUNT = 20;
const MAX_WORD_COUNT = 12;
const MAX_QUERY_LENGTH = 300;

/** The score of the exact name of a town of about 6,000 people. */
const CONFIDENT_SCORE = 640;

/** An incomplete name before a qualifier is more often a typo: "Chang Mai". */
const QUALIFIED_PREFIX_PENALTY = 100;

function matchName(data: GazetteerData, parse: QueryParse, allowsTypo: boolean): RowScores {
  const isQualified = parse.qualifierWords.length > 0;
  const scores = isQualified ? matchExactKey(data, parse) : matchKeyPrefix(data, parse);
  if (isQualified && parse.key.length >= MIN_INEXACT_KEY_LENGTH) {
    matchKeyPrefix(data, parse).forEach((score, rowIndex) =>
      recordScore(scores, rowIndex, score - QUALIFIED_PREFIX_PENALTY),
    );
  }
  if (allowsTypo) {
    matchMisspeltKey(data, parse).forEach((score, rowIndex) =>
      recordScore(scores, rowIndex, score),
    );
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

/** Unless `scores` has a confident match, adds the fallback's rows that outrank all of it. */
function mergeFallback(scores: RowScores, scoreFallback: () => RowScores): void {
  const bestScore = getBestScore(scores);
  if (bestScore >= CONFIDENT_SCORE) {
    return;
  }
  scoreFallback().forEach((score, rowIndex) => {
    if (score > bestScore) {
      recordScore(scores, rowIndex, score);
    }
  });
}

function scoreQuery(data: GazetteerData, query: string): RowScores {
  const offsetKey = parseOffsetKey(query);
  if (offsetKey !== null) {
    return matchExactKey(data, { key: offsetKey, kinds: ['zone'] });
  }
  const words = splitWords(removeOffsets(query));
  if (words.length > MAX_WORD_COUNT) {
    return new Map();
  }
  const parses = listQueryParses(words);
  const reducedParses = listReducedParses(words);
  const scores = scoreParses(data, parses, false);
  mergeFallback(scores, () => scoreParses(data, reducedParses, false));
  mergeFallback(scores, () =>
    scoreParses(data, [...parses, ...reducedParses, ...listUndoubledParses(words)], true),
  );
  return scores;
}

/** Returns up to `MAX_RESULT_COUNT` places that match `query`, best first. */
export function searchGazetteer(query: string): GazetteerEntry[] {
  const data = loadGazetteer();
  const scores = scoreQuery(data, query.trim().slice(0, MAX_QUERY_LENGTH));
  return selectBestRows(scores, MAX_RESULT_COUNT).map((rowIndex) => readEntry(data.rows, rowIndex));
}
