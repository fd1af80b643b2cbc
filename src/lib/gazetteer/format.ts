import type { PlaceDetails } from '@/lib/place';

export type GazetteerEntry = PlaceDetails;

/** The places, in ascending order of latitude. A row without a name only marks a zone. */
export interface RowTable {
  /** One fixed-width record per row, laid out as `ROW_FIELDS`. */
  records: string;
  /** The names of all rows, concatenated. */
  names: string;
  timeZones: string[];
  /** Each element is a two-letter country code followed by the region's name, if it has one. */
  regions: string[];
  /** The rows that are part of a city. */
  districtIndices: number[];
}

/** Contents of gazetteer.json. Each `…Terms` string is a term list: see termList.ts. */
export interface GazetteerData {
  rows: RowTable;
  primaryTerms: string;
  alternateTerms: string;
  /** Separate from the other lists so that those are stored with one byte per character. */
  nonLatinTerms: string;
  /** The best postings of each prefix that has too many in `primaryTerms` to scan. */
  commonPrefixTerms: string;
  /** Every key of the two fields below, without postings. */
  qualifierTerms: string;
  /** Keys that qualify each element of `rows.regions`, with a space on both sides of each key. */
  regionQualifiers: string[];
  /** The same for each country code. */
  countryQualifiers: Record<string, string>;
}

/** Value type of zone-cities.json, whose keys are canonical zone ids. */
export type ZoneCity = Omit<GazetteerEntry, 'timeZone'>;

/** Position of an unsigned base-64 integer within a fixed-width record. */
interface Field {
  offset: number;
  width: number;
}

export const ROW_FIELDS = {
  lat: { offset: 0, width: 4 },
  lon: { offset: 4, width: 4 },
  zoneIndex: { offset: 8, width: 2 },
  regionIndex: { offset: 10, width: 3 },
  nameEnd: { offset: 13, width: 4 },
} satisfies Record<string, Field>;
export const ROW_WIDTH = 17;

/** A posting links a term to one row. `kind` is an index into `TERM_KINDS`. */
export const POSTING_FIELDS = {
  rowIndex: { offset: 0, width: 3 },
  kind: { offset: 3, width: 1 },
  weight: { offset: 4, width: 2 },
} satisfies Record<string, Field>;
export const POSTING_WIDTH = 6;

export const TERM_KINDS = [
  'name',
  'alias',
  'leadingWords',
  'trailingWords',
  'alternate',
  'region',
  'country',
  'zone',
  'zoneId',
] as const;
export type TermKind = (typeof TERM_KINDS)[number];

/** Both separators sort before every character of a key. */
export const KEY_TERMINATOR = ' ';
export const TERM_TERMINATOR = '!';

/** The digits are the 64 characters from "0" to "o". */
const FIRST_DIGIT_CODE = 48;
const RADIX = 64;
const UNITS_PER_DEGREE = 10_000;
const DEGREE_BIAS = 180 * UNITS_PER_DEGREE;

export function readField(text: string, recordStart: number, field: Field): number {
  const fieldStart = recordStart + field.offset;
  const fieldEnd = fieldStart + field.width;
  let value = 0;
  for (let index = fieldStart; index < fieldEnd; index++) {
    value = value * RADIX + text.charCodeAt(index) - FIRST_DIGIT_CODE;
  }
  return value;
}

/** Returns the record that `readField` decodes. `fields` must be in ascending order of offset. */
export function encodeRecord<Name extends string>(
  fields: Record<Name, Field>,
  values: Record<Name, number>,
): string {
  let record = '';
  for (const name in fields) {
    const { width } = fields[name];
    const value = values[name];
    if (!Number.isInteger(value) || value < 0 || value >= RADIX ** width) {
      throw new RangeError(`${name} ${value} is not an unsigned integer of ${width} digits`);
    }
    for (let exponent = width - 1; exponent >= 0; exponent--) {
      const digit = Math.floor(value / RADIX ** exponent) % RADIX;
      record += String.fromCharCode(FIRST_DIGIT_CODE + digit);
    }
  }
  return record;
}

export function encodeDegrees(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) + DEGREE_BIAS;
}

export function decodeDegrees(value: number): number {
  return (value - DEGREE_BIAS) / UNITS_PER_DEGREE;
}
