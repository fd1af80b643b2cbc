import { createBundledZoneRules, parseIsoDate } from '@/lib/timezone';
import { buildSchedule } from '@test/builders';

import { getMinutesOutsideAwake, resolveShift, suggestAwakeHours } from '..';

const zoneRules = createBundledZoneRules();

it.each([
  ['14:00-22:00', '08:00-23:00', 0, null],
  ['22:00-06:00', '08:00-23:00', 420, 'containShift 15:00-06:00'],
  ['01:00-09:00', '08:00-23:00', 420, 'containShift 01:00-16:00'],
  ['07:00-15:00', '08:00-23:00', 60, 'containShift 07:00-22:00'],
  ['16:00-00:00', '08:00-23:00', 60, 'containShift 09:00-00:00'],
  ['00:30-00:45', '08:00-23:00', 15, 'containShift 09:45-00:45'],
  ['12:00-04:00', '08:00-23:00', 300, 'containShift 12:00-04:00'],
  ['22:00-06:00', '14:00-07:00', 0, null],
  ['15:00-23:00', '15:00-06:00', 0, 'restoreDefault 08:00-23:00'],
  ['09:00-17:00', '15:00-06:00', 360, 'restoreDefault 08:00-23:00'],
  ['09:00-17:00', '06:00-21:00', 0, null],
])(
  'shift %s with awake hours %s has %i minutes outside and suggests %s',
  (shiftHours, awakeHours, expectedMinutes, expectedSuggestion) => {
    const [shiftStart, shiftEnd] = shiftHours.split('-');
    const [awakeStart, awakeEnd] = awakeHours.split('-');
    const hours = { shiftStart, shiftEnd, awakeStart, awakeEnd };
    const schedule = buildSchedule({ baseZone: 'Europe/Lisbon', ...hours });
    const shift = resolveShift(schedule, parseIsoDate('2027-01-12'), zoneRules);
    const suggestion = suggestAwakeHours(schedule, shift, zoneRules);

    expect(getMinutesOutsideAwake(schedule, shift, zoneRules)).toBe(expectedMinutes);
    expect(suggestion && `${suggestion.reason} ${Object.values(suggestion.hours).join('-')}`).toBe(
      expectedSuggestion,
    );
  },
);
