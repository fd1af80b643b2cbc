import { getDistanceKm, KM_PER_LATITUDE_DEGREE } from '@/lib/gazetteer/distance';
import { MAX_ROW_DISTANCE_KM } from '@/lib/gazetteer/zoneLookup';
import type { Coordinates } from '@/lib/place';

import { selectMisresolved } from './borderTowns';
import { encodeRows } from './encodeRows';
import { listRingPoints } from './geometry';
import { labelPoints, type ZonedPoint } from './referenceZones';
import { createTown, type Town } from './town';

const PROBE_RADII_KM = [0.4, 0.8, 1.2, 1.6, 2];
const PROBE_SPACING_KM = 0.4;
const PASS_COUNT = 2;

function listProbes(town: Town): ZonedPoint[] {
  const points = PROBE_RADII_KM.flatMap((radiusKm) =>
    listRingPoints(town, radiusKm, Math.round((2 * Math.PI * radiusKm) / PROBE_SPACING_KM)),
  );
  return [town, ...labelPoints(points)];
}

function selectRowsInRadius(rowTowns: readonly Town[], center: Coordinates): Town[] {
  const searchRadiusKm = MAX_ROW_DISTANCE_KM + Math.max(...PROBE_RADII_KM);
  const searchRadiusDegrees = searchRadiusKm / KM_PER_LATITUDE_DEGREE;
  return rowTowns.filter(
    (town) =>
      Math.abs(town.lat - center.lat) <= searchRadiusDegrees &&
      getDistanceKm(town, center) <= searchRadiusKm,
  );
}

/** Turns one misresolved probe at a time into an anchor, until all `probes` resolve correctly. */
function selectAnchors(nearbyRows: readonly Town[], probes: readonly ZonedPoint[]): Town[] {
  const anchors: Town[] = [];
  const remainingProbes = new Set(probes);
  for (;;) {
    const misresolvedProbes = selectMisresolved(encodeRows([...nearbyRows, ...anchors]).rows, [
      ...remainingProbes,
    ]);
    if (misresolvedProbes.length === 0) {
      return anchors;
    }
    const probe = misresolvedProbes[misresolvedProbes.length >> 1];
    const { lat, lon, timeZone } = probe;
    anchors.push(createTown({ name: '', region: null, countryCode: '', lat, lon, timeZone }));
    remainingProbes.delete(probe);
  }
}

/**
 * Returns anchors: unnamed rows that move the line between two rows' zones onto the real boundary,
 * in the surroundings of each of `boundaryTowns`. An anchor of one town can capture probes of
 * another, which the next pass corrects.
 */
export function listAnchors(rowTowns: readonly Town[], boundaryTowns: readonly Town[]): Town[] {
  const probeSets = boundaryTowns.map(listProbes);
  const rowsInRadius = probeSets.map(([town]) => selectRowsInRadius(rowTowns, town));
  const anchors: Town[] = [];
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    probeSets.forEach((probes, index) => {
      const nearbyRows = [...rowsInRadius[index], ...selectRowsInRadius(anchors, probes[0])];
      anchors.push(...selectAnchors(nearbyRows, probes));
    });
  }
  return anchors;
}
