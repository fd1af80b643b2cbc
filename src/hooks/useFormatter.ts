import { useMemo } from 'react';

import { createFormatter, type Formatter, type TextContext } from '@/i18n';
import { selectCommittedHours } from '@/store';

import { useAppState, useServices } from './appContext';
import { useSchedule } from './useSchedule';

/** Formats for the device's region and the saved 12/24-hour setting, or `use24hOverride`. */
export function useFormatter(use24hOverride?: boolean): Formatter {
  const options = useAppState((state) => ({
    regionCode: state.deviceSettings.regionCode,
    use24h: use24hOverride ?? selectCommittedHours(state).use24h,
  }));
  return useMemo(() => createFormatter(options), [options]);
}

/** The saved schedule, with the formatter and the zone rules. */
export function useTextContext(): TextContext {
  const schedule = useSchedule();
  const formatter = useFormatter();
  const { zoneRules } = useServices();
  return useMemo(() => ({ schedule, formatter, zoneRules }), [schedule, formatter, zoneRules]);
}
