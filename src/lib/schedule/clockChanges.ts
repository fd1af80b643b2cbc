import {
  DAY_MINUTES,
  getZonedTime,
  listTransitions,
  type EpochDay,
  type Interval,
  type Transition,
  type ZoneRules,
} from '@/lib/timezone';

import { getWallMinutes } from './hours';
import { getIntervalMinutes, isEmptyInterval } from './intervals';
import { getDayInterval, getLocalDay, hasOneZone } from './localTime';
import { PLACE_SLOTS, type PlaceSlot, type ZonedHours } from './schema';
import { findActiveShift, findShift, getStartDayOffset, type Shift } from './shifts';

const NOTICE_DAYS = 14;

export interface ClockChange extends Transition {
  slot: PlaceSlot;
  /** The date of the change in the zone where it happens. */
  epochDay: EpochDay;
}

/** The first shift whose local start time a clock change moves. */
export interface StartChange {
  shift: Shift;
  /** Negative when the shift starts earlier. */
  deltaMinutes: number;
  /** The move crosses midnight backwards, so the previous shift starts on the same local date. */
  isSecondStart: boolean;
  causes: ClockChange[];
}

/** Lists the clock changes of both places in `interval`, in order. One zone is listed once. */
export function listClockChanges(
  schedule: ZonedHours,
  interval: Interval,
  zoneRules: ZoneRules,
): ClockChange[] {
  return (hasOneZone(schedule) ? (['currentPlace'] as const) : PLACE_SLOTS)
    .flatMap((slot) => {
      const { timeZone } = schedule[slot];
      return listTransitions(timeZone, interval, zoneRules).map((transition) => ({
        ...transition,
        slot,
        epochDay: getZonedTime(timeZone, transition.epochMs, zoneRules).epochDay,
      }));
    })
    .sort((first, second) => first.epochMs - second.epochMs);
}

/** Elapsed minus wall-clock length of `shift`, which a base clock change makes non-zero. */
export function getLengthDeltaMinutes(schedule: ZonedHours, shift: Shift): number {
  return getIntervalMinutes(shift) - getWallMinutes(schedule.shiftStart, schedule.shiftEnd);
}

/** The last shift before `shift` that has the regular start time; a gap moves a start once. */
function findReferenceShift(schedule: ZonedHours, shift: Shift, zoneRules: ZoneRules): Shift {
  const hasRegularStart = ({ dstNote }: Shift): boolean => dstNote !== 'startInGap';
  return findShift(schedule, shift.baseDay - 1, -1, hasRegularStart, zoneRules);
}

function getRelativeStartMinute(shift: Shift): number {
  return getStartDayOffset(shift) * DAY_MINUTES + shift.start.minuteOfDay;
}

/** Returns null when `shift` starts at the same local time as the shifts before it. */
export function findStartChange(
  schedule: ZonedHours,
  shift: Shift,
  zoneRules: ZoneRules,
): StartChange | null {
  const referenceShift = findReferenceShift(schedule, shift, zoneRules);
  const deltaMinutes = getRelativeStartMinute(shift) - getRelativeStartMinute(referenceShift);
  if (deltaMinutes === 0 || isEmptyInterval(shift)) return null;
  const interval = { startMs: referenceShift.startMs + 1, endMs: shift.startMs + 1 };
  return {
    shift,
    deltaMinutes,
    isSecondStart: shift.start.epochDay === referenceShift.start.epochDay,
    causes: listClockChanges(schedule, interval, zoneRules),
  };
}

/** Returns the earliest moved shift after `nowMs` whose clock change is at most 14 days away. */
export function findUpcomingStartChange(
  schedule: ZonedHours,
  nowMs: number,
  zoneRules: ZoneRules,
): StartChange | null {
  const lastDay = getLocalDay(schedule, nowMs, zoneRules) + NOTICE_DAYS;
  const horizonMs = getDayInterval(schedule, lastDay, zoneRules).endMs;
  let shift = findActiveShift(schedule, nowMs, zoneRules);
  for (;;) {
    const change = shift.startMs > nowMs ? findStartChange(schedule, shift, zoneRules) : null;
    if (change) return change.causes[0].epochMs < horizonMs ? change : null;
    if (shift.startMs >= horizonMs) return null;
    shift = findActiveShift(schedule, shift.endMs, zoneRules);
  }
}
