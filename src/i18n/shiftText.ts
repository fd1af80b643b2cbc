import type { PlaceDetails } from '@/lib/place';
import {
  crossesMidnight,
  getEndDayOffset,
  getLengthDeltaMinutes,
  getStartDayOffset,
  getTimeSpan,
  hasOneZone,
  isNightStart,
  type DayModel,
  type PlaceSlot,
  type Shift,
  type TimeSpan,
  type ZonedHours,
} from '@/lib/schedule';
import { parseIsoTime, type ZoneRules } from '@/lib/timezone';

import { formatWeekday } from './dates';
import type { Formatter } from './formatter';
import { formatDuration, formatSignedInteger } from './quantities';
import { joinText, t } from './translate';

/** What the wording of a shift depends on. `schedule` can be a draft. */
export interface TextContext {
  schedule: ZonedHours & Record<PlaceSlot, PlaceDetails>;
  formatter: Formatter;
  zoneRules: ZoneRules;
}

/** "+1 day", or null when the shift starts on its base date. */
export function formatDateBadge(shift: Shift, { schedule }: TextContext): string | null {
  const dayOffset = getStartDayOffset(shift);
  if (dayOffset === 0 || hasOneZone(schedule)) return null;
  const key = Math.abs(dayOffset) === 1 ? 'shift.badgeOneDay' : 'shift.badgeDays';
  return t(key, { offset: formatSignedInteger(dayOffset) });
}

/** "ends Tue (+1)", or null when the shift does not cross local midnight. */
export function formatEndDay(shift: Shift, { schedule }: TextContext): string | null {
  if (!crossesMidnight(shift)) return null;
  const dayOffset = getEndDayOffset(shift);
  return t(dayOffset === 0 || hasOneZone(schedule) ? 'shift.endDay' : 'shift.endDayWithOffset', {
    weekday: formatWeekday(shift.end.epochDay),
    offset: formatSignedInteger(dayOffset),
  });
}

/** "Sunday night", or null for a start from 05:00 on. */
function formatNight(shift: Shift): string | null {
  if (!isNightStart(shift)) return null;
  return t('shift.night', { weekday: formatWeekday(shift.start.epochDay - 1, 'long') });
}

/** The night that `shift` starts in and the day that it ends on. Empty for a daytime shift. */
export function formatNightNotes(shift: Shift, context: TextContext): string {
  return joinText([formatNight(shift), formatEndDay(shift, context)]);
}

/** "13:00", or "01:00 (Sunday night)" for a night start. */
export function formatStartTime(shift: Shift, { formatter }: TextContext): string {
  const time = formatter.formatTime(shift.start.minuteOfDay);
  const night = formatNight(shift);
  return night === null ? time : t('shift.nightStart', { time, night });
}

/** "Starts Mon 01:00 (Sunday night)", or null for a start from 05:00 on. */
export function describeNightStart(shift: Shift, context: TextContext): string | null {
  if (!isNightStart(shift)) return null;
  const weekday = formatWeekday(shift.start.epochDay);
  return t('shift.startsAt', { weekday, time: formatStartTime(shift, context) });
}

/** "Work starts tonight at 01:00", on the day off before a night start. */
export function describeTonightShift(
  { tonightShift }: DayModel,
  { formatter }: TextContext,
): string | null {
  if (!tonightShift) return null;
  return t('shift.startsTonight', { time: formatter.formatTime(tonightShift.start.minuteOfDay) });
}

/** "Friday’s shift runs until 06:00". */
export function describeCarriedShift(
  { carriedShift }: DayModel,
  { formatter }: TextContext,
): string | null {
  if (!carriedShift) return null;
  return t('shift.runsUntil', {
    weekday: formatWeekday(carriedShift.baseDay, 'long'),
    time: formatter.formatTime(carriedShift.end.minuteOfDay),
  });
}

export function getBaseSpan(span: TimeSpan, { schedule, zoneRules }: TextContext): TimeSpan {
  return getTimeSpan(schedule.basePlace.timeZone, span, zoneRules);
}

/** "Mon 09:00–17:00 in New York". */
export function formatAtBase(span: TimeSpan, context: TextContext): string {
  const baseSpan = getBaseSpan(span, context);
  return t('shift.atBase', {
    weekday: formatWeekday(baseSpan.start.epochDay),
    range: context.formatter.formatSpan(baseSpan),
    place: context.schedule.basePlace.name,
  });
}

/** Explains how a base clock change alters `shift`, or returns null when none does. */
export function explainShiftChange(shift: Shift, context: TextContext): string | null {
  const { schedule, formatter } = context;
  if (shift.dstNote === null) {
    const deltaMinutes = getLengthDeltaMinutes(schedule, shift);
    if (deltaMinutes === 0) return null;
    return t(deltaMinutes > 0 ? 'shift.longer' : 'shift.shorter', {
      weekday: formatWeekday(shift.baseDay, 'long'),
      duration: formatDuration(deltaMinutes),
    });
  }
  const concernsEnd = shift.dstNote === 'endInGap' || shift.dstNote === 'endInFold';
  const actualTime = getBaseSpan(shift, context)[concernsEnd ? 'end' : 'start'];
  return t(`dstNote.${shift.dstNote}`, {
    time: formatter.formatTime(parseIsoTime(concernsEnd ? schedule.shiftEnd : schedule.shiftStart)),
    actual: formatter.formatTime(actualTime.minuteOfDay),
    place: schedule.basePlace.name,
  });
}
