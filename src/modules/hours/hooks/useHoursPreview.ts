import { useNow, usePlaces, useServices } from '@/hooks';
import type { Formatter, TextContext } from '@/i18n';
import { findActiveShift, isValidHours, type HoursDraft, type Shift } from '@/lib/schedule';

export interface HoursPreview {
  context: TextContext;
  /** The ongoing or next shift of the draft. */
  shift: Shift;
}

/** Returns null while `draft` is invalid or a place is missing. */
export function useHoursPreview(draft: HoursDraft, formatter: Formatter): HoursPreview | null {
  const { basePlace, currentPlace } = usePlaces();
  const { zoneRules } = useServices();
  const nowMs = useNow();
  if (!basePlace || !currentPlace || !isValidHours(draft)) return null;
  const schedule = { ...draft, basePlace, currentPlace };
  return {
    context: { schedule, formatter, zoneRules },
    shift: findActiveShift(schedule, nowMs, zoneRules),
  };
}
