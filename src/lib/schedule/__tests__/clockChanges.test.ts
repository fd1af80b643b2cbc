import { createBundledZoneRules, formatIsoDate, formatZonedIso } from '@/lib/timezone';
import { buildSchedule, EVERY_WEEKDAY } from '@test/builders';

import { findUpcomingStartChange } from '..';

const zoneRules = createBundledZoneRules();

function summarizeNotice(overrides, now) {
  const change = findUpcomingStartChange(buildSchedule(overrides), Date.parse(now), zoneRules);
  return (
    change && [
      formatZonedIso(change.shift.start),
      change.deltaMinutes,
      ...change.causes.map((c) => `${c.slot} ${formatIsoDate(c.epochDay)} ${c.deltaMinutes}`),
    ]
  );
}

describe('New York to Lisbon', () => {
  const baseChange = ['2027-03-15T13:00+00:00', -60, 'basePlace 2027-03-14 60'];
  const localChange = ['2027-03-29T14:00+01:00', 60, 'currentPlace 2027-03-28 60'];

  it.each([
    ['2027-02-27T23:59Z', null],
    ['2027-02-28T00:00Z', baseChange],
    ['2027-03-12T15:00Z', baseChange],
    ['2027-03-15T12:59Z', baseChange],
    ['2027-03-15T13:00Z', localChange],
    ['2027-03-29T13:00Z', null],
  ])('at %s reports %j', (now, expected) => {
    expect(summarizeNotice({}, now)).toEqual(expected);
  });

  it('finds a first moved shift that is six days after the change', () => {
    expect(summarizeNotice({ workdays: [6] }, '2027-02-28T12:00Z')[0]).toBe(
      '2027-03-20T13:00+00:00',
    );
  });

  it('compares with the regular start, not with a start that a gap moved', () => {
    const overrides = { workdays: EVERY_WEEKDAY, shiftStart: '02:30' };
    const [firstNotice, secondNotice] = ['2027-03-13T12:00Z', '2027-03-14T12:00Z'].map((now) =>
      summarizeNotice(overrides, now).slice(0, 2),
    );
    expect(firstNotice).toEqual(['2027-03-14T07:00+00:00', -30]);
    expect(secondNotice).toEqual(['2027-03-15T06:30+00:00', -60]);
  });
});

it.each(['2027-03-20T12:00Z', '2027-10-25T12:00Z'])(
  'reports nothing for Berlin to Lisbon at %s',
  (now) => {
    expect(summarizeNotice({ baseZone: 'Europe/Berlin' }, now)).toBeNull();
  },
);

describe('southern hemisphere', () => {
  const baseZone = 'Australia/Sydney';

  it.each([
    ['2027-03-25T12:00Z', ['2027-04-04T17:00-06:00', 60, 'basePlace 2027-04-04 -60']],
    ['2027-09-25T12:00Z', ['2027-10-03T16:00-06:00', -60, 'basePlace 2027-10-03 60']],
  ])('reports Sydney to Mexico City at %s', (now, expected) => {
    expect(summarizeNotice({ baseZone, currentZone: 'America/Mexico_City' }, now)).toEqual(
      expected,
    );
  });

  it('reports nothing when Sydney and Santiago go back on one weekend', () => {
    const zones = { baseZone, currentZone: 'America/Santiago' };
    expect(summarizeNotice(zones, '2027-03-25T12:00Z')).toBeNull();
  });

  it('lists both causes when the changes differ in size', () => {
    const zones = { baseZone, currentZone: 'Australia/Lord_Howe' };
    expect(summarizeNotice(zones, '2027-03-25T12:00Z')).toEqual([
      '2027-04-05T09:30+10:30',
      30,
      'currentPlace 2027-04-04 -30',
      'basePlace 2027-04-04 -60',
    ]);
  });
});
