import type { ZoneRules } from './types';
import { getCanonicalZone, zoneData, type ZoneTable } from './zoneData';

const { edition, startMs, endMs, tables, tableIndexes, aliases } = zoneData;

const tablesByZone = new Map(
  Object.keys({ ...tableIndexes, ...aliases }).map((timeZone) => [
    timeZone,
    tables[tableIndexes[getCanonicalZone(timeZone)]],
  ]),
);

/** Returns the table of `timeZone`, if the bundled edition has one that covers `epochMs`. */
export function findZoneTable(timeZone: string, epochMs: number): ZoneTable | undefined {
  return epochMs >= startMs && epochMs < endMs ? tablesByZone.get(timeZone) : undefined;
}

function throwCoverageError(timeZone: string, epochMs: number): never {
  throw new RangeError(`timeZone "${timeZone}" at epochMs ${epochMs} is not in tzdata ${edition}`);
}

function findPeriodIndex({ untilsMs }: ZoneTable, epochMs: number): number {
  let lowIndex = 0;
  let highIndex = untilsMs.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (epochMs < untilsMs[middleIndex]) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

export function createBundledZoneRules(): ZoneRules {
  return {
    getOffsetMinutes(timeZone, epochMs) {
      const table = findZoneTable(timeZone, epochMs) ?? throwCoverageError(timeZone, epochMs);
      return table.offsetsMinutes[findPeriodIndex(table, epochMs)];
    },
    getAbbreviation(timeZone, epochMs) {
      const table = findZoneTable(timeZone, epochMs);
      return table ? table.abbreviations[findPeriodIndex(table, epochMs)] : null;
    },
  };
}
