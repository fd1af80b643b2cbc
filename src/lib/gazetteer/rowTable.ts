import type { Coordinates } from '@/lib/place';

import {
  decodeDegrees,
  readField,
  ROW_FIELDS,
  ROW_WIDTH,
  type GazetteerEntry,
  type RowTable,
} from './format';

const COUNTRY_CODE_LENGTH = 2;

export function countRows(rows: RowTable): number {
  return rows.records.length / ROW_WIDTH;
}

export function readCoordinates({ records }: RowTable, rowIndex: number): Coordinates {
  return {
    lat: decodeDegrees(readField(records, rowIndex * ROW_WIDTH, ROW_FIELDS.lat)),
    lon: decodeDegrees(readField(records, rowIndex * ROW_WIDTH, ROW_FIELDS.lon)),
  };
}

export function readTimeZone(rows: RowTable, rowIndex: number): string {
  return rows.timeZones[readField(rows.records, rowIndex * ROW_WIDTH, ROW_FIELDS.zoneIndex)];
}

export function readRegionIndex(rows: RowTable, rowIndex: number): number {
  return readField(rows.records, rowIndex * ROW_WIDTH, ROW_FIELDS.regionIndex);
}

export function readCountryCode(rows: RowTable, rowIndex: number): string {
  return rows.regions[readRegionIndex(rows, rowIndex)].slice(0, COUNTRY_CODE_LENGTH);
}

function readNameEnd(rows: RowTable, rowIndex: number): number {
  return rowIndex < 0 ? 0 : readField(rows.records, rowIndex * ROW_WIDTH, ROW_FIELDS.nameEnd);
}

export function readName(rows: RowTable, rowIndex: number): string {
  return rows.names.slice(readNameEnd(rows, rowIndex - 1), readNameEnd(rows, rowIndex));
}

export function readEntry(rows: RowTable, rowIndex: number): GazetteerEntry {
  return {
    name: readName(rows, rowIndex),
    region: rows.regions[readRegionIndex(rows, rowIndex)].slice(COUNTRY_CODE_LENGTH) || null,
    countryCode: readCountryCode(rows, rowIndex),
    ...readCoordinates(rows, rowIndex),
    timeZone: readTimeZone(rows, rowIndex),
  };
}
