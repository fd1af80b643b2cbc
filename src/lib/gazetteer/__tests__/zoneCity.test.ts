import zoneCities from '@assets/data/zone-cities.json';

import { findNearestEntry, findZoneCity, resolveTimeZone } from '..';

it.each([
  ['America/New_York', 'New York', 'America/New_York'],
  ['America/Edmonton', 'Edmonton', 'America/Edmonton'],
  ['Asia/Calcutta', 'Kolkata', 'Asia/Kolkata'],
  ['Asia/Saigon', 'Ho Chi Minh City', 'Asia/Ho_Chi_Minh'],
  ['Atlantic/Madeira', 'Funchal', 'Atlantic/Madeira'],
])('maps %s to %s', (zoneId, name, timeZone) => {
  expect(findZoneCity(zoneId)).toMatchObject({ name, timeZone });
});

it.each(['UTC', 'GMT', 'Etc/GMT+5', 'Mars/Olympus', '', 'constructor'])(
  'returns null for %j',
  (zoneId) => {
    expect(findZoneCity(zoneId)).toBeNull();
  },
);

it('has only cities whose coordinates resolve to their zone', () => {
  expect(
    Object.entries(zoneCities).filter(([zone, { lat, lon }]) => resolveTimeZone(lat, lon) !== zone),
  ).toEqual([]);
});

it('has only zones in which findNearestEntry finds a row', () => {
  const nearestZones = Object.entries(zoneCities).map(
    ([zone, city]) => findNearestEntry(city, zone).timeZone,
  );
  expect(nearestZones).toEqual(Object.keys(zoneCities));
});
