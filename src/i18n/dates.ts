import { format } from 'date-fns/format';

import { DAY_MS, getWeekday, WEEK_DAYS, type EpochDay } from '@/lib/timezone';

import { t } from './translate';

export interface DateFormatter {
  /** "Mon 8 Mar" or "Mon, Mar 8". */
  formatDate(epochDay: EpochDay): string;
  /** "Mon 8 March" or "Mon, March 8". */
  formatLongDate(epochDay: EpochDay): string;
  /** `formatDate`, preceded by "Yesterday", "Today" or "Tomorrow" where one applies. */
  formatRelativeDate(epochDay: EpochDay, today: EpochDay): string;
  /** "14–20 Jun" or "Jun 28–Jul 4". */
  formatDateRange(firstDay: EpochDay, lastDay: EpochDay): string;
}

/** Regions that write the month before the day. */
const MONTH_FIRST_REGIONS = 'US CA PH PR GU AS MP VI UM FM MH PW JP CN TW KR HU LT MN'.split(' ');

const DAY_FIRST_PATTERNS = { date: 'EEE d MMM', long: 'EEE d MMMM', short: 'd MMM' };
const MONTH_FIRST_PATTERNS = { date: 'EEE, MMM d', long: 'EEE, MMMM d', short: 'MMM d' };

const RELATIVE_DATE_KEYS = ['date.yesterday', 'date.today', 'date.tomorrow'] as const;

/** date-fns reads host-zone fields, so the date is rebuilt at noon, which every host zone has. */
function formatEpochDay(epochDay: EpochDay, pattern: string): string {
  const date = new Date(epochDay * DAY_MS);
  return format(
    new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12),
    pattern,
  );
}

function listWeekdayNames(pattern: string): string[] {
  return Array.from({ length: WEEK_DAYS }, (_, weekday) =>
    formatEpochDay(weekday - getWeekday(0), pattern),
  );
}

/** Indexed by weekday. Sunday is 0. */
export const WEEKDAY_NAMES = { short: listWeekdayNames('EEE'), long: listWeekdayNames('EEEE') };

export function formatWeekday(epochDay: EpochDay, width: 'short' | 'long' = 'short'): string {
  return WEEKDAY_NAMES[width][getWeekday(epochDay)];
}

/** The year of `epochDay`, or null when it is the year of `today`. */
export function formatOtherYear(epochDay: EpochDay, today: EpochDay): string | null {
  const year = formatEpochDay(epochDay, 'y');
  return year === formatEpochDay(today, 'y') ? null : year;
}

export function createDateFormatter(regionCode: string | null): DateFormatter {
  const isMonthFirst = MONTH_FIRST_REGIONS.includes(regionCode ?? '');
  const patterns = isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
  const formatDate = (epochDay: EpochDay): string => formatEpochDay(epochDay, patterns.date);

  return {
    formatDate,
    formatLongDate: (epochDay) => formatEpochDay(epochDay, patterns.long),
    formatRelativeDate(epochDay, today) {
      if (Math.abs(epochDay - today) > 1) return formatDate(epochDay);
      const date = formatEpochDay(epochDay, `EEE ${patterns.short}`);
      return t(RELATIVE_DATE_KEYS[epochDay - today + 1], { date });
    },
    formatDateRange(firstDay, lastDay) {
      const isOneMonth = formatEpochDay(firstDay, 'M') === formatEpochDay(lastDay, 'M');
      const firstPattern = isOneMonth && !isMonthFirst ? 'd' : patterns.short;
      const lastPattern = isOneMonth && isMonthFirst ? 'd' : patterns.short;
      return `${formatEpochDay(firstDay, firstPattern)}–${formatEpochDay(lastDay, lastPattern)}`;
    },
  };
}
