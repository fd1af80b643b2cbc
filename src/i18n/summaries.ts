import { getCountryName } from '@/lib/gazetteer';
import type { PlaceDetails } from '@/lib/place';
import type { DayModel, TimeSpan, WorkHours } from '@/lib/schedule';
import { listWeekdays, WEEK_DAYS } from '@/lib/timezone';

import { formatWeekday, WEEKDAY_NAMES } from './dates';
import type { Formatter } from './formatter';
import { formatDuration } from './quantities';
import { joinText, t } from './translate';

const MIN_RANGE_DAYS = 3;
const MONDAY = 1;

/** "Mon–Fri", "Sat–Wed", "Mon, Wed" or "Every day". */
function formatWorkdays(workdays: readonly number[]): string {
  if (workdays.length === WEEK_DAYS) return t('hours.everyDay');
  const isWorkday = (weekday: number): boolean => workdays.includes(weekday);
  const consecutiveDays = workdays
    .map((firstWeekday) => listWeekdays(firstWeekday).slice(0, workdays.length))
    .find((weekdays) => weekdays.every(isWorkday));
  const names = (consecutiveDays ?? listWeekdays(MONDAY).filter(isWorkday)).map(
    (weekday) => WEEKDAY_NAMES.short[weekday],
  );
  const isRange = consecutiveDays && names.length >= MIN_RANGE_DAYS;
  return isRange ? `${names[0]}–${names[names.length - 1]}` : names.join(', ');
}

/** "Mon–Fri, 09:00–17:00". */
export function formatWorkHours(hours: WorkHours, formatter: Formatter): string {
  const range = formatter.formatHoursRange(hours.shiftStart, hours.shiftEnd);
  return `${formatWorkdays(hours.workdays)}, ${range}`;
}

/** "Cantabria, Spain" for `field` "region"; "Santander, Spain" for "name". */
export function formatWithCountry(place: PlaceDetails, field: 'name' | 'region'): string {
  const countryName = getCountryName(place.countryCode);
  return joinText([place[field] !== countryName && place[field], countryName], ', ');
}

export function formatFreeTotal({ freeMinutes }: DayModel): string {
  return freeMinutes > 0
    ? t('segment.freeTotal', { duration: formatDuration(freeMinutes) })
    : t('segment.noFreeTime');
}

/** The text equivalent of a bar or timeline: "Asleep 00:00–08:00, Free 08:00–14:00, …". */
export function describeSegments({ segments }: DayModel, formatter: Formatter): string {
  return segments
    .map((segment) => `${t(`segment.${segment.kind}`)} ${formatter.formatSpan(segment)}`)
    .join(', ');
}

/** "left from Monday", for a `span` of the previous date's awake range. */
export function formatWindowOrigin({ start }: TimeSpan): string {
  return t('segment.leftFrom', { weekday: formatWeekday(start.epochDay - 1, 'long') });
}

/** "America/New York". */
export function formatZoneName(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}
