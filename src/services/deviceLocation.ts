import * as Location from 'expo-location';
import { Linking } from 'react-native';

import {
  COARSE_DECIMAL_COUNT,
  isValidCoordinates,
  normalizeLabel,
  roundCoordinates,
  type Coordinates,
} from '@/lib/place';

import { parseCountryCode } from './countryCode';
import { runWithTimeout } from './runWithTimeout';
import type { Address, DeviceLocation, PositionFailure, PositionResult } from './types';

/** Bounds the whole request, including the time that the user spends on the permission prompt. */
export const REQUEST_TIMEOUT_MS = 120_000;
export const FIX_TIMEOUT_MS = 15_000;
export const GEOCODE_TIMEOUT_MS = 5_000;

/** In a browser, expo-location defaults `maximumAge` to Infinity, which repeats the first fix. */
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };

function createFailure(reason: PositionFailure): PositionResult {
  return { kind: 'failure', reason };
}

async function runPositionTask(
  task: (taskSignal: AbortSignal) => Promise<PositionResult>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<PositionResult> {
  const outcome = await runWithTimeout(task, timeoutMs, signal);
  if (outcome.kind === 'success') return outcome.value;
  return createFailure(outcome.kind === 'timeout' ? 'timeout' : 'error');
}

async function readFix(): Promise<PositionResult> {
  const { coords } = await Location.getCurrentPositionAsync(FIX_OPTIONS);
  const coordinates = { lat: coords.latitude, lon: coords.longitude };
  return isValidCoordinates(coordinates)
    ? { kind: 'position', coordinates }
    : createFailure('error');
}

async function requestPermissionAndFix(signal: AbortSignal): Promise<PositionResult> {
  const { status, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  const isGranted = status === Location.PermissionStatus.GRANTED;
  if (!isGranted && canAskAgain) return createFailure('denied');

  const result = isGranted
    ? await runPositionTask(readFix, FIX_TIMEOUT_MS, signal)
    : createFailure('blocked');

  // With location services off, iOS reports a permanent denial and Android offers to enable them
  // during the fix, so the services are checked only after a failure.
  if (result.kind === 'failure' && !(await Location.hasServicesEnabledAsync())) {
    return createFailure('servicesOff');
  }
  return result;
}

function selectFirstLabel(...labels: (string | null)[]): string | null {
  return labels.map((label) => normalizeLabel(label ?? '')).find(Boolean) ?? null;
}

async function fetchAddress(coordinates: Coordinates): Promise<Address | null> {
  const { lat, lon } = roundCoordinates(coordinates, COARSE_DECIMAL_COUNT);
  const [placemark] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lon });
  if (!placemark) return null;

  return {
    // `placemark.name` is not a candidate: it is usually a street address.
    name: selectFirstLabel(placemark.city, placemark.district, placemark.subregion),
    region: selectFirstLabel(placemark.region),
    countryCode: parseCountryCode(placemark.isoCountryCode),
  };
}

export const deviceLocation: DeviceLocation = {
  requestPosition: (signal) => runPositionTask(requestPermissionAndFix, REQUEST_TIMEOUT_MS, signal),
  async reverseGeocode(coordinates, signal) {
    const outcome = await runWithTimeout(
      () => fetchAddress(coordinates),
      GEOCODE_TIMEOUT_MS,
      signal,
    );
    return outcome.kind === 'success' ? outcome.value : null;
  },
  openSettings: () => Linking.openSettings(),
};
