import { readCurrentOffset, readNewerOffset, simulateDevice } from '@test/simulatedDevices';

import { selectZoneRules } from '..';
import { PROBED_EDITION, RULE_PROBES } from '../probes';
import { zoneData } from '../zoneData';

const JANUARY_MS = Date.parse('2027-01-11T16:00Z');

it('has probes for the bundled edition', () => {
  expect(PROBED_EDITION).toBe(zoneData.edition);
});

it.each(RULE_PROBES)('selects the bundled rules when the device fails for $timeZone', (probe) => {
  const zoneRules = selectZoneRules(simulateDevice({ [probe.timeZone]: 'Asia/Tokyo' }));
  expect(zoneRules.source).toBe('bundled');
  expect(zoneRules.getOffsetMinutes(probe.timeZone, JANUARY_MS)).toBe(
    readCurrentOffset(probe.timeZone, JANUARY_MS),
  );
});

describe('with a newer device', () => {
  const zoneRules = selectZoneRules(readNewerOffset);

  it('applies its transition to the minute', () => {
    const transitionMs = Date.parse('2027-01-01T09:30Z');
    expect(zoneRules.source).toBe('device');
    expect(zoneRules.getOffsetMinutes('America/Vancouver', transitionMs - 1)).toBe(-420);
    expect(zoneRules.getOffsetMinutes('America/Vancouver', transitionMs)).toBe(-480);
  });

  it('omits an abbreviation that belongs to another offset', () => {
    expect(zoneRules.getAbbreviation('America/Vancouver', JANUARY_MS)).toBeNull();
    expect(zoneRules.getAbbreviation('America/New_York', JANUARY_MS)).toBe('EST');
  });
});

it.each([
  ['Asia/Kolkata', NaN, 330],
  ['Asia/Kolkata', 5000, 330],
  ['Etc/GMT-10', -600, 600],
])('ignores the device offset of %s when it is %d', (rejectedZone, deviceOffset, expected) => {
  const zoneRules = selectZoneRules((timeZone, epochMs) =>
    timeZone === rejectedZone ? deviceOffset : readCurrentOffset(timeZone, epochMs),
  );
  expect(zoneRules.source).toBe('device');
  expect(zoneRules.getOffsetMinutes(rejectedZone, JANUARY_MS)).toBe(expected);
});

it('reads a zone or year that the bundle lacks from a stale device', () => {
  const zoneRules = selectZoneRules(
    simulateDevice({ 'America/Havana': 'America/New_York', 'Asia/Unlisted': 'Asia/Tokyo' }),
  );
  expect(zoneRules.source).toBe('bundled');
  expect(zoneRules.getOffsetMinutes('Asia/Unlisted', JANUARY_MS)).toBe(540);
  expect(zoneRules.getOffsetMinutes('Europe/Berlin', Date.UTC(2040, 6))).toBe(120);
  expect(zoneRules.hasZone('Asia/Unlisted', JANUARY_MS)).toBe(true);
  expect(zoneRules.hasZone('Mars/Olympus', JANUARY_MS)).toBe(false);
});

it('reads the device twice for a day without a transition', () => {
  const readOffset = jest.fn(readCurrentOffset);
  const zoneRules = selectZoneRules(readOffset);
  readOffset.mockClear();
  for (let minute = 0; minute < 100; minute++) {
    zoneRules.getOffsetMinutes('Europe/Berlin', JANUARY_MS + minute * 60_000);
  }
  expect(readOffset).toHaveBeenCalledTimes(2);
});
