import { splitWords } from '@/lib/gazetteer/normalize';

/** For a word of a name, the other ways in which people type it. "" omits the word. */
const WORD_VARIANTS = new Map(
  Object.entries({
    saint: ['st'],
    st: ['saint'],
    sainte: ['ste', 'st', 'saint'],
    ste: ['sainte', 'st', 'saint'],
    sankt: ['st', 'saint'],
    sint: ['st', 'saint'],
    mount: ['mt'],
    mt: ['mount'],
    fort: ['ft'],
    ko: ['koh'],
    koh: ['ko'],
    and: [''],
    the: [''],
  }),
);

/** Words that start the optional end of a name: "Frankfurt am Main", "Cebu City". */
const SUFFIX_WORDS = new Set(
  'de del della di da do dos das du des am an im in ob bei upon on sur en aan nad na city beach island islands'.split(
    ' ',
  ),
);

const MIN_LEADING_KEY_LENGTH = 5;
const MIN_TRAILING_KEY_LENGTH = 4;

function expandWords(words: readonly string[]): string[] {
  return words.reduce(
    (keys, word) => {
      const variants = words.length > 1 ? (WORD_VARIANTS.get(word) ?? []) : [];
      return keys.flatMap((key) => [word, ...variants].map((variant) => key + variant));
    },
    [''],
  );
}

/** Returns the distinct search keys of `names`, with every variant of their words. */
export function listKeys(names: readonly string[]): string[] {
  return [...new Set(names.flatMap((name) => expandWords(splitWords(name))))].filter(Boolean);
}

/** Returns the keys of `name` without its optional end: "laspalmas" for "Las Palmas de…". */
export function listLeadingKeys(name: string): string[] {
  const words = splitWords(name.replace(/[(/,].*/, ''));
  const suffixIndex = words.findIndex((word, index) => index > 0 && SUFFIX_WORDS.has(word));
  return expandWords(suffixIndex < 0 ? words : words.slice(0, suffixIndex)).filter(
    (key) => key.length >= MIN_LEADING_KEY_LENGTH,
  );
}

/** Returns the keys of `name` from each later word on: "vegas" for "Las Vegas". */
export function listTrailingKeys(name: string): string[] {
  const words = splitWords(name);
  return words
    .map((word, index) =>
      index === 0 || SUFFIX_WORDS.has(word) ? '' : words.slice(index).join(''),
    )
    .filter((key) => key.length >= MIN_TRAILING_KEY_LENGTH);
}
