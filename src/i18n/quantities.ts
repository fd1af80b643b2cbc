import { formatTwoDigits, HOUR_MINUTES } from '@/lib/timezone';

import { t } from './translate';

function formatSign(value: number): string {
  return value < 0 ? '−' : '+';
}

export function formatSignedInteger(value: number): string {
  return formatSign(value) + Math.abs(value);
}

function splitMinutes(signedMinutes: number): { hours: number; minutes: number } {
  const totalMinutes = Math.abs(signedMinutes);
  return { hours: Math.floor(totalMinutes / HOUR_MINUTES), minutes: totalMinutes % HOUR_MINUTES };
}

/** Formats the magnitude of `signedMinutes`: "7 h", "45 m" or "4 h 18 m". */
export function formatDuration(signedMinutes: number): string {
  const parts = splitMinutes(signedMinutes);
  if (parts.minutes === 0) return t('duration.hours', parts);
  return t(parts.hours === 0 ? 'duration.minutes' : 'duration.hoursAndMinutes', parts);
}

/** "1 h earlier" or "30 m later". */
export function formatTimeDelta(deltaMinutes: number): string {
  const duration = formatDuration(deltaMinutes);
  return t(deltaMinutes < 0 ? 'duration.earlier' : 'duration.later', { duration });
}

/** "UTC−5" or "UTC+5:45". */
export function formatUtcOffset(offsetMinutes: number): string {
  const { hours, minutes } = splitMinutes(offsetMinutes);
  const minuteSuffix = minutes === 0 ? '' : `:${formatTwoDigits(minutes)}`;
  return t('time.utcOffset', { offset: formatSign(offsetMinutes) + hours + minuteSuffix });
}

/** ":07". Offsets are whole minutes, so the second is the same in every zone. */
export function formatSeconds(epochMs: number): string {
  return `:${formatTwoDigits(new Date(epochMs).getUTCSeconds())}`;
}
