import type { GazetteerData } from './format';
import {
  matchExactKey,
  matchKeyPrefix,
  matchMisspeltKey,
  MIN_INEXACT_KEY_LENGTH,
} from './matchKey';
import {
  getQualifierPenalty,
  parseMisspeltQualifier,
  parseQualifier,
  type Qualifier,
} from './qualifier';
import type { QueryParse } from './queryParses';
import { mergeScores, recordScore, type RowScores } from './ranking';

/** An incomplete name before a qualifier is more often a typo: "Chang Mai". */
const QUALIFIED_PREFIX_PENALTY = 100;
const INCOMPLETE_EXACT_PENALTY = 130;
const MISSPELT_QUALIFIER_PENALTY = 80;

function applyQualifier(
  data: GazetteerData,
  nameScores: RowScores,
  qualifier: Qualifier,
): RowScores {
  const scores: RowScores = new Map();
  nameScores.forEach((score, rowIndex) => {
    recordScore(scores, rowIndex, score - getQualifierPenalty(data, qualifier, rowIndex));
  });
  return scores;
}

/** Returns the rows that match `parse` as typed. */
export function matchParse(data: GazetteerData, parse: QueryParse): RowScores {
  if (parse.qualifierWords.length === 0) {
    const exactPenalty = parse.isIncomplete ? INCOMPLETE_EXACT_PENALTY : 0;
    return mergeScores(matchKeyPrefix(data, parse), matchExactKey(data, parse), exactPenalty);
  }
  const qualifier = parseQualifier(data, parse.qualifierWords);
  if (!qualifier) {
    return new Map();
  }
  const nameScores = matchExactKey(data, parse);
  if (parse.key.length >= MIN_INEXACT_KEY_LENGTH) {
    mergeScores(nameScores, matchKeyPrefix(data, parse), QUALIFIED_PREFIX_PENALTY);
  }
  return applyQualifier(data, nameScores, qualifier);
}

/** Returns the rows that match `parse` with one typo, in the name or in the qualifier. */
export function matchMisspeltParse(data: GazetteerData, parse: QueryParse): RowScores {
  if (parse.qualifierWords.length === 0) {
    return matchMisspeltKey(data, parse);
  }
  const qualifier = parseQualifier(data, parse.qualifierWords);
  const scores: RowScores = qualifier
    ? applyQualifier(data, matchMisspeltKey(data, parse), qualifier)
    : new Map();
  const nameScores = matchExactKey(data, parse);
  const correction = nameScores.size > 0 && parseMisspeltQualifier(data, parse.qualifierWords);
  return correction
    ? mergeScores(scores, applyQualifier(data, nameScores, correction), MISSPELT_QUALIFIER_PENALTY)
    : scores;
}
