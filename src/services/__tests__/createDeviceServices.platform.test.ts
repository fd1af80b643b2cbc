import * as v from 'valibot';

import { placeSchema } from '@/lib/place';

import packageManifest from '../../../package.json';
import { fetchMock, nativeModuleMocks, resetNativeModuleMocks } from '@test/nativeModuleMocks';
import { createDeviceServices } from '../createDeviceServices';

const NOW = '2027-06-14T01:00:00.000Z';

beforeEach(() => {
  resetNativeModuleMocks();
  delete process.env.EXPO_PUBLIC_IP_LOCATOR_URL;
});

it('makes no permission request or network request at creation', () => {
  createDeviceServices();

  expect(nativeModuleMocks.ExpoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(fetchMock).not.toHaveBeenCalled();
});

it('reports the version in app.json, which equals the one in package.json', () => {
  expect(createDeviceServices().appVersion).toBe(packageManifest.version);
});

it('uses the system clock by default', () => {
  const startMs = Date.now();
  const nowMs = createDeviceServices().clock.getNowMs();

  expect(nowMs).toBeGreaterThanOrEqual(startMs);
  expect(nowMs).toBeLessThanOrEqual(Date.now());
});

it('returns search results as valid places with distinct ids and the time of the given clock', async () => {
  const { placeSearch } = createDeviceServices({ getNowMs: () => Date.parse(NOW) });
  const places = v.parse(v.array(placeSchema), await placeSearch.search('Berlin'));

  expect(places[0]).toMatchObject({ timeZone: 'Europe/Berlin', source: 'search', addedAt: NOW });
  expect(places.length).toBeGreaterThan(1);
  expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
});

it.each([
  ['Asia/Kolkata', NOW, 330],
  ['Etc/GMT+10', NOW, -600],
  // Before the bundled range, so only the runtime has this offset.
  ['America/Sao_Paulo', '2018-01-15T00:00:00Z', -120],
])('gives the offset of %s at %s', (timeZone, instant, expectedMinutes) => {
  const { zoneRules } = createDeviceServices();
  expect(zoneRules.getOffsetMinutes(timeZone, Date.parse(instant))).toBe(expectedMinutes);
});

it('selects the IP locator by EXPO_PUBLIC_IP_LOCATOR_URL', () => {
  expect(createDeviceServices().ipLocator.method).toBe('timeZone');
  process.env.EXPO_PUBLIC_IP_LOCATOR_URL = 'https://127.0.0.1/json';
  expect(createDeviceServices().ipLocator.method).toBe('network');
});
