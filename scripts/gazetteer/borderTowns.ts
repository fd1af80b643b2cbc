import { lookUpZone } from '@/lib/gazetteer/zoneLookup';

import { encodeRows, type EncodedRows } from './encodeRows';
import { isEquivalentZone } from './referenceZones';
import type { Town } from './town';

/**
 * Returns the rows of `initialTowns` plus those of `allTowns` that would otherwise resolve to a
 * wrong offset. An added row can capture a town across the border, so this repeats until stable.
 */
export function addBorderTowns(
  initialTowns: readonly Town[],
  allTowns: readonly Town[],
): EncodedRows {
  const rowTowns = new Set(initialTowns);
  for (;;) {
    const encoded = encodeRows(rowTowns);
    const wrongTowns = allTowns.filter(
      (town) => !isEquivalentZone(lookUpZone(encoded.rows, town), town.timeZone),
    );
    if (wrongTowns.length === 0) {
      return encoded;
    }
    if (wrongTowns.every((town) => rowTowns.has(town))) {
      const names = wrongTowns.map((town) => `${town.name} (${town.countryCode})`);
      throw new Error(`rows share coordinates with a row of another offset: ${names.join(', ')}`);
    }
    wrongTowns.forEach((town) => rowTowns.add(town));
  }
}
