import {
  formatUtcIso,
  formatZonedIso,
  getWeekday,
  getZonedTime,
  parseIsoDate,
  parseIsoTime,
  resolveWallTime,
  selectInstant,
  WEEK_DAYS,
  type EpochDay,
  type Interval,
  type WallTimeResolution,
  type ZoneRules,
} from '@/lib/timezone';

import { intersectIntervals, isEmptyInterval } from './intervals';
import { crossesMidnight, type TimeSpan } from './localTime';
import type { ZonedHours } from './schema';

export type DstNote = 'shiftInGap' | 'startInGap' | 'startInFold' | 'endInGap' | 'endInFold';

/** The shift of one base date. `start` and `end` are in the current zone. */
export interface Shift extends TimeSpan {
  baseDay: EpochDay;
  dstNote: DstNote | null;
}

export interface ConvertedShift {
  baseDate: string;
  startUtc: string;
  endUtc: string;
  localStart: string;
  localEnd: string;
  startDayOffset: number;
  endDayOffset: number;
  crossesMidnightLocal: boolean;
  dstNote: DstNote | null;
}

/** With one workday whose shift a gap removes, consecutive shifts are two weeks apart. */
const MAX_SEARCH_DAYS = 2 * WEEK_DAYS + 1;

function getDstNote(start: WallTimeResolution, end: WallTimeResolution): DstNote | null {
  if (start.kind !== 'unambiguous') return start.kind === 'gap' ? 'startInGap' : 'startInFold';
  if (end.kind !== 'unambiguous') return end.kind === 'gap' ? 'endInGap' : 'endInFold';
  return null;
}

export function isWorkday(schedule: ZonedHours, baseDay: EpochDay): boolean {
  return schedule.workdays.includes(getWeekday(baseDay));
}

/** Resolves the shift hours on `baseDay`, whether or not it is a workday. */
export function resolveShift(schedule: ZonedHours, baseDay: EpochDay, zoneRules: ZoneRules): Shift {
  const startMinute = parseIsoTime(schedule.shiftStart);
  const endMinute = parseIsoTime(schedule.shiftEnd);
  if (startMinute === endMinute) {
    throw new RangeError(`shiftStart and shiftEnd are both "${schedule.shiftStart}"`);
  }
  const baseZone = schedule.basePlace.timeZone;
  const endDay = endMinute < startMinute ? baseDay + 1 : baseDay;
  const startResolution = resolveWallTime(baseZone, baseDay, startMinute, zoneRules);
  const endResolution = resolveWallTime(baseZone, endDay, endMinute, zoneRules);
  const startMs = selectInstant(startResolution);
  const endMs = selectInstant(endResolution);
  return {
    baseDay,
    startMs,
    endMs,
    start: getZonedTime(schedule.currentPlace.timeZone, startMs, zoneRules),
    end: getZonedTime(schedule.currentPlace.timeZone, endMs, zoneRules),
    dstNote: startMs === endMs ? 'shiftInGap' : getDstNote(startResolution, endResolution),
  };
}

/** The local start date minus the base date, from −2 to +2. */
export function getStartDayOffset(shift: Shift): number {
  return shift.start.epochDay - shift.baseDay;
}

export function getEndDayOffset(shift: Shift): number {
  return shift.end.epochDay - shift.baseDay;
}

/** Returns null when `baseDate` is not a workday. */
export function convertShift(
  schedule: ZonedHours,
  baseDate: string,
  zoneRules: ZoneRules,
): ConvertedShift | null {
  const baseDay = parseIsoDate(baseDate);
  if (!isWorkday(schedule, baseDay)) return null;
  return serializeShift(resolveShift(schedule, baseDay, zoneRules), baseDate);
}

/** `baseDate` is `shift.baseDay` as "YYYY-MM-DD". */
export function serializeShift(shift: Shift, baseDate: string): ConvertedShift {
  return {
    baseDate,
    startUtc: formatUtcIso(shift.startMs),
    endUtc: formatUtcIso(shift.endMs),
    localStart: formatZonedIso(shift.start),
    localEnd: formatZonedIso(shift.end),
    startDayOffset: getStartDayOffset(shift),
    endDayOffset: getEndDayOffset(shift),
    crossesMidnightLocal: crossesMidnight(shift),
    dstNote: shift.dstNote,
  };
}

function getBaseDay(schedule: ZonedHours, epochMs: number, zoneRules: ZoneRules): EpochDay {
  return getZonedTime(schedule.basePlace.timeZone, epochMs, zoneRules).epochDay;
}

/** Resolves every base date whose shift hours can touch `interval`, days off included. */
export function listCandidateShifts(
  schedule: ZonedHours,
  interval: Interval,
  zoneRules: ZoneRules,
): Shift[] {
  const firstDay = getBaseDay(schedule, interval.startMs, zoneRules) - 1;
  const lastDay = getBaseDay(schedule, interval.endMs, zoneRules);
  const shifts: Shift[] = [];
  for (let baseDay = firstDay; baseDay <= lastDay; baseDay++) {
    shifts.push(resolveShift(schedule, baseDay, zoneRules));
  }
  return shifts;
}

/** Lists the workday shifts that overlap `interval`, in order. */
export function listShifts(
  schedule: ZonedHours,
  interval: Interval,
  zoneRules: ZoneRules,
): Shift[] {
  return listCandidateShifts(schedule, interval, zoneRules).filter(
    (shift) => isWorkday(schedule, shift.baseDay) && intersectIntervals(shift, interval) !== null,
  );
}

/** Steps from `firstBaseDay` by `stepDays` to the first non-empty workday shift that matches. */
export function findShift(
  schedule: ZonedHours,
  firstBaseDay: EpochDay,
  stepDays: 1 | -1,
  isMatch: (shift: Shift) => boolean,
  zoneRules: ZoneRules,
): Shift {
  for (let dayCount = 0; dayCount <= MAX_SEARCH_DAYS; dayCount++) {
    const baseDay = firstBaseDay + dayCount * stepDays;
    if (!isWorkday(schedule, baseDay)) continue;
    const shift = resolveShift(schedule, baseDay, zoneRules);
    if (!isEmptyInterval(shift) && isMatch(shift)) return shift;
  }
  throw new RangeError(`workdays [${schedule.workdays.join()}] contains no weekday from 0 to 6`);
}

/** Returns the shift that is ongoing at `nowMs`, else the next one. */
export function findActiveShift(schedule: ZonedHours, nowMs: number, zoneRules: ZoneRules): Shift {
  const firstBaseDay = getBaseDay(schedule, nowMs, zoneRules) - 1;
  return findShift(schedule, firstBaseDay, 1, (shift) => shift.endMs > nowMs, zoneRules);
}
