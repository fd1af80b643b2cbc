import {
  DAY_MINUTES,
  getZonedTime,
  isSameZone,
  parseIsoTime,
  resolveWallTime,
  selectInstant,
  type EpochDay,
  type Interval,
  type ZonedTime,
  type ZoneRules,
} from '@/lib/timezone';

import { getWallMinutes } from './hours';
import type { ZonedHours } from './schema';

/** An interval with the wall times of its bounds in one zone. */
export interface TimeSpan extends Interval {
  start: ZonedTime;
  end: ZonedTime;
}

export function getTimeSpan(
  timeZone: string,
  { startMs, endMs }: Interval,
  zoneRules: ZoneRules,
): TimeSpan {
  return {
    startMs,
    endMs,
    start: getZonedTime(timeZone, startMs, zoneRules),
    end: getZonedTime(timeZone, endMs, zoneRules),
  };
}

/** A span that ends at 00:00 does not cross that midnight. */
export function crossesMidnight({ start, end }: TimeSpan): boolean {
  return end.epochDay > start.epochDay && end.minuteOfDay > 0;
}

export function hasOneZone({ basePlace, currentPlace }: ZonedHours): boolean {
  return isSameZone(basePlace.timeZone, currentPlace.timeZone);
}

/** Positive when local time is ahead of base time at `epochMs`. */
export function getOffsetDifferenceMinutes(
  { basePlace, currentPlace }: ZonedHours,
  epochMs: number,
  zoneRules: ZoneRules,
): number {
  return (
    zoneRules.getOffsetMinutes(currentPlace.timeZone, epochMs) -
    zoneRules.getOffsetMinutes(basePlace.timeZone, epochMs)
  );
}

export function getLocalDay(schedule: ZonedHours, epochMs: number, zoneRules: ZoneRules): EpochDay {
  return getZonedTime(schedule.currentPlace.timeZone, epochMs, zoneRules).epochDay;
}

function resolveLocalRange(
  { currentPlace: { timeZone } }: ZonedHours,
  localDay: EpochDay,
  [startMinute, endMinute]: [number, number],
  zoneRules: ZoneRules,
): Interval {
  return {
    startMs: selectInstant(resolveWallTime(timeZone, localDay, startMinute, zoneRules)),
    endMs: selectInstant(resolveWallTime(timeZone, localDay, endMinute, zoneRules)),
  };
}

/** The calendar day `localDay`, which lasts 23 or 25 hours across a clock change. */
export function getDayInterval(
  schedule: ZonedHours,
  localDay: EpochDay,
  zoneRules: ZoneRules,
): Interval {
  return resolveLocalRange(schedule, localDay, [0, DAY_MINUTES], zoneRules);
}

/** The awake range that starts on `localDay`. */
export function getAwakeInterval(
  schedule: ZonedHours,
  localDay: EpochDay,
  zoneRules: ZoneRules,
): Interval {
  const startMinute = parseIsoTime(schedule.awakeStart);
  const endMinute = startMinute + getWallMinutes(schedule.awakeStart, schedule.awakeEnd);
  return resolveLocalRange(schedule, localDay, [startMinute, endMinute], zoneRules);
}
