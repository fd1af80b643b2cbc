/**
 * A match scores its posting's weight plus the bonuses below. A weight is about
 * 100 * log10(population), so 100 points are worth a tenfold population.
 */
import { TERM_KINDS, type TermKind } from './format';

export const MAX_RESULT_COUNT = 20;
const MAX_SCORE_GAP = 580;

type MatchType = 'exact' | 'prefix' | 'typo' | 'typoPrefix';

/** A search key and the kinds of term that it may match. */
export interface TermQuery {
  key: string;
  kinds: readonly TermKind[];
}

/** Best score of each matched row, by row index. */
export type RowScores = Map<number, number>;

/** A kind of term does not match in a way that has no bonus here. */
const MATCH_BONUSES: Record<TermKind, Partial<Record<MatchType, number>>> = {
  name: { exact: 260, prefix: 0, typo: -80, typoPrefix: -260 },
  alias: { exact: 240, prefix: -120, typo: -130, typoPrefix: -360 },
  leadingWords: { exact: 180, typo: -140 },
  trailingWords: { exact: -30, prefix: -200 },
  alternate: { exact: 10, prefix: -260, typo: -320 },
  region: { exact: 200, prefix: -180, typo: -170 },
  country: { exact: 400, prefix: -140, typo: -80, typoPrefix: -340 },
  zone: { exact: 500, prefix: -200, typo: -160 },
  zoneId: { exact: 700, prefix: -330, typo: -100 },
};

/** A short key is more often the start of a longer name than a whole or a misspelt one. */
const SHORT_KEY_PENALTIES: Partial<Record<number, number>> = { 2: 140, 3: 130, 4: 70 };

/** Returns the bonus of each element of `TERM_KINDS`: -Infinity for a kind that cannot match. */
export function listMatchBonuses(matchType: MatchType, { key, kinds }: TermQuery): number[] {
  const penalty = matchType === 'prefix' ? 0 : (SHORT_KEY_PENALTIES[key.length] ?? 0);
  return TERM_KINDS.map((kind) =>
    kinds.includes(kind) ? (MATCH_BONUSES[kind][matchType] ?? -Infinity) - penalty : -Infinity,
  );
}

export function recordScore(scores: RowScores, rowIndex: number, score: number): void {
  if (score > (scores.get(rowIndex) ?? -Infinity)) {
    scores.set(rowIndex, score);
  }
}

/** Records each score of `source`, less `penalty`, in `target`, and returns `target`. */
export function mergeScores(target: RowScores, source: RowScores, penalty: number): RowScores {
  source.forEach((score, rowIndex) => recordScore(target, rowIndex, score - penalty));
  return target;
}

export function getBestScore(scores: RowScores): number {
  let bestScore = -Infinity;
  scores.forEach((score) => {
    bestScore = Math.max(bestScore, score);
  });
  return bestScore;
}

/** Returns the indices of the `maxCount` best rows within `MAX_SCORE_GAP` of the best, in order. */
export function selectBestRows(scores: RowScores, maxCount: number): number[] {
  const bestRows: { rowIndex: number; score: number }[] = [];
  let minScore = -Infinity;
  scores.forEach((score, rowIndex) => {
    if (score <= minScore) {
      return;
    }
    let index = bestRows.length;
    while (index > 0 && bestRows[index - 1].score < score) {
      index--;
    }
    bestRows.splice(index, 0, { rowIndex, score });
    if (bestRows.length >= maxCount) {
      bestRows.length = maxCount;
      minScore = bestRows[maxCount - 1].score;
    }
  });
  return bestRows
    .filter(({ score }) => score >= bestRows[0].score - MAX_SCORE_GAP)
    .map(({ rowIndex }) => rowIndex);
}
