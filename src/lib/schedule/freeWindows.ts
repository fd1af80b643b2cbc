import { formatZonedIso, parseIsoDate, type EpochDay, type ZoneRules } from '@/lib/timezone';

import { getIntervalMinutes, subtractIntervals } from './intervals';
import { getAwakeInterval, getTimeSpan, type TimeSpan } from './localTime';
import type { ZonedHours } from './schema';
import { listShifts } from './shifts';

const MIN_WINDOW_MINUTES = 15;

export interface FreeWindow {
  start: string;
  end: string;
  /** Elapsed time, which differs from the wall-clock length across a clock change. */
  minutes: number;
}

/** The awake range of `localDay` minus every shift, without the remainders under 15 minutes. */
export function listFreeSpans(
  schedule: ZonedHours,
  localDay: EpochDay,
  zoneRules: ZoneRules,
): TimeSpan[] {
  const awakeInterval = getAwakeInterval(schedule, localDay, zoneRules);
  return subtractIntervals(awakeInterval, listShifts(schedule, awakeInterval, zoneRules))
    .filter((interval) => getIntervalMinutes(interval) >= MIN_WINDOW_MINUTES)
    .map((interval) => getTimeSpan(schedule.currentPlace.timeZone, interval, zoneRules));
}

export function computeFreeWindows(
  schedule: ZonedHours,
  localDate: string,
  zoneRules: ZoneRules,
): FreeWindow[] {
  return listFreeSpans(schedule, parseIsoDate(localDate), zoneRules).map((span) => ({
    start: formatZonedIso(span.start),
    end: formatZonedIso(span.end),
    minutes: getIntervalMinutes(span),
  }));
}
