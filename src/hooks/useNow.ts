import { useCallback, useSyncExternalStore } from 'react';

import { getLocalDay } from '@/lib/schedule';
import { MINUTE_MS, type EpochDay } from '@/lib/timezone';

import { useAppContext, useServices } from './appContext';
import { useSchedule } from './useSchedule';

/** The current instant, rounded down to `periodMs`. Re-renders once per period. */
export function useNow(periodMs: number = MINUTE_MS): number {
  const { ticker, services } = useAppContext();
  const subscribe = useCallback(
    (listener: () => void) => ticker.subscribe(periodMs, listener),
    [ticker, periodMs],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(services.clock.getNowMs() / periodMs) * periodMs,
  );
}

/** Today's date at the current place. */
export function useToday(): EpochDay {
  return getLocalDay(useSchedule(), useNow(), useServices().zoneRules);
}
