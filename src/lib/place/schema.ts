import * as v from 'valibot';

/** Bound on the JSON-encoded UTF-8 size of a name or region, so a schedule fits in 2,048 bytes. */
export const MAX_LABEL_BYTES = 240;
export const MAX_TIME_ZONE_LENGTH = 64;
export const MAX_RECENT_PLACES = 10;

const labelSchema = v.pipe(v.string(), v.nonEmpty(), v.maxBytes(MAX_LABEL_BYTES));

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const coordinatesSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

export const placeSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: labelSchema,
  region: v.nullable(labelSchema),
  countryCode: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  ...coordinatesSchema.entries,
  timeZone: v.pipe(v.string(), v.maxLength(MAX_TIME_ZONE_LENGTH), v.regex(/^[\w+/-]+$/)),
  source: v.picklist(['search', 'device', 'ip']),
  addedAt: timestampSchema,
});

export const recentPlacesSchema = v.pipe(v.array(placeSchema), v.maxLength(MAX_RECENT_PLACES));

export type Coordinates = v.InferOutput<typeof coordinatesSchema>;
export type Place = v.InferOutput<typeof placeSchema>;

/** The geographic part of a `Place`, without its identity and origin. */
export type PlaceDetails = Omit<Place, 'id' | 'source' | 'addedAt'>;
