import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks';
import type { Place } from '@/lib/place';

import { locateApproximately, locateDevice, type LookupResult } from '../locatePlace';

export type LookupState = { kind: 'idle' } | { kind: 'locating' } | LookupResult;

export interface LocationLookup {
  state: LookupState;
  startDeviceLookup(): void;
  startApproximateLookup(): void;
  cancelLookup(): void;
}

const IDLE_STATE: LookupState = { kind: 'idle' };

/** Calls `onLocate` for a device place with one zone. Any other result needs the user's choice. */
export function useLocationLookup(onLocate: (place: Place) => void): LocationLookup {
  const services = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runLookup(locate: typeof locateDevice): Promise<void> {
    if (state.kind === 'locating') return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ kind: 'locating' });
    const result = await locate(services, controller.signal);
    if (controller.signal.aborted) return;

    const isCertain =
      result.kind === 'found' && result.places.length === 1 && result.places[0].source === 'device';
    setState(isCertain ? IDLE_STATE : result);
    if (isCertain) onLocate(result.places[0]);
  }

  return {
    state,
    startDeviceLookup: () => runLookup(locateDevice),
    startApproximateLookup: () => runLookup(locateApproximately),
    cancelLookup() {
      controllerRef.current?.abort();
      setState(IDLE_STATE);
    },
  };
}
