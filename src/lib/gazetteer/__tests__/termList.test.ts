import * as fc from 'fast-check';

import { encodeTermList } from '../../../../scripts/gazetteer/encodeTerms';
import {
  createTermRange,
  findCorrections,
  findExactRange,
  findPrefixRange,
  type TermRange,
} from '../termList';

const ALPHABET = ['a', 'b', '東'];
const createKeyArbitrary = (minLength: number) =>
  fc.string({ unit: fc.constantFrom(...ALPHABET), minLength, maxLength: 5 });
const keysArbitrary = fc.uniqueArray(createKeyArbitrary(1), { maxLength: 60, size: 'max' });

const encodeKeys = (keys: string[]) =>
  encodeTermList(keys.map((key) => ({ key, records: ['0ab0ba'] })));
const readRange = ({ text, start, end }: TermRange) => text.slice(start, end);

function listEdits(key: string) {
  return [...key].flatMap((character, index) => {
    const head = key.slice(0, index);
    const replacements = ['', ...ALPHABET, ...ALPHABET.map((letter) => letter + character)];
    return [
      ...replacements.map((replacement) => head + replacement + key.slice(index + 1)),
      head + key.charAt(index + 1) + character + key.slice(index + 2),
    ];
  });
}

it('finds the same exact and prefix ranges as a linear scan', () => {
  fc.assert(
    fc.property(keysArbitrary, createKeyArbitrary(1), (keys, query) => {
      const terms = createTermRange(encodeKeys(keys));
      expect(readRange(findExactRange(terms, query))).toBe(
        encodeKeys(keys.filter((key) => key === query)),
      );
      expect(readRange(findPrefixRange(terms, query))).toBe(
        encodeKeys(keys.filter((key) => key.startsWith(query))),
      );
    }),
  );
});

it('finds the same corrections as an enumeration of all edits', () => {
  fc.assert(
    fc.property(keysArbitrary, createKeyArbitrary(2), (keys, query) => {
      const expectedCorrections = listEdits(query).filter(
        (edit) => edit !== query && keys.some((key) => key.startsWith(edit)),
      );
      const corrections = findCorrections(createTermRange(encodeKeys(keys)), query, 0);
      expect(new Set(corrections)).toEqual(new Set(expectedCorrections));
    }),
    { numRuns: 300 },
  );
});
