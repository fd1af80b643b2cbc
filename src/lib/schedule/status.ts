import { DAY_MS, formatIsoDate, type ZoneRules } from '@/lib/timezone';

import { getDayInterval, getLocalDay } from './localTime';
import type { ZonedHours } from './schema';
import {
  findActiveShift,
  listShifts,
  serializeShift,
  type ConvertedShift,
  type Shift,
} from './shifts';

export type ShiftStatus = 'working' | 'upcoming' | 'ended' | 'off';

/** `activeShift` is the result of `findActiveShift` for the same `nowMs`. */
export function classifyStatus(
  schedule: ZonedHours,
  activeShift: Shift,
  nowMs: number,
  zoneRules: ZoneRules,
): ShiftStatus {
  if (activeShift.startMs <= nowMs) return 'working';
  const localDay = getLocalDay(schedule, nowMs, zoneRules);
  if (activeShift.start.epochDay === localDay || activeShift.startMs - nowMs <= DAY_MS) {
    return 'upcoming';
  }
  const dayInterval = getDayInterval(schedule, localDay, zoneRules);
  return listShifts(schedule, dayInterval, zoneRules).length > 0 ? 'ended' : 'off';
}

/** Returns the status at `nowMs` with the ongoing or next shift of non-zero length. */
export function getShiftStatus(
  schedule: ZonedHours,
  nowMs: number,
  zoneRules: ZoneRules,
): { status: ShiftStatus; shift: ConvertedShift } {
  const shift = findActiveShift(schedule, nowMs, zoneRules);
  return {
    status: classifyStatus(schedule, shift, nowMs, zoneRules),
    shift: serializeShift(shift, formatIsoDate(shift.baseDay)),
  };
}
