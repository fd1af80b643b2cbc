import { getLocalDay, type ClockChange, type StartChange } from '@/lib/schedule';

import { formatDuration, formatTimeDelta } from './quantities';
import { formatStartTime, type TextContext } from './shiftText';
import { t } from './translate';

function getDirection({ deltaMinutes }: ClockChange): 'forward' | 'back' {
  return deltaMinutes > 0 ? 'forward' : 'back';
}

/** "Clocks go forward 1 h in New York." */
export function describeClockChange(change: ClockChange, { schedule }: TextContext): string {
  return t(`clockChange.${getDirection(change)}`, {
    duration: formatDuration(change.deltaMinutes),
    place: schedule[change.slot].name,
  });
}

/** "From Mon 15 Mar you start at 13:00, 1 h earlier.", and the clock changes that cause it. */
export function describeStartChange(
  { shift, deltaMinutes, isSecondStart, causes }: StartChange,
  nowMs: number,
  context: TextContext,
): { title: string; detail: string } {
  const { schedule, formatter, zoneRules } = context;
  const isToday = shift.start.epochDay === getLocalDay(schedule, nowMs, zoneRules);
  const preposition = shift.dstNote === 'startInGap' ? 'On' : 'From';
  const wording = isSecondStart ? 'Twice' : preposition;
  return {
    title: t(`clockChange.start${wording}${isToday ? 'Today' : ''}`, {
      date: formatter.formatDate(shift.start.epochDay),
      time: formatStartTime(shift, context),
      change: formatTimeDelta(deltaMinutes),
    }),
    detail: causes
      .map((cause) =>
        t(`clockChange.${getDirection(cause)}On${cause.epochMs <= nowMs ? 'Past' : ''}`, {
          place: schedule[cause.slot].name,
          date: formatter.formatDate(cause.epochDay),
        }),
      )
      .join(' '),
  };
}
