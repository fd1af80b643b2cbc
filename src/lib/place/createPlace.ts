import { MAX_LABEL_BYTES, type Place, type PlaceDetails } from './schema';

const MAX_UTF8_BYTES_PER_CODE_POINT = 4;
const MAX_LABEL_CODE_POINTS = MAX_LABEL_BYTES / MAX_UTF8_BYTES_PER_CODE_POINT;

/** Control characters and lone surrogates, which JSON encodes as six-byte escapes. */
function isEscapedInJson(codePoint: string): boolean {
  return codePoint < ' ' || (codePoint.length === 1 && /[\ud800-\udfff]/.test(codePoint));
}

/** Collapses white space in `label` and truncates it to `MAX_LABEL_BYTES`. */
export function normalizeLabel(label: string): string {
  return Array.from(label.replace(/\s+/g, ' ').trim())
    .filter((codePoint) => !isEscapedInJson(codePoint))
    .slice(0, MAX_LABEL_CODE_POINTS)
    .join('')
    .trim();
}

/** Returns a storable `Place`: its name and region are within the schema's length bounds. */
export function createPlace(
  details: PlaceDetails,
  source: Place['source'],
  id: string,
  nowMs: number,
): Place {
  return {
    id,
    name: normalizeLabel(details.name),
    region: normalizeLabel(details.region ?? '') || null,
    countryCode: details.countryCode,
    lat: details.lat,
    lon: details.lon,
    timeZone: details.timeZone,
    source,
    addedAt: new Date(nowMs).toISOString(),
  };
}
