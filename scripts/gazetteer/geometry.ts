import {
  getDistanceKm,
  KM_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from '@/lib/gazetteer/distance';
import type { Coordinates } from '@/lib/place';

/** Returns the element of the short, unsorted `candidates` that is nearest to `point`. */
export function selectNearest<Candidate extends Coordinates>(
  candidates: readonly Candidate[] | undefined,
  point: Coordinates,
  maxDistanceKm: number,
): Candidate | undefined {
  const distancesKm = candidates?.map((candidate) => getDistanceKm(candidate, point)) ?? [];
  const minDistanceKm = Math.min(...distancesKm);
  return minDistanceKm <= maxDistanceKm
    ? candidates?.[distancesKm.indexOf(minDistanceKm)]
    : undefined;
}

/** Returns the point at a short `distanceKm` from `origin`, with bearing 0 to the north. */
export function translatePoint(
  origin: Coordinates,
  distanceKm: number,
  bearingRadians: number,
): Coordinates {
  const distanceDegrees = distanceKm / KM_PER_LATITUDE_DEGREE;
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const lon = origin.lon + (distanceDegrees * Math.sin(bearingRadians)) / lonScale;
  return {
    lat: origin.lat + distanceDegrees * Math.cos(bearingRadians),
    lon: ((lon + 540) % 360) - 180,
  };
}

export function listRingPoints(
  center: Coordinates,
  radiusKm: number,
  pointCount: number,
): Coordinates[] {
  return Array.from({ length: pointCount }, (_, index) =>
    translatePoint(center, radiusKm, (2 * Math.PI * index) / pointCount),
  );
}
