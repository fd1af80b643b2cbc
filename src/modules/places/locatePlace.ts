import { formatZoneName, t } from '@/i18n';
import { findNearestEntry, listTimeZoneCandidates } from '@/lib/gazetteer';
import {
  COARSE_DECIMAL_COUNT,
  roundCoordinates,
  type Coordinates,
  type Place,
  type PlaceDetails,
} from '@/lib/place';
import type { PositionFailure, Services } from '@/services/types';

export type LookupFailure = PositionFailure | 'noZone' | 'noApproximate';

/** `places` has one element for each candidate time zone: two near a zone border. */
export type LookupResult =
  { kind: 'found'; places: Place[] } | { kind: 'failure'; reason: LookupFailure };

/** Resolves zones from the exact `coordinates`, and keeps only rounded ones. */
function listCandidates({ clock, zoneRules }: Services, coordinates: Coordinates): PlaceDetails[] {
  return listTimeZoneCandidates(coordinates, clock.getNowMs(), zoneRules).map((timeZone) => ({
    ...findNearestEntry(coordinates, timeZone),
    ...roundCoordinates(coordinates, COARSE_DECIMAL_COUNT),
    timeZone,
  }));
}

export async function locateDevice(services: Services, signal: AbortSignal): Promise<LookupResult> {
  const position = await services.deviceLocation.requestPosition(signal);
  if (position.kind === 'failure') return position;
  const candidates = listCandidates(services, position.coordinates);
  if (candidates.length === 0) return { kind: 'failure', reason: 'noZone' };

  const address = await services.deviceLocation.reverseGeocode(position.coordinates, signal);
  const places = candidates.map((candidate) => {
    const details = {
      ...candidate,
      name: address?.name ?? t('location.unnamed', { zone: formatZoneName(candidate.timeZone) }),
      region: address?.region ?? null,
      countryCode: address?.countryCode ?? candidate.countryCode,
    };
    return services.createPlace(details, 'device');
  });
  return { kind: 'found', places };
}

export async function locateApproximately(
  services: Services,
  signal: AbortSignal,
): Promise<LookupResult> {
  const coordinates = await services.ipLocator.locate(signal);
  if (!coordinates) return { kind: 'failure', reason: 'noApproximate' };
  const places = listCandidates(services, coordinates).map((details) =>
    services.createPlace(details, 'ip'),
  );
  return places.length > 0 ? { kind: 'found', places } : { kind: 'failure', reason: 'noZone' };
}
