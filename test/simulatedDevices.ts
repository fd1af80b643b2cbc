import moment from 'moment-timezone';

/** A device with the bundled edition. */
export function readCurrentOffset(timeZone, epochMs) {
  return 0 - (moment.tz.zone(timeZone)?.utcOffset(epochMs) ?? NaN);
}

/** A device that reads `substitutions[timeZone]` instead of `timeZone` from `sinceMs` on. */
export function simulateDevice(substitutions, sinceMs = 0) {
  return (timeZone, epochMs) =>
    readCurrentOffset((epochMs >= sinceMs && substitutions[timeZone]) || timeZone, epochMs);
}

/** A later edition, in which Vancouver returns to UTC−8 on 2027-01-01. */
export const readNewerOffset = simulateDevice(
  { 'America/Vancouver': 'America/Los_Angeles' },
  Date.parse('2027-01-01T09:30Z'),
);
