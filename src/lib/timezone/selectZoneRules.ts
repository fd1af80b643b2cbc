import { createBundledZoneRules, findZoneTable } from './bundledZoneRules';
import { createDeviceOffsetCache, type DeviceOffsetReader } from './deviceOffsets';
import { RULE_PROBES } from './probes';
import type { ZoneRules } from './types';
import { zoneData } from './zoneData';

export interface SelectedZoneRules extends ZoneRules {
  /** The source that has priority. The other one covers a zone or year that it lacks. */
  readonly source: 'bundled' | 'device';
  readonly bundledEdition: string;
  hasZone(timeZone: string, epochMs: number): boolean;
}

/** Gives priority to the device's rules if they pass every probe, else to the bundled rules. */
export function selectZoneRules(readDeviceOffset: DeviceOffsetReader): SelectedZoneRules {
  const bundledRules = createBundledZoneRules();
  const findDeviceOffset = createDeviceOffsetCache(readDeviceOffset);
  const isDeviceCurrent = RULE_PROBES.every(({ timeZone, instant }) => {
    const epochMs = Date.parse(instant);
    return readDeviceOffset(timeZone, epochMs) === bundledRules.getOffsetMinutes(timeZone, epochMs);
  });

  function getOffsetMinutes(timeZone: string, epochMs: number): number {
    const usesDevice = isDeviceCurrent || !findZoneTable(timeZone, epochMs);
    const deviceOffset = usesDevice ? findDeviceOffset(timeZone, epochMs) : null;
    return deviceOffset ?? bundledRules.getOffsetMinutes(timeZone, epochMs);
  }

  return {
    source: isDeviceCurrent ? 'device' : 'bundled',
    bundledEdition: zoneData.edition,
    getOffsetMinutes,
    getAbbreviation(timeZone, epochMs) {
      const abbreviation = bundledRules.getAbbreviation(timeZone, epochMs);
      const matchesOffset =
        abbreviation !== null &&
        getOffsetMinutes(timeZone, epochMs) === bundledRules.getOffsetMinutes(timeZone, epochMs);
      return matchesOffset ? abbreviation : null;
    },
    hasZone: (timeZone, epochMs) =>
      findZoneTable(timeZone, epochMs) !== undefined ||
      findDeviceOffset(timeZone, epochMs) !== null,
  };
}
