import { createBundledZoneRules, formatIsoDate, formatIsoTime, parseIsoDate } from '@/lib/timezone';
import { buildSchedule, EVERY_WEEKDAY } from '@test/builders';

import { buildDayModel, getIntervalMinutes, listAxisTicks } from '..';

const zoneRules = createBundledZoneRules();

const buildDay = (overrides, localDate) =>
  buildDayModel(buildSchedule(overrides), parseIsoDate(localDate), zoneRules);

const listSegmentStarts = (day) =>
  day.segments.map(({ kind, start }) => `${formatIsoTime(start.minuteOfDay)} ${kind}`);

it('pairs a local day off with the base date whose shift would start on it', () => {
  const hours = { shiftStart: '17:00', shiftEnd: '01:00' };
  const zones = { baseZone: 'America/Los_Angeles', currentZone: 'Asia/Tokyo' };
  const day = buildDay({ ...zones, ...hours }, '2027-06-14');
  expect(formatIsoDate(day.baseDayOff)).toBe('2027-06-13');
  expect(day.workMinutes).toBe(0);
});

describe('a clock change that moves the start across local midnight', () => {
  const overrides = { currentZone: 'Asia/Tokyo', workdays: EVERY_WEEKDAY, shiftStart: '10:30' };

  it('lists both shifts that start on one date', () => {
    const { startingShifts } = buildDay(overrides, '2027-03-14');
    const startTimes = startingShifts.map(({ start }) => formatIsoTime(start.minuteOfDay));
    expect(startTimes).toEqual(['00:30', '23:30']);
  });

  it('does not report a day off for the date without a start', () => {
    const day = buildDay(overrides, '2027-11-07');
    expect(day).toMatchObject({ startingShifts: [], baseDayOff: null });
    expect(formatIsoDate(day.carriedShift.baseDay)).toBe('2027-11-06');
    expect(formatIsoDate(day.tonightShift.baseDay)).toBe('2027-11-07');
  });
});

it("excludes the previous date's free window from the total", () => {
  const awakeHours = { awakeStart: '14:00', awakeEnd: '07:00' };
  const day = buildDay({ currentZone: 'Asia/Makassar', ...awakeHours }, '2027-06-15');
  expect(listSegmentStarts(day)).toEqual([
    '00:00 work',
    '05:00 carriedFree',
    '07:00 asleep',
    '14:00 free',
    '21:00 work',
  ]);
  expect(day.freeSpans.map(getIntervalMinutes)).toEqual([420, 120]);
  expect(day.freeMinutes).toBe(540);
});

it.each([
  ['09:00', true],
  ['12:55', true],
  ['13:00', false],
])('with a base start of %s, has a tonightShift: %s', (shiftStart, expected) => {
  const zones = { baseZone: 'America/Los_Angeles', currentZone: 'Asia/Tokyo' };
  expect(buildDay({ ...zones, shiftStart }, '2027-06-14').tonightShift !== null).toBe(expected);
});

it('notes a base clock change on the local date of its instant, also on a day off', () => {
  const zones = { baseZone: 'Australia/Sydney', currentZone: 'America/Mexico_City' };
  expect(buildDay(zones, '2027-04-03').clockChanges).toMatchObject([
    { slot: 'basePlace', deltaMinutes: -60, epochDay: parseIsoDate('2027-04-04') },
  ]);
  expect(buildDay(zones, '2027-04-04').clockChanges).toEqual([]);
});

it('notes the clock change of two aliases once', () => {
  const zones = { baseZone: 'Europe/Kiev', currentZone: 'Europe/Kyiv' };
  expect(buildDay(zones, '2027-03-28').clockChanges).toHaveLength(1);
});

it.each([
  ['2027-03-28', [0, 5 / 23, 11 / 23, 17 / 23, 1]],
  ['2027-10-31', [0, 7 / 25, 13 / 25, 19 / 25, 1]],
])('positions the ticks of %s by elapsed time', (localDate, expected) => {
  const ticks = listAxisTicks(buildSchedule(), buildDay({}, localDate), 6, zoneRules);
  expect(ticks.map(({ fraction }) => fraction)).toEqual(expected);
  expect(ticks.map(({ localMinute }) => localMinute)).toEqual([0, 360, 720, 1080, 1440]);
});
