import type { Coordinates } from '@/lib/place';
import { getCanonicalZone } from '@/lib/timezone';

import type { RowTable } from './format';
import { loadTzLookup } from './lazyModules';
import { findNearestRow } from './nearestRow';
import { readTimeZone } from './rowTable';

export const MAX_ROW_DISTANCE_KM = 20;

/** Returns the canonical id of `timeZone`, with all of mainland China on its official time. */
export function getOfficialZone(timeZone: string): string {
  const canonicalZone = getCanonicalZone(timeZone);
  return canonicalZone === 'Asia/Urumqi' ? 'Asia/Shanghai' : canonicalZone;
}

/** Returns the zone of `point` in tz-lookup's raster, which is coarse near boundaries. */
export function lookUpRasterZone({ lat, lon }: Coordinates): string {
  return getOfficialZone(loadTzLookup()(lat, lon));
}

/** Returns the zone of the nearest row within `MAX_ROW_DISTANCE_KM`, else the raster's zone. */
export function lookUpZone(rows: RowTable, point: Coordinates): string {
  const rowIndex = findNearestRow(rows, point, MAX_ROW_DISTANCE_KM);
  return rowIndex === null ? lookUpRasterZone(point) : readTimeZone(rows, rowIndex);
}
