/**
 * A term list is one string of terms in ascending order of key. Each term is its key,
 * `KEY_TERMINATOR`, one or more postings and `TERM_TERMINATOR`. It is searched by bisection on
 * character offsets, so no index is built at load time.
 */
import { KEY_TERMINATOR, TERM_TERMINATOR } from './format';

/** The whole terms of `text` at the character offsets [start, end). */
export interface TermRange {
  text: string;
  start: number;
  end: number;
}

/** Sorts after every character of a key. */
const MAX_CHARACTER = '\uffff';

export function createTermRange(text: string): TermRange {
  return { text, start: 0, end: text.length };
}

/** Returns the offset of the first term of `range` that does not sort before `prefix`. */
function findLowerBound({ text, start, end }: TermRange, prefix: string): number {
  let low = start;
  let high = end;
  while (low < high) {
    const termStart = text.lastIndexOf(TERM_TERMINATOR, ((low + high) >>> 1) - 1) + 1;
    if (text.slice(termStart, termStart + prefix.length) < prefix) {
      low = text.indexOf(TERM_TERMINATOR, termStart) + 1;
    } else {
      high = termStart;
    }
  }
  return low;
}

export function findPrefixRange(range: TermRange, prefix: string): TermRange {
  const { text } = range;
  const start = findLowerBound(range, prefix);
  const end = text.startsWith(prefix, start)
    ? findLowerBound({ text, start, end: range.end }, prefix + MAX_CHARACTER)
    : start;
  return { text, start, end };
}

export function findExactRange(range: TermRange, key: string): TermRange {
  return findPrefixRange(range, key + KEY_TERMINATOR);
}

/**
 * Returns the terms that start with each string one edit away from `key`, by that string.
 * An edit deletes, inserts or replaces a character, or swaps two adjacent ones.
 * The list is walked as a trie, so only characters that continue some term are tried.
 */
export function findCorrections(terms: TermRange, key: string): Map<string, TermRange> {
  const corrections = new Map<string, TermRange>();

  function tryCorrection(range: TermRange, correction: string): void {
    const correctionRange = findPrefixRange(range, correction);
    if (correctionRange.start < correctionRange.end && correction !== key) {
      corrections.set(correction, correctionRange);
    }
  }

  const { text } = terms;
  let range = terms;
  for (let index = 0; index < key.length && range.start < range.end; index++) {
    const prefix = key.slice(0, index);
    const character = key[index];
    const suffix = key.slice(index + 1);
    tryCorrection(range, prefix + suffix);
    tryCorrection(range, prefix + suffix.slice(0, 1) + character + suffix.slice(1));

    let start = findExactRange(range, prefix).end;
    while (start < range.end) {
      const childPrefix = prefix + text[start + index];
      const end = findLowerBound({ text, start, end: range.end }, childPrefix + MAX_CHARACTER);
      const childRange = { text, start, end };
      tryCorrection(childRange, childPrefix + suffix);
      tryCorrection(childRange, childPrefix + character + suffix);
      start = end;
    }
    range = findPrefixRange(range, prefix + character);
  }
  return corrections;
}
