import type { Coordinates } from '@/lib/place';

import { getDistanceKm, KM_PER_LATITUDE_DEGREE } from './distance';
import type { RowTable } from './format';
import { countRows, readCoordinates } from './rowTable';

function findFirstRowAtLatitude(rows: RowTable, lat: number): number {
  let low = 0;
  let high = countRows(rows);
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (readCoordinates(rows, middle).lat < lat) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Returns the index of the row nearest to `point` that satisfies `isEligible`, or null if none is
 * within `maxDistanceKm`. Scans north and south in turn from the latitude of `point`, until the
 * difference in latitude alone exceeds the best distance.
 */
export function findNearestRow(
  rows: RowTable,
  point: Coordinates,
  maxDistanceKm: number,
  isEligible?: (rowIndex: number) => boolean,
): number | null {
  const rowCount = countRows(rows);
  let nearestIndex: number | null = null;
  let nearestDistanceKm = maxDistanceKm;

  /** Returns false when neither this row nor any beyond it can be the nearest. */
  function visitRow(rowIndex: number): boolean {
    if (rowIndex < 0 || rowIndex >= rowCount) {
      return false;
    }
    const rowPoint = readCoordinates(rows, rowIndex);
    if (Math.abs(rowPoint.lat - point.lat) * KM_PER_LATITUDE_DEGREE > nearestDistanceKm) {
      return false;
    }
    const distanceKm = getDistanceKm(point, rowPoint);
    if (distanceKm < nearestDistanceKm && (!isEligible || isEligible(rowIndex))) {
      nearestIndex = rowIndex;
      nearestDistanceKm = distanceKm;
    }
    return true;
  }

  const startIndex = findFirstRowAtLatitude(rows, point.lat);
  let isScanningNorth = true;
  let isScanningSouth = true;
  for (let step = 0; isScanningNorth || isScanningSouth; step++) {
    isScanningNorth &&= visitRow(startIndex + step);
    isScanningSouth &&= visitRow(startIndex - step - 1);
  }
  return nearestIndex;
}
