import { DAY_MINUTES, HOUR_MINUTES, parseIsoTime } from '@/lib/timezone';

export const MIN_SHIFT_MINUTES = 15;
export const MAX_SHIFT_MINUTES = 16 * HOUR_MINUTES;
export const TIME_STEP_MINUTES = 5;

export interface WorkHours {
  /** Weekdays at the work base. Sunday is 0. */
  workdays: number[];
  shiftStart: string;
  shiftEnd: string;
}

export interface AwakeHours {
  awakeStart: string;
  awakeEnd: string;
}

/** The fields of a schedule that the hours editor sets. Times are "HH:mm". */
export interface Hours extends WorkHours, AwakeHours {
  use24h: boolean;
}

/** `Hours` during editing. On the first run the shift times are not set yet. */
export interface HoursDraft extends Omit<Hours, 'shiftStart' | 'shiftEnd'> {
  shiftStart: string | null;
  shiftEnd: string | null;
}

export type ShiftError = 'missingStart' | 'missingEnd' | 'equalTimes' | 'tooShort' | 'tooLong';

export interface HoursErrors {
  workdays: 'noWorkday' | null;
  shift: ShiftError | null;
}

export const DEFAULT_AWAKE_HOURS: AwakeHours = { awakeStart: '08:00', awakeEnd: '23:00' };

export const STANDARD_WORK_HOURS: WorkHours = {
  workdays: [1, 2, 3, 4, 5],
  shiftStart: '09:00',
  shiftEnd: '17:00',
};

/** Wall-clock minutes from `start` to `end`. An `end` at or before `start` is on the next date. */
export function getWallMinutes(start: string, end: string): number {
  const differenceMinutes = parseIsoTime(end) - parseIsoTime(start);
  return differenceMinutes > 0 ? differenceMinutes : differenceMinutes + DAY_MINUTES;
}

function findShiftError({ shiftStart, shiftEnd }: HoursDraft): ShiftError | null {
  if (shiftStart === null) return 'missingStart';
  if (shiftEnd === null) return 'missingEnd';
  if (shiftStart === shiftEnd) return 'equalTimes';
  const wallMinutes = getWallMinutes(shiftStart, shiftEnd);
  if (wallMinutes < MIN_SHIFT_MINUTES) return 'tooShort';
  return wallMinutes > MAX_SHIFT_MINUTES ? 'tooLong' : null;
}

export function validateHours(draft: HoursDraft): HoursErrors {
  return {
    workdays: draft.workdays.length === 0 ? 'noWorkday' : null,
    shift: findShiftError(draft),
  };
}

export function isValidHours(draft: HoursDraft): draft is Hours {
  return Object.values(validateHours(draft)).every((error) => error === null);
}

/** Adds `weekday` to `workdays` or removes it. The result is sorted. */
export function toggleWorkday(workdays: readonly number[], weekday: number): number[] {
  return workdays.includes(weekday)
    ? workdays.filter((workday) => workday !== weekday)
    : [...workdays, weekday].sort((first, second) => first - second);
}
