import * as v from 'valibot';

import type { Coordinates } from '@/lib/place';

import { IP_FAILURES, POSITION_FAILURES } from './fakes/location';
import { SEARCH_MODES } from './fakes/placeSearch';

const instantSchema = v.pipe(
  v.string(),
  // A query string decodes the "+" of an offset as a space.
  v.transform((text) => Date.parse(text.replace(' ', '+'))),
  v.number('expected an ISO instant'),
);

const rangeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split('-')),
  v.strictTuple([v.pipe(v.string(), v.isoTime()), v.pipe(v.string(), v.isoTime())]),
);

/** Not range-checked, so that invalid coordinates can reach the app. */
const coordinatesSchema = v.pipe(
  v.string(),
  v.includes(','),
  v.transform((text): Coordinates => {
    const [lat, lon] = text.split(',').map(parseFloat);
    return { lat, lon };
  }),
);

const parametersSchema = v.object({
  now: v.optional(instantSchema),
  baseQuery: v.optional(v.string()),
  currentQuery: v.optional(v.string()),
  shiftHours: v.optional(rangeSchema, '09:00-17:00'),
  awakeHours: v.optional(rangeSchema, '08:00-23:00'),
  workdays: v.optional(v.pipe(v.string(), v.regex(/^[0-6]{1,7}$/)), '12345'),
  use24h: v.optional(v.picklist(['true', 'false']), 'true'),
  searchMode: v.optional(v.picklist(SEARCH_MODES)),
  deviceLocation: v.optional(v.union([v.picklist(POSITION_FAILURES), coordinatesSchema])),
  ipLocation: v.optional(v.union([v.picklist(IP_FAILURES), coordinatesSchema])),
  storageFault: v.optional(v.picklist(['corrupt', 'unknown-version', 'read-error', 'write-error'])),
});

export type DevParameters = v.InferOutput<typeof parametersSchema>;

export function parseParameters(queryString: string): DevParameters {
  const result = v.safeParse(
    parametersSchema,
    Object.fromEntries(new URLSearchParams(queryString)),
  );
  if (!result.success)
    throw new RangeError(`invalid URL parameters\n${v.summarize(result.issues)}`);
  return result.output;
}
