import type { RowTable } from '@/lib/gazetteer/format';
import { lookUpZone } from '@/lib/gazetteer/zoneLookup';

import { encodeRows } from './encodeRows';
import { isEquivalentZone, type ZonedPoint } from './referenceZones';
import type { Town } from './town';

/** Returns the `points` that `rows` resolves to other offsets than those of their own zone. */
export function selectMisresolved<Point extends ZonedPoint>(
  rows: RowTable,
  points: readonly Point[],
): Point[] {
  return points.filter((point) => !isEquivalentZone(lookUpZone(rows, point), point.timeZone));
}

/**
 * Returns `initialTowns` plus those of `allTowns` that would otherwise resolve to a
 * wrong offset. An added row can capture a town across the border, so this repeats until stable.
 */
export function addBorderTowns(initialTowns: readonly Town[], allTowns: readonly Town[]): Town[] {
  const rowTowns = new Set(initialTowns);
  for (;;) {
    const misresolvedTowns = selectMisresolved(encodeRows(rowTowns).rows, allTowns);
    if (misresolvedTowns.length === 0) {
      return [...rowTowns];
    }
    if (misresolvedTowns.every((town) => rowTowns.has(town))) {
      const names = misresolvedTowns.map((town) => `${town.name} (${town.countryCode})`);
      throw new Error(`rows share coordinates with a row of another offset: ${names.join(', ')}`);
    }
    misresolvedTowns.forEach((town) => rowTowns.add(town));
  }
}
