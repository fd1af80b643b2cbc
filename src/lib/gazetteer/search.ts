import type { GazetteerData, GazetteerEntry } from './format';
import { loadGazetteer } from './lazyModules';
import { matchExactKey } from './matchKey';
import { matchMisspeltParse, matchParse } from './matchParse';
import { splitWords } from './normalize';
import { parseOffsetKey, removeOffsets } from './offsetKey';
import {
  listQueryParses,
  listReducedParses,
  listUndoubledParses,
  listZoneLabelParses,
} from './queryParses';
import {
  getBestScore,
  MAX_RESULT_COUNT,
  recordScore,
  selectBestRows,
  type RowScores,
} from './ranking';
import { readEntry } from './rowTable';

const MAX_WORD_COUNT = 16;
const MAX_QUERY_LENGTH = 300;

/** The score of the exact name of a town of about 25,000 people. */
const CONFIDENT_SCORE = 700;

/** A long query does not equal a name by accident, so the smallest town's exact name suffices. */
const LONG_QUERY_LENGTH = 10;
const LONG_QUERY_CONFIDENT_SCORE = 540;

/** Lists a well-known place below the obscure one that its misspelling happens to name. */
const TYPO_SCORE_MARGIN = 170;

/**
 * Scores ever looser interpretations of `words`, until one has a confident match.
 * A stage adds only the rows that exceed the best earlier score, less its margin.
 */
function scoreWords(data: GazetteerData, words: string[]): RowScores {
  const parses = listQueryParses(words);
  const reducedParses = listReducedParses(words);
  const stages = [
    { match: matchParse, parses },
    { match: matchParse, parses: [...reducedParses, ...listZoneLabelParses(words)] },
    { match: matchMisspeltParse, parses, margin: TYPO_SCORE_MARGIN },
    {
      match: matchMisspeltParse,
      parses: [...reducedParses, ...listUndoubledParses(words)],
      isLastResort: true,
    },
  ];
  const confidentScore =
    words.join('').length >= LONG_QUERY_LENGTH ? LONG_QUERY_CONFIDENT_SCORE : CONFIDENT_SCORE;
  const scores: RowScores = new Map();
  for (const stage of stages) {
    const bestScore = getBestScore(scores);
    if (bestScore >= confidentScore || (stage.isLastResort && scores.size > 0)) {
      break;
    }
    for (const parse of stage.parses) {
      stage.match(data, parse).forEach((score, rowIndex) => {
        if (score - parse.penalty > bestScore - (stage.margin ?? 0)) {
          recordScore(scores, rowIndex, score - parse.penalty);
        }
      });
    }
  }
  return scores;
}

function scoreQuery(data: GazetteerData, query: string): RowScores {
  const offsetKey = parseOffsetKey(query);
  if (offsetKey !== null) {
    return matchExactKey(data, { key: offsetKey, kinds: ['zone'] });
  }
  const words = splitWords(removeOffsets(query));
  return words.length > MAX_WORD_COUNT ? new Map() : scoreWords(data, words);
}

/** Returns up to `MAX_RESULT_COUNT` places that match `query`, best first. */
export function searchGazetteer(query: string): GazetteerEntry[] {
  const data = loadGazetteer();
  const scores = scoreQuery(data, query.trim().slice(0, MAX_QUERY_LENGTH));
  return selectBestRows(scores, MAX_RESULT_COUNT).map((rowIndex) => readEntry(data.rows, rowIndex));
}
