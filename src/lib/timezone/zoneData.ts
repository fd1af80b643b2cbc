import generatedZoneData from '@assets/data/zone-rules.json';

/** Parallel arrays: period `index` lasts until `untilsMs[index]`, exclusive. */
export interface ZoneTable {
  untilsMs: number[];
  offsetsMinutes: number[];
  abbreviations: (string | null)[];
}

export interface ZoneData {
  edition: string;
  /** Every table covers [startMs, endMs). */
  startMs: number;
  endMs: number;
  tables: ZoneTable[];
  /** Index into `tables` by canonical zone. */
  tableIndexes: Record<string, number>;
  /** Canonical zone by alias. */
  aliases: Record<string, string>;
}

export const zoneData: ZoneData = generatedZoneData;

const canonicalZonesByAlias = new Map(Object.entries(zoneData.aliases));

/** Maps an alias to its zone.tab or `Etc/*` identifier, and any other string to itself. */
export function getCanonicalZone(timeZone: string): string {
  return canonicalZonesByAlias.get(timeZone) ?? timeZone;
}

export function isSameZone(firstZone: string, secondZone: string): boolean {
  return getCanonicalZone(firstZone) === getCanonicalZone(secondZone);
}
