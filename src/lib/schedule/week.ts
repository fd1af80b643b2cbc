import { WEEK_DAYS, type EpochDay, type ZoneRules } from '@/lib/timezone';

import { buildDayModel, type DayModel } from './day';
import type { ZonedHours } from './schema';

/** The last week that the app shows: the one that contains the date a year from today. */
export const MAX_WEEK_INDEX = 52;

/** Week 0 starts today. */
export function getWeekStart(today: EpochDay, weekIndex: number): EpochDay {
  return today + weekIndex * WEEK_DAYS;
}

/** Returns null for a date that is further from `today` than the end of the last week. */
export function getAdjacentDay(
  localDay: EpochDay,
  stepDays: 1 | -1,
  today: EpochDay,
): EpochDay | null {
  const adjacentDay = localDay + stepDays;
  return Math.abs(adjacentDay - today) < (MAX_WEEK_INDEX + 1) * WEEK_DAYS ? adjacentDay : null;
}

/** Builds the seven consecutive days from `firstDay`. */
export function buildWeekModel(
  schedule: ZonedHours,
  firstDay: EpochDay,
  zoneRules: ZoneRules,
): DayModel[] {
  return Array.from({ length: WEEK_DAYS }, (_, dayIndex) =>
    buildDayModel(schedule, firstDay + dayIndex, zoneRules),
  );
}
