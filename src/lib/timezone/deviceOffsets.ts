import { DAY_MS, HOUR_MINUTES } from './calendar';
import { bisectTransition } from './transitions';

/** Returns the device's offset in minutes, or `NaN` for a zone that it rejects. */
export type DeviceOffsetReader = (timeZone: string, epochMs: number) => number;

/** The offsets of one UTC day. Both are null when the device has no valid value. */
interface DailyOffsets {
  transitionMs: number;
  offsetBefore: number | null;
  offsetAfter: number | null;
}

const MAX_OFFSET_MINUTES = 14 * HOUR_MINUTES;
const MISSING_OFFSETS: DailyOffsets = { transitionMs: 0, offsetBefore: null, offsetAfter: null };

function isValidOffset(offsetMinutes: number): boolean {
  return Number.isInteger(offsetMinutes) && Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES;
}

function readDailyOffsets(
  readOffset: DeviceOffsetReader,
  timeZone: string,
  startMs: number,
): DailyOffsets {
  // For a name that the runtime rejects, tzOffset parses the digits and inverts Etc/GMT±n.
  if (timeZone.startsWith('Etc/')) return MISSING_OFFSETS;

  const getOffset = (epochMs: number): number => readOffset(timeZone, epochMs);
  const endMs = startMs + DAY_MS;
  const offsetBefore = getOffset(startMs);
  const offsetAfter = getOffset(endMs);
  if (!isValidOffset(offsetBefore) || !isValidOffset(offsetAfter)) return MISSING_OFFSETS;

  const transitionMs =
    offsetBefore === offsetAfter ? endMs : bisectTransition(getOffset, startMs, endMs);
  return { transitionMs, offsetBefore, offsetAfter };
}

/** Wraps `readOffset` with validation and a cache by zone and UTC day. */
export function createDeviceOffsetCache(
  readOffset: DeviceOffsetReader,
): (timeZone: string, epochMs: number) => number | null {
  const cachesByZone = new Map<string, Map<number, DailyOffsets>>();

  return (timeZone, epochMs) => {
    let zoneCache = cachesByZone.get(timeZone);
    if (!zoneCache) {
      zoneCache = new Map();
      cachesByZone.set(timeZone, zoneCache);
    }
    const utcDay = Math.floor(epochMs / DAY_MS);
    let offsets = zoneCache.get(utcDay);
    if (!offsets) {
      offsets = readDailyOffsets(readOffset, timeZone, utcDay * DAY_MS);
      zoneCache.set(utcDay, offsets);
    }
    return epochMs < offsets.transitionMs ? offsets.offsetBefore : offsets.offsetAfter;
  };
}
