import { MINUTE_MS, type Interval } from '@/lib/timezone';

export function getIntervalMinutes({ startMs, endMs }: Interval): number {
  return (endMs - startMs) / MINUTE_MS;
}

export function sumIntervalMinutes(intervals: readonly Interval[]): number {
  return intervals.reduce((total, interval) => total + getIntervalMinutes(interval), 0);
}

/** Minutes from `nowMs` to `targetMs`, rounded up. */
export function getMinutesUntil(targetMs: number, nowMs: number): number {
  return Math.ceil((targetMs - nowMs) / MINUTE_MS);
}

export function isEmptyInterval({ startMs, endMs }: Interval): boolean {
  return endMs <= startMs;
}

export function containsInstant({ startMs, endMs }: Interval, epochMs: number): boolean {
  return epochMs >= startMs && epochMs < endMs;
}

/** Position of `epochMs` in `interval`: 0 at its start, 1 at its end. */
export function getIntervalFraction({ startMs, endMs }: Interval, epochMs: number): number {
  return (epochMs - startMs) / (endMs - startMs);
}

/** Returns null when the intersection is empty. */
export function intersectIntervals(first: Interval, second: Interval): Interval | null {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}

/** Returns the parts of `range` that no element of `exclusions`, sorted by `startMs`, covers. */
export function subtractIntervals(range: Interval, exclusions: readonly Interval[]): Interval[] {
  const remainders: Interval[] = [];
  let cursorMs = range.startMs;
  for (const exclusion of exclusions) {
    const overlap = intersectIntervals({ startMs: cursorMs, endMs: range.endMs }, exclusion);
    if (!overlap) continue;
    if (overlap.startMs > cursorMs) remainders.push({ startMs: cursorMs, endMs: overlap.startMs });
    cursorMs = overlap.endMs;
  }
  if (cursorMs < range.endMs) remainders.push({ startMs: cursorMs, endMs: range.endMs });
  return remainders;
}
