import * as v from 'valibot';

import { coordinatesSchema, type Coordinates } from '@/lib/place';

import { runWithTimeout } from './runWithTimeout';
import type { IpLocator } from './types';

const DEFAULT_TIMEOUT_MS = 8_000;

/** Only a decimal string is converted, because `Number` maps null and "" to 0. */
const degreesSchema = v.union([v.number(), v.pipe(v.string(), v.decimal(), v.transform(Number))]);

const responseSchema = v.pipe(
  v.object({ latitude: degreesSchema, longitude: degreesSchema }),
  v.transform(({ latitude, longitude }) => ({ lat: latitude, lon: longitude })),
  coordinatesSchema,
  // 0, 0 lies in open sea, so it can only be a service's placeholder for an unknown address.
  v.check(({ lat, lon }) => lat !== 0 || lon !== 0),
);

async function fetchCoordinates(url: string, signal: AbortSignal): Promise<Coordinates | null> {
  const response = await fetch(url, {
    signal,
    credentials: 'omit',
    redirect: 'error',
    // A cached response would give the previous location. Expo's fetch ignores the `cache` option.
    headers: { Accept: 'application/json', 'Cache-Control': 'no-cache, no-store' },
  });
  return response.ok ? v.parse(responseSchema, await response.json()) : null;
}

/** `url` must answer a GET with JSON that has `latitude` and `longitude`. */
export function createHttpIpLocator(
  url: string,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): IpLocator {
  return {
    method: 'network',
    async locate(signal) {
      const outcome = await runWithTimeout(
        (taskSignal) => fetchCoordinates(url, taskSignal),
        timeoutMs,
        signal,
      );
      return outcome.kind === 'success' ? outcome.value : null;
    },
  };
}
