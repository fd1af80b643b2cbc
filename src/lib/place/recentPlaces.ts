import { roundCoordinates } from './coordinates';
import { MAX_RECENT_PLACES, type Place } from './schema';

const DUPLICATE_DECIMAL_COUNT = 3;
const IDENTITY_FIELDS = ['name', 'region', 'countryCode', 'timeZone'] as const;

function isDuplicatePlace(first: Place, second: Place): boolean {
  const firstPoint = roundCoordinates(first, DUPLICATE_DECIMAL_COUNT);
  const secondPoint = roundCoordinates(second, DUPLICATE_DECIMAL_COUNT);
  return (
    (firstPoint.lat === secondPoint.lat && firstPoint.lon === secondPoint.lon) ||
    IDENTITY_FIELDS.every((field) => first[field] === second[field])
  );
}

/** Returns `recentPlaces` with `place` first, without its duplicates, bounded in length. */
export function addRecentPlace(recentPlaces: readonly Place[], place: Place): Place[] {
  const otherPlaces = recentPlaces.filter((recentPlace) => !isDuplicatePlace(recentPlace, place));
  return [place, ...otherPlaces].slice(0, MAX_RECENT_PLACES);
}
