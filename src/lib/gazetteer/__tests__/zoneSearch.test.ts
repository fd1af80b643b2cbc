import { createBundledZoneRules } from '@/lib/timezone';
import zoneCities from '@assets/data/zone-cities.json';

import { searchGazetteer } from '..';

const zoneRules = createBundledZoneRules();

function listZones(query: string) {
  return searchGazetteer(query).map((entry) => entry.timeZone);
}

it.each([
  ['UTC', 0],
  ['UTC±0', 0],
  ['UTC+1', 60],
  ['utc + 2', 120],
  ['UTC 2', 120],
  ['GMT-5', -300],
  ['(UTC−05:00)', -300],
  ['Etc/GMT+5', -300],
  ['UTC-8', -480],
  ['ＵＴＣ＋８', 480],
  ['+5.5', 330],
  ['GMT+0545', 345],
])('leads "%s" to a place at %i minutes all year', (query, expectedOffsetMinutes) => {
  const [timeZone] = listZones(query);
  for (let month = 0; month < 12; month++) {
    expect(zoneRules.getOffsetMinutes(timeZone, Date.UTC(2027, month, 15))).toBe(
      expectedOffsetMinutes,
    );
  }
});

it('returns nothing for an offset that no place keeps', () => {
  expect(searchGazetteer('UTC+15')).toEqual([]);
});

it.each([
  ['MST', ['America/Denver', 'America/Phoenix']],
  ['IST', ['Asia/Kolkata', 'Europe/Dublin', 'Asia/Jerusalem']],
  ['CST', ['America/Chicago', 'America/Mexico_City', 'Asia/Shanghai']],
  ['GMT', ['Europe/London', 'Atlantic/Reykjavik']],
])('lists each meaning of %s', (query, expectedZones) => {
  expect(listZones(query).slice(0, expectedZones.length)).toEqual(expectedZones);
});

it.each([
  ['(GMT-08:00) Pacific Time (US & Canada)', 'America/Los_Angeles'],
  ['EST (UTC-5)', 'America/New_York'],
  ['IST Ireland', 'Europe/Dublin'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
])('reads the label "%s" as %s', (query, expectedZone) => {
  expect(listZones(query)[0]).toBe(expectedZone);
});

it('leads every zone id that has a city to that zone', () => {
  expect(Object.keys(zoneCities).filter((zone) => listZones(zone)[0] !== zone)).toEqual([]);
});
