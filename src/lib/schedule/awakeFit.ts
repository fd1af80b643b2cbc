import {
  DAY_MINUTES,
  formatIsoTime,
  parseIsoTime,
  wrapValue,
  type ZoneRules,
} from '@/lib/timezone';

import { DEFAULT_AWAKE_HOURS, getWallMinutes, type AwakeHours } from './hours';
import { subtractIntervals, sumIntervalMinutes } from './intervals';
import { getAwakeInterval } from './localTime';
import type { ZonedHours } from './schema';
import type { Shift } from './shifts';

export interface AwakeSuggestion {
  reason: 'containShift' | 'restoreDefault';
  hours: AwakeHours;
}

/** Minutes of `shift` that no awake range contains. */
export function getMinutesOutsideAwake(
  schedule: ZonedHours,
  shift: Shift,
  zoneRules: ZoneRules,
): number {
  const awakeIntervals = [-1, 0, 1].map((dayOffset) =>
    getAwakeInterval(schedule, shift.start.epochDay + dayOffset, zoneRules),
  );
  return sumIntervalMinutes(subtractIntervals(shift, awakeIntervals));
}

/**
 * Moves the default awake range by the smallest amount that makes it contain `shift`. The range
 * keeps its length, and so does the night's sleep, unless the shift itself is longer.
 */
function fitAwakeHours({ start, end }: Shift): AwakeHours {
  const { awakeStart, awakeEnd } = DEFAULT_AWAKE_HOURS;
  const shiftEndMinute = (end.epochDay - start.epochDay) * DAY_MINUTES + end.minuteOfDay;
  const awakeMinutes = Math.max(
    getWallMinutes(awakeStart, awakeEnd),
    shiftEndMinute - start.minuteOfDay,
  );
  const [{ startMinute }] = [0, -1, 1]
    .map((dayOffset) => {
      const defaultMinute = parseIsoTime(awakeStart) + dayOffset * DAY_MINUTES;
      const earliestMinute = Math.max(defaultMinute, shiftEndMinute - awakeMinutes);
      const clampedMinute = Math.min(earliestMinute, start.minuteOfDay);
      return { startMinute: clampedMinute, distance: Math.abs(clampedMinute - defaultMinute) };
    })
    .sort((first, second) => first.distance - second.distance);
  return {
    awakeStart: formatIsoTime(wrapValue(startMinute, DAY_MINUTES)),
    awakeEnd: formatIsoTime(wrapValue(startMinute + awakeMinutes, DAY_MINUTES)),
  };
}

/** Returns null when the awake hours of `schedule` suit `shift`. */
export function suggestAwakeHours(
  schedule: ZonedHours,
  shift: Shift,
  zoneRules: ZoneRules,
): AwakeSuggestion | null {
  const isContained = getMinutesOutsideAwake(schedule, shift, zoneRules) === 0;
  const runsPastMidnight = schedule.awakeEnd <= schedule.awakeStart;
  if (isContained && !runsPastMidnight) return null;

  if (getMinutesOutsideAwake({ ...schedule, ...DEFAULT_AWAKE_HOURS }, shift, zoneRules) === 0) {
    return { reason: 'restoreDefault', hours: DEFAULT_AWAKE_HOURS };
  }
  return isContained ? null : { reason: 'containShift', hours: fitAwakeHours(shift) };
}
