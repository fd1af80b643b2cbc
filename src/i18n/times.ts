import { crossesMidnight, type TimeSpan } from '@/lib/schedule';
import {
  DAY_MINUTES,
  formatIsoTime,
  formatTwoDigits,
  getClockFields,
  parseIsoTime,
  type EpochDay,
} from '@/lib/timezone';

import { formatWeekday } from './dates';
import { joinText, t } from './translate';

export interface TimeFormatter {
  readonly use24h: boolean;
  /** `period` is "AM" or "PM", or null in 24-hour mode. */
  formatTimeParts(minuteOfDay: number): { digits: string; period: string | null };
  formatTime(minuteOfDay: number): string;
  /** "06:00" or "6 AM". */
  formatCompactTime(minuteOfDay: number): string;
  /** As `formatTime`, without the ":00" of a whole hour: "06" or "6 AM". */
  formatHour(minuteOfDay: number): string;
  /** "14:00–22:00". An end at midnight reads "24:00" or "midnight". */
  formatSpan(span: TimeSpan): string;
  /** As `formatSpan`, with the weekday before the first time that is after `localDay`. */
  formatSpanFromDay(span: TimeSpan, localDay: EpochDay): string;
  /** As `formatSpan`, for two "HH:mm" strings. */
  formatHoursRange(start: string, end: string): string;
}

const NO_BREAK_SPACE = '\u00a0';

export function createTimeFormatter(use24h: boolean): TimeFormatter {
  const formatTimeParts: TimeFormatter['formatTimeParts'] = (minuteOfDay) => {
    if (use24h) return { digits: formatIsoTime(minuteOfDay), period: null };
    const { hour12, minute, isPm } = getClockFields(minuteOfDay);
    return {
      digits: `${hour12}:${formatTwoDigits(minute)}`,
      period: t(isPm ? 'time.pm' : 'time.am'),
    };
  };

  function formatTime(minuteOfDay: number): string {
    const { digits, period } = formatTimeParts(minuteOfDay);
    return joinText([digits, period], NO_BREAK_SPACE);
  }

  function formatHour(minuteOfDay: number): string {
    return formatTime(minuteOfDay).replace(':00', '');
  }

  function formatEndTime(minuteOfDay: number): string {
    if (minuteOfDay > 0) return formatTime(minuteOfDay);
    return use24h ? formatTime(DAY_MINUTES) : t('time.midnight');
  }

  function formatRange(startMinute: number, endMinute: number, endPrefix = ''): string {
    return `${formatTime(startMinute)}–${endPrefix}${formatEndTime(endMinute)}`;
  }

  return {
    use24h,
    formatTimeParts,
    formatTime,
    formatCompactTime: use24h ? formatTime : formatHour,
    formatHour,
    formatSpan: ({ start, end }) => formatRange(start.minuteOfDay, end.minuteOfDay),
    formatSpanFromDay(span, localDay) {
      const { start, end } = span;
      const startPrefix = start.epochDay > localDay ? `${formatWeekday(start.epochDay)} ` : '';
      const endPrefix = crossesMidnight(span) ? `${formatWeekday(end.epochDay)} ` : '';
      return startPrefix + formatRange(start.minuteOfDay, end.minuteOfDay, endPrefix);
    },
    formatHoursRange: (start, end) => formatRange(parseIsoTime(start), parseIsoTime(end)),
  };
}
