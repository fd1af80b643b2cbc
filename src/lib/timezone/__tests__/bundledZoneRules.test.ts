import moment from 'moment-timezone';

import { createBundledZoneRules, isSameZone, parseIsoDate, resolveWallTime } from '..';
import { zoneData } from '../zoneData';

const zoneRules = createBundledZoneRules();

it('has the edition of the installed moment-timezone', () => {
  expect(zoneData.edition).toBe(moment.tz.dataVersion);
});

it('matches moment-timezone on both sides of every transition of every zone and alias', () => {
  const mismatches = moment.tz.names().flatMap((timeZone) => {
    const zone = moment.tz.zone(timeZone);
    return [Date.UTC(2025, 0), Date.UTC(2038, 0), ...zone.untils]
      .filter((epochMs) => epochMs >= Date.UTC(2025, 0) && epochMs <= Date.UTC(2038, 0))
      .flatMap((epochMs) => [epochMs - 1, epochMs])
      .filter(
        (epochMs) => zoneRules.getOffsetMinutes(timeZone, epochMs) !== -zone.utcOffset(epochMs),
      )
      .map((epochMs) => `${timeZone} ${epochMs}`);
  });
  expect(mismatches).toEqual([]);
});

it.each([
  ['America/New_York', 'EST'],
  ['America/Vancouver', 'MST'],
  ['Asia/Calcutta', 'IST'],
  ['Asia/Bangkok', null],
])('abbreviates %s in January 2027 as %s', (timeZone, expected) => {
  expect(zoneRules.getAbbreviation(timeZone, Date.UTC(2027, 0, 11))).toBe(expected);
});

it.each([
  ['constructor', Date.UTC(2027, 0)],
  ['Europe/Berlin', Date.UTC(2040, 0)],
  ['Europe/Berlin', NaN],
])('rejects %s at %d', (timeZone, epochMs) => {
  expect(() => zoneRules.getOffsetMinutes(timeZone, epochMs)).toThrow(RangeError);
});

it.each([
  ['Asia/Calcutta', 'Asia/Kolkata', true],
  ['Africa/Asmera', 'Africa/Asmara', true],
  ['Europe/Oslo', 'Europe/Berlin', false],
  ['Iceland', 'Africa/Abidjan', false],
])('treats %s and %s as one zone: %s', (firstZone, secondZone, expected) => {
  expect(isSameZone(firstZone, secondZone)).toBe(expected);
});

it.each([
  ['2027-03-14', 119, { kind: 'unambiguous', epochMs: Date.parse('2027-03-14T06:59Z') }],
  ['2027-03-14', 150, { kind: 'gap', transitionMs: Date.parse('2027-03-14T07:00Z') }],
  ['2027-03-14', 180, { kind: 'unambiguous', epochMs: Date.parse('2027-03-14T07:00Z') }],
  [
    '2027-11-07',
    60,
    {
      kind: 'fold',
      earlierMs: Date.parse('2027-11-07T05:00Z'),
      laterMs: Date.parse('2027-11-07T06:00Z'),
    },
  ],
  ['2027-11-07', 120, { kind: 'unambiguous', epochMs: Date.parse('2027-11-07T07:00Z') }],
])('classifies %s minute %i in New York', (date, minuteOfDay, expected) => {
  expect(resolveWallTime('America/New_York', parseIsoDate(date), minuteOfDay, zoneRules)).toEqual(
    expected,
  );
});
