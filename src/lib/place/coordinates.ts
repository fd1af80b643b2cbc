import * as v from 'valibot';

import { coordinatesSchema, type Coordinates } from './schema';

/** Precision of a device position that is stored or sent to the geocoder: about 1 km. */
export const COARSE_DECIMAL_COUNT = 2;

export function isValidCoordinates(value: unknown): value is Coordinates {
  return v.is(coordinatesSchema, value);
}

export function roundCoordinates({ lat, lon }: Coordinates, decimalCount: number): Coordinates {
  // Adding 0 turns -0 into 0.
  return { lat: Number(lat.toFixed(decimalCount)) + 0, lon: Number(lon.toFixed(decimalCount)) + 0 };
}
