import { findUpcomingStartChange, resolveShift } from '@/lib/schedule';
import { createBundledZoneRules, parseIsoDate } from '@/lib/timezone';
import { buildSchedule, EVERY_WEEKDAY } from '@test/builders';

import {
  createFormatter,
  describeStartChange,
  explainShiftChange,
  formatDateBadge,
  formatDuration,
  formatEndDay,
  formatUtcOffset,
  formatWorkHours,
} from '..';

const zoneRules = createBundledZoneRules();
const ukFormatter = createFormatter({ regionCode: 'GB', use24h: true });
const usFormatter = createFormatter({ regionCode: 'US', use24h: false });

const createContext = (overrides) => ({
  schedule: buildSchedule(overrides),
  formatter: ukFormatter,
  zoneRules,
});
const formatInBoth = (formatValue) =>
  [ukFormatter, usFormatter].map((f) => formatValue(f).replaceAll('\u00a0', ' '));

it('formats durations and offsets', () => {
  expect([420, 258, 15, -345].map(formatDuration)).toEqual(['7 h', '4 h 18 m', '15 m', '5 h 45 m']);
  expect([0, -420, 345, -210].map(formatUtcOffset)).toEqual([
    'UTC+0',
    'UTC−7',
    'UTC+5:45',
    'UTC−3:30',
  ]);
});

it.each([
  ['16:00', '00:00', ['16:00–24:00', '4:00 PM–midnight']],
  ['00:00', '12:05', ['00:00–12:05', '12:00 AM–12:05 PM']],
])('formats the range from %s to %s', (start, end, expected) => {
  expect(formatInBoth((formatter) => formatter.formatHoursRange(start, end))).toEqual(expected);
});

it.each([
  ['2027-06-14', ['Mon 14 Jun', 'Mon, Jun 14'], ['14–20 Jun', 'Jun 14–20']],
  ['2027-06-28', ['Mon 28 Jun', 'Mon, Jun 28'], ['28 Jun–4 Jul', 'Jun 28–Jul 4']],
])('formats %s and its week by region', (date, expectedDates, expectedRanges) => {
  const epochDay = parseIsoDate(date);
  expect(formatInBoth((formatter) => formatter.formatDate(epochDay))).toEqual(expectedDates);
  expect(formatInBoth((formatter) => formatter.formatDateRange(epochDay, epochDay + 6))).toEqual(
    expectedRanges,
  );
});

it.each([
  [[0, 1, 2, 3, 6], 'Sat–Wed'],
  [[0, 6], 'Sat, Sun'],
  [[0, 2, 4], 'Tue, Thu, Sun'],
  [EVERY_WEEKDAY, 'Every day'],
])('summarizes the workdays %j', (workdays, expected) => {
  expect(formatWorkHours(buildSchedule({ workdays }), ukFormatter)).toBe(
    `${expected}, 09:00–17:00`,
  );
});

it.each([
  ['Pacific/Pago_Pago', 'Pacific/Kiritimati', '23:30', '+2 days', null],
  ['Pacific/Kiritimati', 'Pacific/Pago_Pago', '00:30', '−2 days', 'ends Tue (−1)'],
  ['Europe/Berlin', 'Europe/London', '00:30', '−1 day', 'ends Wed'],
  ['Asia/Calcutta', 'Asia/Kolkata', '23:30', null, 'ends Thu'],
])('labels a shift from %s in %s at %s', (baseZone, currentZone, shiftStart, badge, endDay) => {
  const context = createContext({ baseZone, currentZone, shiftStart, shiftEnd: '08:00' });
  const shift = resolveShift(context.schedule, parseIsoDate('2027-01-13'), zoneRules);
  expect([formatDateBadge(shift, context), formatEndDay(shift, context)]).toEqual([badge, endDay]);
});

it.each([
  ['2027-03-13', '18:00', '02:30', /^02:30 doesn’t exist in New York.* ends at 03:00/],
  ['2027-03-14', '02:10', '02:50', /^02:10 doesn’t exist.* skipped/],
  ['2027-11-07', '01:30', '09:00', /^01:30 happens twice.* starts at the first/],
  ['2027-11-06', '18:00', '01:15', /^01:15 happens twice.* ends at the first/],
  ['2027-11-06', '22:00', '06:00', /1 h longer/],
  ['2027-03-13', '22:00', '06:00', /1 h shorter/],
])('explains the shift of %s from %s to %s', (baseDate, shiftStart, shiftEnd, expected) => {
  const context = createContext({ shiftStart, shiftEnd });
  const shift = resolveShift(context.schedule, parseIsoDate(baseDate), zoneRules);
  expect(explainShiftChange(shift, context)).toMatch(expected);
});

it.each([
  [
    {},
    '2027-03-15T08:00Z',
    'From today you start at 13:00, 1 h earlier.',
    'New York’s clocks went forward on Sun 14 Mar.',
  ],
  [
    { workdays: EVERY_WEEKDAY, shiftStart: '02:30' },
    '2027-03-10T08:00Z',
    'On Sun 14 Mar you start at 07:00, 30 m earlier.',
    'New York’s clocks go forward on Sun 14 Mar.',
  ],
  [
    {
      baseZone: 'Europe/London',
      currentZone: 'Africa/Johannesburg',
      shiftStart: '22:00',
      shiftEnd: '06:00',
    },
    '2027-10-25T08:00Z',
    'From Tue 2 Nov you start at 00:00 (Monday night), 1 h later.',
    'London’s clocks go back on Sun 31 Oct.',
  ],
  [
    { currentZone: 'Asia/Tokyo', workdays: EVERY_WEEKDAY, shiftStart: '10:30' },
    '2027-03-13T15:10Z',
    'Today two shifts start: the second at 23:30, 1 h earlier than usual.',
    'New York’s clocks go forward on Sun 14 Mar.',
  ],
])('words the start change of %j at %s', (overrides, now, title, detail) => {
  const context = createContext(overrides);
  const change = findUpcomingStartChange(context.schedule, Date.parse(now), zoneRules);
  expect(describeStartChange(change, Date.parse(now), context)).toEqual({ title, detail });
});
