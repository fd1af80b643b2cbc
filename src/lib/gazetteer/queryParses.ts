/** One way to divide a query into a place name and a qualifier. */
export interface QueryParse {
  nameKey: string;
  /** Empty when the whole query is the name. */
  qualifierWords: string[];
  /** Subtracted from the score of each row that matches this parse. */
  penalty: number;
}

/** Words that people add to a name: "Phuket island", "downtown Austin", "London time". */
const GENERIC_WORDS = new Set(
  (
    'the of in city town old downtown centre center greater metro area region province state ' +
    'county prefecture island islands isle isla ilha pulau beach time zone timezone hours'
  ).split(' '),
);

const GENERIC_WORD_PENALTY = 280;
const LEADING_QUALIFIER_PENALTY = 150;

function listSplits(words: string[], penalty: number): QueryParse[] {
  const parses: QueryParse[] = [{ nameKey: words.join(''), qualifierWords: [], penalty }];
  for (let index = 1; index < words.length; index++) {
    const head = words.slice(0, index);
    const tail = words.slice(index);
    parses.push(
      { nameKey: head.join(''), qualifierWords: tail, penalty },
      {
        nameKey: tail.join(''),
        qualifierWords: head,
        penalty: penalty + LEADING_QUALIFIER_PENALTY,
      },
    );
  }
  return parses;
}

/** Returns every split of `words` into a name and a qualifier, with and without generic words. */
export function listQueryParses(words: string[]): QueryParse[] {
  const specificWords = words.filter((word) => !GENERIC_WORDS.has(word));
  const hasGenericWord = specificWords.length > 0 && specificWords.length < words.length;
  return [
    ...listSplits(words, 0),
    ...(hasGenericWord ? listSplits(specificWords, GENERIC_WORD_PENALTY) : []),
  ];
}
