/**
 * A term list is one string of terms in ascending order of key. Each term is its key,
 * `KEY_TERMINATOR`, its postings and `TERM_TERMINATOR`. It is searched by bisection on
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

const MAX_SCAN_LENGTH = 200_000;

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

export function hasPrefix(range: TermRange, prefix: string): boolean {
  return range.text.startsWith(prefix, findLowerBound(range, prefix));
}

export function findExactRange(range: TermRange, key: string): TermRange {
  const { text } = range;
  const start = findLowerBound(range, key);
  const end = text.startsWith(key + KEY_TERMINATOR, start)
    ? text.indexOf(TERM_TERMINATOR, start) + 1
    : start;
  return { text, start, end };
}

/** Rules out a short range with one native substring search, which is cheaper than bisections. */
function canContain({ text, start, end }: TermRange, substring: string): boolean {
  return end - start > MAX_SCAN_LENGTH || text.slice(start, end).includes(substring);
}

/**
 * Returns the strings that are one edit away from `key` and start some term. An edit deletes,
 * inserts or replaces a character, or swaps two adjacent ones, at `minEditIndex` or later.
 * The list is walked as a trie, so only characters that continue some term are tried.
 */
export function findCorrections(terms: TermRange, key: string, minEditIndex: number): string[] {
  const corrections = new Set<string>();

  function tryCorrection(range: TermRange, correction: string): void {
    if (hasPrefix(range, correction) && correction !== key) {
      corrections.add(correction);
    }
  }

  const { text } = terms;
  let range = findPrefixRange(terms, key.slice(0, minEditIndex));
  for (let index = minEditIndex; index < key.length && range.start < range.end; index++) {
    const prefix = key.slice(0, index);
    const character = key[index];
    const suffix = key.slice(index + 1);
    tryCorrection(range, prefix + suffix);
    tryCorrection(range, prefix + suffix.slice(0, 1) + character + suffix.slice(1));

    let start = findExactRange(range, prefix).end;
    const canMatch = canContain(range, suffix);
    while (canMatch && start < range.end) {
      const childPrefix = prefix + text[start + index];
      const end = findLowerBound({ text, start, end: range.end }, childPrefix + MAX_CHARACTER);
      const childRange = { text, start, end };
      tryCorrection(childRange, childPrefix + suffix);
      tryCorrection(childRange, childPrefix + character + suffix);
      start = end;
    }
    range = findPrefixRange(range, prefix + character);
  }
  return Array.from(corrections);
}
