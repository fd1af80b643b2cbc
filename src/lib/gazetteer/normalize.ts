/** Lower-case letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ə: 'a',
  ǝ: 'a',
  ŋ: 'n',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Combining accents, Hebrew and Arabic vowel marks, and apostrophes. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]|['`‘’ʻʼ]/g;

/** Everything but digits, a-z, the blocks from Greek to Greek Extended, kana and ideographs. */
const WORD_SEPARATORS = /[^a-z0-9\u0370-\u1fff\u3040-\u9fff]|[،・]/;

/**
 * Returns the words of `text` without case, accents, punctuation or symbols.
 * Full-width and other compatibility characters become their plain forms.
 */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .split(WORD_SEPARATORS)
    .filter(Boolean);
}

/** Returns the search key of `text`. It has no spaces, so "Da Nang" and "Danang" are equal. */
export function createKey(text: string): string {
  return splitWords(text).join('');
}

export function isLatinKey(key: string): boolean {
  return !/[^ -~]/.test(key);
}
