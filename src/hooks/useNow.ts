import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@/lib/timezone';

import { useAppContext } from './appContext';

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
