import { getDistanceKm } from './distance';
import { KEY_TERMINATOR, type GazetteerData, type GazetteerEntry, type TermKind } from './format';
import { matchExactKey, MIN_INEXACT_KEY_LENGTH } from './matchKey';
import { selectBestRows } from './ranking';
import { readCoordinates, readCountryCode, readEntry, readRegionIndex } from './rowTable';
import { createTermRange, findCorrections, hasPrefix } from './termList';

/** The possible meanings of the words that accompany a name. */
export interface Qualifier {
  /** Each element names a region, a country or both ("Texas USA"). */
  wordSequences: string[][];
  /** Islands or cities that the place is near ("Lombok", "NYC"). */
  nearbyPlaces: GazetteerEntry[];
}

/** Subtracted from the score of a row, by how the qualifier describes it. */
const PENALTIES = { exact: 20, nearby: 100, prefix: 150 };
const MAX_NEARBY_DISTANCE_KM = 150;
const MAX_NEARBY_PLACE_COUNT = 2;
/** Admits listed places and cities of about 60,000 people or more. */
const MIN_NEARBY_PLACE_SCORE = 740;
const PLACE_NAME_KINDS: TermKind[] = ['name', 'alias', 'leadingWords'];

/**
 * Matches `words` as a sequence of keys, of which the last may be incomplete, and returns Infinity
 * if they are not one. `isKeyPrefix` is given a whole key with its terminator.
 */
function getSequencePenalty(
  words: readonly string[],
  isKeyPrefix: (prefix: string) => boolean,
): number {
  let penalty = Infinity;
  let key = '';
  for (let index = 0; index < words.length; index++) {
    key += words[index];
    if (!isKeyPrefix(key)) {
      break;
    }
    const isComplete = isKeyPrefix(key + KEY_TERMINATOR);
    if (index === words.length - 1) {
      penalty = Math.min(penalty, isComplete ? PENALTIES.exact : PENALTIES.prefix);
    } else if (isComplete) {
      penalty = Math.min(penalty, getSequencePenalty(words.slice(index + 1), isKeyPrefix));
    }
  }
  return penalty;
}

/** Returns the meanings of `words` as typed, or null if they have none. */
export function parseQualifier(data: GazetteerData, words: string[]): Qualifier | null {
  const terms = createTermRange(data.qualifierTerms);
  const isSequence = getSequencePenalty(words, (prefix) => hasPrefix(terms, prefix)) < Infinity;
  const matches = matchExactKey(data, { key: words.join(''), kinds: PLACE_NAME_KINDS });
  const placeScores = new Map(
    Array.from(matches).filter(([, score]) => score >= MIN_NEARBY_PLACE_SCORE),
  );
  if (!isSequence && placeScores.size === 0) {
    return null;
  }
  return {
    wordSequences: isSequence ? [words] : [],
    nearbyPlaces: selectBestRows(placeScores, MAX_NEARBY_PLACE_COUNT).map((rowIndex) =>
      readEntry(data.rows, rowIndex),
    ),
  };
}

/** Returns the regions and countries one edit away from `words`, or null if there are none. */
export function parseMisspeltQualifier(data: GazetteerData, words: string[]): Qualifier | null {
  const key = words.join('');
  if (key.length < MIN_INEXACT_KEY_LENGTH) {
    return null;
  }
  const terms = createTermRange(data.qualifierTerms);
  const wordSequences = findCorrections(terms, key, 0)
    .filter((correction) => hasPrefix(terms, correction + KEY_TERMINATOR))
    .map((correction) => [correction]);
  return wordSequences.length > 0 ? { wordSequences, nearbyPlaces: [] } : null;
}

/** Returns the penalty of a row: Infinity if `qualifier` does not describe it. */
export function getQualifierPenalty(
  data: GazetteerData,
  qualifier: Qualifier,
  rowIndex: number,
): number {
  const { rows } = data;
  const countryCode = readCountryCode(rows, rowIndex);
  const keys =
    data.regionQualifiers[readRegionIndex(rows, rowIndex)] + data.countryQualifiers[countryCode];
  const isKeyPrefix = (prefix: string): boolean => keys.includes(KEY_TERMINATOR + prefix);
  let penalty = Infinity;
  for (const words of qualifier.wordSequences) {
    penalty = Math.min(penalty, getSequencePenalty(words, isKeyPrefix));
  }
  for (const place of qualifier.nearbyPlaces) {
    const distanceKm =
      place.countryCode === countryCode
        ? getDistanceKm(place, readCoordinates(rows, rowIndex))
        : Infinity;
    if (distanceKm <= MAX_NEARBY_DISTANCE_KM) {
      penalty = Math.min(penalty, PENALTIES.nearby + distanceKm);
    }
  }
  return penalty;
}
