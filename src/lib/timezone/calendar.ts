export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 1440;
export const WEEK_DAYS = 7;
/** Length of the AM or the PM period. */
export const PERIOD_HOURS = 12;

/** A calendar date in no particular zone, as the count of days since 1970-01-01. */
export type EpochDay = number;

const EPOCH_WEEKDAY = 4;

const TWO_DIGIT_STRINGS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));

/** Formats an integer `value` from 0 to 59. */
export function formatTwoDigits(value: number): string {
  return TWO_DIGIT_STRINGS[value];
}

/** Returns `value` modulo `modulus`, in [0, modulus) for a negative `value` too. */
export function wrapValue(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

/** Sunday is 0. */
export function getWeekday(epochDay: EpochDay): number {
  return wrapValue(epochDay + EPOCH_WEEKDAY, WEEK_DAYS);
}

/** Formats as "YYYY-MM-DD". */
export function formatIsoDate(epochDay: EpochDay): string {
  const date = new Date(epochDay * DAY_MS);
  const month = TWO_DIGIT_STRINGS[date.getUTCMonth() + 1];
  return `${date.getUTCFullYear()}-${month}-${TWO_DIGIT_STRINGS[date.getUTCDate()]}`;
}

export function parseIsoDate(date: string): EpochDay {
  const epochDay = Date.parse(date) / DAY_MS;
  if (formatIsoDate(epochDay) !== date) {
    throw new RangeError(`date "${date}" is not a calendar date in the format YYYY-MM-DD`);
  }
  return epochDay;
}

/** Formats `minuteOfDay`, from 0 to 1,440, as "HH:mm". */
export function formatIsoTime(minuteOfDay: number): string {
  const minute = minuteOfDay % HOUR_MINUTES;
  return `${TWO_DIGIT_STRINGS[(minuteOfDay - minute) / HOUR_MINUTES]}:${TWO_DIGIT_STRINGS[minute]}`;
}

const minutesByIsoTime = new Map(
  Array.from({ length: DAY_MINUTES }, (_, minute) => [formatIsoTime(minute), minute]),
);

export function isIsoTime(time: string): boolean {
  return minutesByIsoTime.has(time);
}

/** Returns the minute of the day for an "HH:mm" `time`. */
export function parseIsoTime(time: string): number {
  const minuteOfDay = minutesByIsoTime.get(time);
  if (minuteOfDay === undefined) {
    throw new RangeError(`time "${time}" is not in the format HH:mm, from 00:00 to 23:59`);
  }
  return minuteOfDay;
}

export interface ClockFields {
  hour: number;
  /** From 1 to 12. */
  hour12: number;
  minute: number;
  isPm: boolean;
}

export function getClockFields(minuteOfDay: number): ClockFields {
  const hour = Math.floor((minuteOfDay % DAY_MINUTES) / HOUR_MINUTES);
  return {
    hour,
    hour12: hour % PERIOD_HOURS || PERIOD_HOURS,
    minute: minuteOfDay % HOUR_MINUTES,
    isPm: hour >= PERIOD_HOURS,
  };
}

export function getMinuteOfDay(hour: number, minute: number): number {
  return hour * HOUR_MINUTES + minute;
}

/** Lists the seven weekdays, starting at `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: WEEK_DAYS }, (_, index) => (firstWeekday + index) % WEEK_DAYS);
}

const DAYTIME_START_MINUTE = 6 * HOUR_MINUTES;
const DAYTIME_END_MINUTE = 18 * HOUR_MINUTES;

export function isDaytime(minuteOfDay: number): boolean {
  return minuteOfDay >= DAYTIME_START_MINUTE && minuteOfDay < DAYTIME_END_MINUTE;
}
