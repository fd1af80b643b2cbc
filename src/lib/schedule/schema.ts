import * as v from 'valibot';

import { placeSchema, timestampSchema, type Place } from '@/lib/place';
import { isIsoTime, WEEK_DAYS } from '@/lib/timezone';

import { isValidHours, type AwakeHours, type WorkHours } from './hours';

export const SCHEDULE_VERSION = 1;

const timeSchema = v.custom<string>((time) => typeof time === 'string' && isIsoTime(time));
const weekdaySchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.ltValue(WEEK_DAYS));

export const scheduleSchema = v.pipe(
  v.object({
    version: v.literal(SCHEDULE_VERSION),
    basePlace: placeSchema,
    currentPlace: placeSchema,
    workdays: v.pipe(v.array(weekdaySchema), v.maxLength(WEEK_DAYS)),
    shiftStart: timeSchema,
    shiftEnd: timeSchema,
    awakeStart: timeSchema,
    awakeEnd: timeSchema,
    use24h: v.boolean(),
    showSeconds: v.boolean(),
    updatedAt: timestampSchema,
  }),
  v.check((schedule) => isValidHours(schedule)),
);

export type Schedule = v.InferOutput<typeof scheduleSchema>;

export const PLACE_SLOTS = ['basePlace', 'currentPlace'] as const;
export type PlaceSlot = (typeof PLACE_SLOTS)[number];

/** The part of a `Schedule` that the calculations read. */
export type ZonedHours = WorkHours & AwakeHours & Record<PlaceSlot, Pick<Place, 'timeZone'>>;
