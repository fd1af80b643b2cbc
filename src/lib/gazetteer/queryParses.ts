import { TERM_KINDS } from './format';
import type { TermQuery } from './ranking';

/** One way to divide a query into the key of a name and a qualifier. */
export interface QueryParse extends TermQuery {
  /** Empty when the name is not qualified. */
  qualifierWords: string[];
  /** Subtracted from the score of each row that matches this parse. */
  penalty: number;
  /** Whether the last word looks half typed, as in "san di". */
  isIncomplete?: boolean;
}

/** Words that people add to a name: "Phuket island", "downtown Austin", "London time". */
const GENERIC_WORDS = new Set(
  (
    'the of in near city town old downtown centre center greater metro area region province ' +
    'state county prefecture island islands isle isla ilha pulau beach coast airport ' +
    'time zone timezone hours standard daylight summer local'
  ).split(' '),
);

/** A country qualifies a name, never the reverse: "León Nicaragua" does not mean Managua. */
const QUALIFIABLE_KINDS = TERM_KINDS.filter((kind) => kind !== 'country' && kind !== 'zoneId');

/** A region at the end is the qualifier: "Canggu Bali" does not ask for all of Bali's towns. */
const TRAILING_NAME_KINDS = QUALIFIABLE_KINDS.filter((kind) => kind !== 'region');

/** One or two letters after a word that is not an initial. */
const INCOMPLETE_ENDING = /\S\S \S\S?$/;

export const MIN_KEY_LENGTH = 2;
const LEADING_QUALIFIER_PENALTY = 150;
const OMITTED_WORDS_PENALTY = 150;
const IGNORED_ENDING_PENALTY = 550;
const MIN_ZONE_LABEL_KEY_LENGTH = 10;
const SECOND_TYPO_PENALTY = 150;
const MIN_SECOND_TYPO_KEY_LENGTH = 6;

/** Returns every split of `words` into a name and an optional qualifier, in either order. */
export function listQueryParses(words: string[], penalty = 0): QueryParse[] {
  const parses: QueryParse[] = [
    {
      key: words.join(''),
      kinds: TERM_KINDS,
      qualifierWords: [],
      penalty,
      isIncomplete: INCOMPLETE_ENDING.test(words.join(' ')),
    },
  ];
  for (let index = 1; index < words.length; index++) {
    const head = words.slice(0, index);
    const tail = words.slice(index);
    parses.push(
      { key: head.join(''), kinds: QUALIFIABLE_KINDS, qualifierWords: tail, penalty },
      {
        key: tail.join(''),
        kinds: TRAILING_NAME_KINDS,
        qualifierWords: head,
        penalty: penalty + LEADING_QUALIFIER_PENALTY,
      },
    );
  }
  return parses.filter(({ key }) => key.length >= MIN_KEY_LENGTH);
}

/** Returns the parses of `words` without its generic words, or none if it has no such word. */
export function listReducedParses(words: string[]): QueryParse[] {
  const specificWords = words.filter((word) => !GENERIC_WORDS.has(word));
  return specificWords.length < words.length
    ? listQueryParses(specificWords, OMITTED_WORDS_PENALTY)
    : [];
}

/** Returns parses that ignore what follows a spelled-out zone: "Eastern Time (US & Canada)". */
export function listZoneLabelParses(words: string[]): QueryParse[] {
  return words
    .map((_, index) => words.slice(0, index).join(''))
    .filter((key) => key.length >= MIN_ZONE_LABEL_KEY_LENGTH)
    .map((key) => ({ key, kinds: ['zone'], qualifierWords: [], penalty: IGNORED_ENDING_PENALTY }));
}

/** Doubling the wrong letter ("Cincinatti") is two edits. These parses undo one of them. */
export function listUndoubledParses(words: string[]): QueryParse[] {
  const undoubledWords = words.map((word) => word.replace(/([a-z])\1/, '$1'));
  return undoubledWords.some((word, index) => word !== words[index])
    ? listQueryParses(undoubledWords, SECOND_TYPO_PENALTY).filter(
        ({ key }) => key.length >= MIN_SECOND_TYPO_KEY_LENGTH,
      )
    : [];
}
