import { HOUR_MINUTES, type EpochDay, type Interval, type ZoneRules } from '@/lib/timezone';

import {
  findStartChange,
  listClockChanges,
  type ClockChange,
  type StartChange,
} from './clockChanges';
import {
  containsInstant,
  intersectIntervals,
  subtractIntervals,
  sumIntervalMinutes,
} from './intervals';
import { listFreeSpans } from './freeWindows';
import { getAwakeInterval, getDayInterval, getTimeSpan, type TimeSpan } from './localTime';
import type { ZonedHours } from './schema';
import { findActiveShift, isWorkday, listCandidateShifts, type Shift } from './shifts';

const NIGHT_END_MINUTE = 5 * HOUR_MINUTES;

/**
 * A part of the calendar day. `carriedFree` is a free window of the previous date's awake range.
 * Awake remainders under 15 minutes belong to no segment.
 */
export type DaySegment = TimeSpan &
  (
    | { kind: 'work'; shift: Shift }
    | { kind: 'free'; freeSpan: TimeSpan }
    | { kind: 'carriedFree' | 'asleep' }
  );

export type SegmentKind = DaySegment['kind'];

export interface DayModel {
  localDay: EpochDay;
  interval: Interval;
  /** In order, each clipped to `interval`. */
  segments: DaySegment[];
  /** The shifts that start on this date, a shift wholly in a gap included. */
  startingShifts: Shift[];
  /** A shift that started on the previous date and runs into this one. */
  carriedShift: Shift | null;
  /** On a date without a start, a shift that starts before 05:00 on the next date. */
  tonightShift: Shift | null;
  /** The base date, not a workday, whose shift would start on this date. */
  baseDayOff: EpochDay | null;
  awakeSpan: TimeSpan;
  /** The free windows of this date's awake range. They can end on the next date. */
  freeSpans: TimeSpan[];
  freeMinutes: number;
  workMinutes: number;
  clockChanges: ClockChange[];
  startChanges: StartChange[];
}

/** A start before 05:00 belongs to the night of the previous date. */
export function isNightStart(shift: Shift): boolean {
  return shift.start.minuteOfDay < NIGHT_END_MINUTE;
}

export function buildDayModel(
  schedule: ZonedHours,
  localDay: EpochDay,
  zoneRules: ZoneRules,
): DayModel {
  const { timeZone } = schedule.currentPlace;
  const interval = getDayInterval(schedule, localDay, zoneRules);

  function clipIntervals<Fields>(sources: Interval[], fields: Fields): (TimeSpan & Fields)[] {
    return sources.flatMap((source) => {
      const overlap = intersectIntervals(source, interval);
      return overlap ? [{ ...getTimeSpan(timeZone, overlap, zoneRules), ...fields }] : [];
    });
  }

  function findTonightShift(): Shift | null {
    const nextShift = findActiveShift(schedule, interval.endMs, zoneRules);
    return nextShift.start.epochDay === localDay + 1 && isNightStart(nextShift) ? nextShift : null;
  }

  const startsOnDate = (shift: Shift): boolean => containsInstant(interval, shift.startMs);
  const candidates = listCandidateShifts(schedule, interval, zoneRules);
  const shifts = candidates.filter((shift) => isWorkday(schedule, shift.baseDay));
  const startingShifts = shifts.filter(startsOnDate);
  const workSegments = shifts.flatMap((shift) =>
    clipIntervals([shift], { kind: 'work' as const, shift }),
  );

  const awakeIntervals = [localDay - 1, localDay].map((epochDay) =>
    getAwakeInterval(schedule, epochDay, zoneRules),
  );
  const sleepIntervals = subtractIntervals(interval, awakeIntervals).flatMap((remainder) =>
    subtractIntervals(remainder, shifts),
  );
  const freeSpans = listFreeSpans(schedule, localDay, zoneRules);
  const previousFreeSpans = listFreeSpans(schedule, localDay - 1, zoneRules);
  const segments: DaySegment[] = [
    ...workSegments,
    ...freeSpans.flatMap((freeSpan) =>
      clipIntervals([freeSpan], { kind: 'free' as const, freeSpan }),
    ),
    ...clipIntervals(previousFreeSpans, { kind: 'carriedFree' as const }),
    ...clipIntervals(sleepIntervals, { kind: 'asleep' as const }),
  ];

  const hasStart = startingShifts.length > 0;

  return {
    localDay,
    interval,
    segments: segments.sort((first, second) => first.startMs - second.startMs),
    startingShifts,
    carriedShift: workSegments.find(({ shift }) => !startsOnDate(shift))?.shift ?? null,
    tonightShift: hasStart ? null : findTonightShift(),
    baseDayOff: hasStart ? null : (candidates.find(startsOnDate)?.baseDay ?? null),
    awakeSpan: getTimeSpan(timeZone, awakeIntervals[1], zoneRules),
    freeSpans,
    freeMinutes: sumIntervalMinutes(freeSpans),
    workMinutes: sumIntervalMinutes(workSegments),
    clockChanges: listClockChanges(schedule, interval, zoneRules),
    startChanges: startingShifts.flatMap(
      (shift) => findStartChange(schedule, shift, zoneRules) ?? [],
    ),
  };
}
