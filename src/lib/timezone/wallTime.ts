import { DAY_MS, MINUTE_MS, type EpochDay } from './calendar';
import { bisectTransition } from './transitions';
import type { ZoneRules } from './types';

export type WallTimeResolution =
  | { kind: 'unambiguous'; epochMs: number }
  | { kind: 'gap'; transitionMs: number }
  | { kind: 'fold'; earlierMs: number; laterMs: number };

/** Classifies a wall time in `timeZone`: it occurs once, never (gap) or twice (fold). */
export function resolveWallTime(
  timeZone: string,
  epochDay: EpochDay,
  minuteOfDay: number,
  zoneRules: ZoneRules,
): WallTimeResolution {
  // Offsets are smaller than a day, so these two instants enclose every candidate.
  const wallMs = epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  const lowMs = wallMs - DAY_MS;
  const highMs = wallMs + DAY_MS;
  const beforeMs = wallMs - zoneRules.getOffsetMinutes(timeZone, lowMs) * MINUTE_MS;
  const afterMs = wallMs - zoneRules.getOffsetMinutes(timeZone, highMs) * MINUTE_MS;
  if (beforeMs === afterMs) return { kind: 'unambiguous', epochMs: beforeMs };

  const getOffset = (epochMs: number): number => zoneRules.getOffsetMinutes(timeZone, epochMs);
  const transitionMs = bisectTransition(getOffset, lowMs, highMs);
  const occursBefore = beforeMs < transitionMs;
  const occursAfter = afterMs >= transitionMs;
  if (occursBefore && occursAfter) return { kind: 'fold', earlierMs: beforeMs, laterMs: afterMs };
  if (!occursBefore && !occursAfter) return { kind: 'gap', transitionMs };
  return { kind: 'unambiguous', epochMs: occursBefore ? beforeMs : afterMs };
}

/** The app's policy: a gap moves forward to its first valid minute, a fold takes the earlier. */
export function selectInstant(resolution: WallTimeResolution): number {
  switch (resolution.kind) {
    case 'unambiguous':
      return resolution.epochMs;
    case 'gap':
      return resolution.transitionMs;
    case 'fold':
      return resolution.earlierMs;
  }
}
