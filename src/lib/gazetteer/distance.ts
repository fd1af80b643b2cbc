import type { Coordinates } from '@/lib/place';

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(first: Coordinates, second: Coordinates): number {
  const latSine = Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((second.lon - first.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
