import { getDistanceKm } from './distance';
import type { GazetteerData, TermKind } from './format';
import { matchExactKey, MIN_INEXACT_KEY_LENGTH } from './matchKey';
import { selectBestRows } from './ranking';
import { readCoordinates, readCountryCode, readEntry, readRegionIndex } from './rowTable';
import { createTermRange, findCorrections } from './termList';

/** Subtracted from the score of a row, by how the qualifier describes it. */
const PENALTIES = { exact: 20, misspelt: 100, nearby: 100, prefix: 150 };
const MAX_NEARBY_DISTANCE_KM = 150;
const MAX_NEARBY_PLACE_COUNT = 2;
const PLACE_NAME_KINDS: TermKind[] = ['name', 'alias', 'leadingWords'];

/** Returns the penalty of a row: Infinity if the qualifier does not describe it. */
export type QualifierMatcher = (rowIndex: number) => number;

/** Matches `words` as a sequence of keys of `qualifiers`. The last key may be incomplete. */
function getSequencePenalty(qualifiers: string, words: readonly string[]): number {
  let penalty = Infinity;
  let key = '';
  for (let index = 0; index < words.length; index++) {
    key += words[index];
    if (!qualifiers.includes(` ${key}`)) {
      break;
    }
    const isComplete = qualifiers.includes(` ${key} `);
    if (index === words.length - 1) {
      penalty = Math.min(penalty, isComplete ? PENALTIES.exact : PENALTIES.prefix);
    } else if (isComplete) {
      penalty = Math.min(penalty, getSequencePenalty(qualifiers, words.slice(index + 1)));
    }
  }
  return penalty;
}

/**
 * Returns a matcher for `words` that name a row's region, its country or both ("Texas USA"), or an
 * island or city near it ("Lombok", "NYC").
 */
export function createQualifierMatcher(
  data: GazetteerData,
  words: readonly string[],
  allowsTypo: boolean,
): QualifierMatcher {
  const { rows } = data;
  const key = words.join('');
  const nearbyPlaces = selectBestRows(
    matchExactKey(data, { key, kinds: PLACE_NAME_KINDS }),
    MAX_NEARBY_PLACE_COUNT,
  ).map((rowIndex) => readEntry(rows, rowIndex));
  const corrections =
    allowsTypo && key.length >= MIN_INEXACT_KEY_LENGTH
      ? Array.from(findCorrections(createTermRange(data.primaryTerms), key).keys())
      : [];

  return (rowIndex) => {
    const countryCode = readCountryCode(rows, rowIndex);
    const qualifiers =
      data.regionQualifiers[readRegionIndex(rows, rowIndex)] + data.countryQualifiers[countryCode];
    let penalty = getSequencePenalty(qualifiers, words);
    if (corrections.some((correction) => qualifiers.includes(` ${correction} `))) {
      penalty = Math.min(penalty, PENALTIES.misspelt);
    }
    for (const place of nearbyPlaces) {
      const distanceKm =
        place.countryCode === countryCode
          ? getDistanceKm(place, readCoordinates(rows, rowIndex))
          : Infinity;
      if (distanceKm <= MAX_NEARBY_DISTANCE_KM) {
        penalty = Math.min(penalty, PENALTIES.nearby + distanceKm);
      }
    }
    return penalty;
  };
}
