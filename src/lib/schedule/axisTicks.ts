import {
  DAY_MINUTES,
  getZonedTime,
  HOUR_MINUTES,
  resolveWallTime,
  selectInstant,
  type ZonedTime,
  type ZoneRules,
} from '@/lib/timezone';

import type { DayModel } from './day';
import { getIntervalFraction } from './intervals';
import type { ZonedHours } from './schema';

export interface AxisTick {
  /** Position in the day by elapsed time, from 0 to 1. */
  fraction: number;
  /** Local wall-clock minutes since the start of the date. The last tick has 1,440. */
  localMinute: number;
  baseTime: ZonedTime;
}

/** Lists a tick for every `stepHours` of local wall time in `day`, both ends included. */
export function listAxisTicks(
  schedule: ZonedHours,
  day: DayModel,
  stepHours: number,
  zoneRules: ZoneRules,
): AxisTick[] {
  const { timeZone } = schedule.currentPlace;
  const ticks: AxisTick[] = [];
  for (let minute = 0; minute <= DAY_MINUTES; minute += stepHours * HOUR_MINUTES) {
    const epochMs = selectInstant(resolveWallTime(timeZone, day.localDay, minute, zoneRules));
    ticks.push({
      fraction: getIntervalFraction(day.interval, epochMs),
      localMinute:
        minute < DAY_MINUTES ? getZonedTime(timeZone, epochMs, zoneRules).minuteOfDay : minute,
      baseTime: getZonedTime(schedule.basePlace.timeZone, epochMs, zoneRules),
    });
  }
  return ticks;
}
