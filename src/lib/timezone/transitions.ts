import { DAY_MS, MINUTE_MS } from './calendar';
import type { Interval, ZoneRules } from './types';

export interface Transition {
  /** The first instant of the new offset. */
  epochMs: number;
  /** Positive when clocks go forward. */
  deltaMinutes: number;
}

/**
 * Bisects for the first minute in (lowMs, highMs] whose offset differs from the one at `lowMs`.
 * The range must contain exactly one transition.
 */
export function bisectTransition(
  getOffset: (epochMs: number) => number,
  lowMs: number,
  highMs: number,
): number {
  const initialOffset = getOffset(lowMs);
  let lowMinute = Math.floor(lowMs / MINUTE_MS);
  let highMinute = Math.floor(highMs / MINUTE_MS);
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (getOffset(middleMinute * MINUTE_MS) === initialOffset) lowMinute = middleMinute;
    else highMinute = middleMinute;
  }
  return highMinute * MINUTE_MS;
}

/** Lists the offset changes in `interval`. No zone changes its offset twice in 24 hours. */
export function listTransitions(
  timeZone: string,
  interval: Interval,
  zoneRules: ZoneRules,
): Transition[] {
  const getOffset = (epochMs: number): number => zoneRules.getOffsetMinutes(timeZone, epochMs);
  const lastMs = interval.endMs - 1;
  const transitions: Transition[] = [];
  for (let lowMs = interval.startMs - 1; lowMs < lastMs; lowMs += DAY_MS) {
    const highMs = Math.min(lowMs + DAY_MS, lastMs);
    const deltaMinutes = getOffset(highMs) - getOffset(lowMs);
    if (deltaMinutes !== 0) {
      transitions.push({ epochMs: bisectTransition(getOffset, lowMs, highMs), deltaMinutes });
    }
  }
  return transitions;
}

/** Tells whether two zones have the same offset at every instant of `interval`. */
export function hasEqualOffsets(
  firstZone: string,
  secondZone: string,
  interval: Interval,
  zoneRules: ZoneRules,
): boolean {
  const isEqualAt = (epochMs: number): boolean =>
    zoneRules.getOffsetMinutes(firstZone, epochMs) ===
    zoneRules.getOffsetMinutes(secondZone, epochMs);
  return (
    isEqualAt(interval.startMs) &&
    [firstZone, secondZone].every((timeZone) =>
      listTransitions(timeZone, interval, zoneRules).every(({ epochMs }) => isEqualAt(epochMs)),
    )
  );
}
