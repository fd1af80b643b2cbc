import { DAY_MINUTES, formatIsoDate, formatIsoTime, MINUTE_MS, type EpochDay } from './calendar';
import type { ZoneRules } from './types';

/** An instant together with its wall time in one zone. */
export interface ZonedTime {
  epochMs: number;
  offsetMinutes: number;
  epochDay: EpochDay;
  minuteOfDay: number;
}

function applyOffset(epochMs: number, offsetMinutes: number): ZonedTime {
  const wallMinute = Math.floor(epochMs / MINUTE_MS) + offsetMinutes;
  const epochDay = Math.floor(wallMinute / DAY_MINUTES);
  return { epochMs, offsetMinutes, epochDay, minuteOfDay: wallMinute - epochDay * DAY_MINUTES };
}

export function getZonedTime(timeZone: string, epochMs: number, zoneRules: ZoneRules): ZonedTime {
  return applyOffset(epochMs, zoneRules.getOffsetMinutes(timeZone, epochMs));
}

function formatWallTime({ epochDay, minuteOfDay }: ZonedTime): string {
  return `${formatIsoDate(epochDay)}T${formatIsoTime(minuteOfDay)}`;
}

/** Formats as "2027-06-14T15:00+02:00". */
export function formatZonedIso(time: ZonedTime): string {
  const sign = time.offsetMinutes < 0 ? '-' : '+';
  return formatWallTime(time) + sign + formatIsoTime(Math.abs(time.offsetMinutes));
}

/** Formats a whole-minute `epochMs` as `Date#toISOString` does, in a fraction of its time. */
export function formatUtcIso(epochMs: number): string {
  return `${formatWallTime(applyOffset(epochMs, 0))}:00.000Z`;
}
