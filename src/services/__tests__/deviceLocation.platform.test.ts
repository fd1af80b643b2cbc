import { Linking } from 'react-native';

import { nativeModuleMocks, resetNativeModuleMocks } from '@test/nativeModuleMocks';
import {
  deviceLocation,
  FIX_TIMEOUT_MS,
  GEOCODE_TIMEOUT_MS,
  REQUEST_TIMEOUT_MS,
} from '../deviceLocation';

const {
  requestForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  getCurrentPositionAsync,
  reverseGeocodeAsync,
} = nativeModuleMocks.ExpoLocation;

const BALANCED_ACCURACY = 3;
const LISBON = { lat: 38.722252, lon: -9.139337 };
const GRANTED = { status: 'granted', canAskAgain: true };

let controller;

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

function requestPosition() {
  return deviceLocation.requestPosition(controller.signal);
}

function reverseGeocode() {
  return deviceLocation.reverseGeocode(LISBON, controller.signal);
}

async function expectFailure(result, reason) {
  expect(await result).toEqual({ kind: 'failure', reason });
}

beforeEach(() => {
  resetNativeModuleMocks();
  jest.useFakeTimers();
  controller = new AbortController();
});

afterEach(() => jest.useRealTimers());

describe('requestPosition', () => {
  it('returns the unrounded fix, requested uncached at balanced accuracy', async () => {
    expect(await requestPosition()).toEqual({ kind: 'position', coordinates: LISBON });
    expect(getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: BALANCED_ACCURACY,
      maximumAge: 0,
    });
  });

  it.each([
    { canAskAgain: true, hasServices: true, reason: 'denied' },
    { canAskAgain: true, hasServices: false, reason: 'denied' },
    { canAskAgain: false, hasServices: true, reason: 'blocked' },
    { canAskAgain: false, hasServices: false, reason: 'servicesOff' },
  ])('classifies a denial: %j', async ({ canAskAgain, hasServices, reason }) => {
    requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });
    hasServicesEnabledAsync.mockResolvedValue(hasServices);

    await expectFailure(requestPosition(), reason);
    expect(getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it.each([
    { hasServices: true, reason: 'error' },
    { hasServices: false, reason: 'servicesOff' },
  ])('classifies a rejected fix: %j', async ({ hasServices, reason }) => {
    getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));
    hasServicesEnabledAsync.mockResolvedValue(hasServices);
    await expectFailure(requestPosition(), reason);
  });

  it('reports an error when the permission request rejects', async () => {
    requestForegroundPermissionsAsync.mockRejectedValue(new Error('No activity'));
    await expectFailure(requestPosition(), 'error');
  });

  it.each([NaN, null, 91])('reports an error for the latitude %p', async (latitude) => {
    getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude: 0 } });
    await expectFailure(requestPosition(), 'error');
  });

  it('times out and ignores a late fix', async () => {
    const position = { coords: { latitude: 1, longitude: 2 } };
    getCurrentPositionAsync.mockReturnValue(resolveAfter(FIX_TIMEOUT_MS + 1, position));
    const result = requestPosition();

    await jest.runAllTimersAsync();
    await expectFailure(result, 'timeout');
  });

  it.each([
    [FIX_TIMEOUT_MS * 2, { kind: 'position' }],
    [REQUEST_TIMEOUT_MS + 1, { reason: 'timeout' }],
  ])('after a permission prompt of %i ms returns %j', async (promptMs, expected) => {
    requestForegroundPermissionsAsync.mockReturnValue(resolveAfter(promptMs, GRANTED));
    const result = requestPosition();

    await jest.runAllTimersAsync();
    expect(await result).toMatchObject(expected);
  });

  it('settles on abort and takes no fix after a late grant', async () => {
    requestForegroundPermissionsAsync.mockReturnValue(resolveAfter(1_000, GRANTED));
    const result = requestPosition();

    controller.abort();
    await expectFailure(result, 'error');
    await jest.runAllTimersAsync();
    expect(getCurrentPositionAsync).not.toHaveBeenCalled();
  });
});

describe('reverseGeocode', () => {
  const emptyPlacemark = {
    name: '12 Rua Augusta',
    city: null,
    district: null,
    subregion: null,
    region: null,
    isoCountryCode: null,
  };

  it('sends coordinates rounded to 2 decimals', async () => {
    expect(await reverseGeocode()).toEqual({ name: 'Lisbon', region: 'Lisbon', countryCode: 'PT' });
    expect(reverseGeocodeAsync).toHaveBeenCalledWith({ latitude: 38.72, longitude: -9.14 });
  });

  it.each([
    [{}, {}],
    [{ city: ' Las  Palmas\n', district: 'Vegueta' }, { name: 'Las Palmas' }],
    [{ city: ' ', district: 'Canggu', subregion: 'Badung' }, { name: 'Canggu' }],
    [{ subregion: 'Badung', region: '' }, { name: 'Badung' }],
    [{ region: 'Bali' }, { region: 'Bali' }],
    [{ isoCountryCode: 'id' }, { countryCode: 'ID' }],
    [{ isoCountryCode: 'IDN' }, {}],
  ])('maps the partial placemark %j to %j', async (fields, expectedFields) => {
    reverseGeocodeAsync.mockResolvedValue([{ ...emptyPlacemark, ...fields }]);
    expect(await reverseGeocode()).toEqual({
      name: null,
      region: null,
      countryCode: null,
      ...expectedFields,
    });
  });

  it.each([
    ['finds nothing', async () => []],
    ['rejects', () => Promise.reject(new Error('Geocoder is not running'))],
    ['replies late', () => resolveAfter(GEOCODE_TIMEOUT_MS + 1, [emptyPlacemark])],
  ])('returns null when the geocoder %s', async (_, implementation) => {
    reverseGeocodeAsync.mockImplementation(implementation);
    const address = reverseGeocode();

    await jest.runAllTimersAsync();
    expect(await address).toBeNull();
  });

  it('sends nothing after an abort', async () => {
    controller.abort();
    expect(await reverseGeocode()).toBeNull();
    expect(reverseGeocodeAsync).not.toHaveBeenCalled();
  });
});

it('opens the system settings', async () => {
  await deviceLocation.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
