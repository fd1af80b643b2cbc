import type { Services, Unsubscribe } from '@/services/types';

export interface Ticker {
  /** Calls `listener` at least at each multiple of `periodMs`, and on each foreground. */
  subscribe(periodMs: number, listener: () => void): Unsubscribe;
}

/** One timer for the whole app, at the shortest subscribed period. It stops in the background. */
export function createTicker({ clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>): Ticker {
  const periodsByListener = new Map<() => void, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeLifecycle: Unsubscribe | undefined;

  function scheduleTick(): void {
    clearTimeout(timer);
    if (!lifecycle.isForeground()) return;
    const periodMs = Math.min(...periodsByListener.values());
    timer = setTimeout(handleTick, periodMs - (clock.getNowMs() % periodMs));
  }

  function handleTick(): void {
    scheduleTick();
    for (const listener of periodsByListener.keys()) listener();
  }

  return {
    subscribe(periodMs, listener) {
      if (periodsByListener.size === 0) unsubscribeLifecycle = lifecycle.subscribe(handleTick);
      periodsByListener.set(listener, periodMs);
      handleTick();
      return () => {
        periodsByListener.delete(listener);
        // A pending timer of a remaining listener is left to fire, or it would miss a boundary.
        if (periodsByListener.size > 0) return;
        clearTimeout(timer);
        unsubscribeLifecycle?.();
      };
    },
  };
}
