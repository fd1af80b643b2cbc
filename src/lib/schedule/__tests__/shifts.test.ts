import { createBundledZoneRules } from '@/lib/timezone';
import { buildSchedule, EVERY_WEEKDAY } from '@test/builders';

import { convertShift, getShiftStatus, validateHours } from '..';

const zoneRules = createBundledZoneRules();

describe('convertShift', () => {
  it.each([
    ['2027-03-14', '02:30', '10:00', 'startInGap'],
    ['2027-03-13', '18:00', '02:30', 'endInGap'],
    ['2027-03-14', '02:30', '03:00', 'shiftInGap'],
    ['2027-11-07', '01:30', '09:00', 'startInFold'],
    ['2027-11-06', '18:00', '01:00', 'endInFold'],
    ['2027-11-06', '22:00', '06:00', null],
  ])('gives %s %s–%s in New York the dstNote %s', (baseDate, shiftStart, shiftEnd, dstNote) => {
    const schedule = buildSchedule({ workdays: EVERY_WEEKDAY, shiftStart, shiftEnd });
    expect(convertShift(schedule, baseDate, zoneRules).dstNote).toBe(dstNote);
  });

  it.each([
    ['Europe/Athens', { endDayOffset: 1, crossesMidnightLocal: false }],
    ['Asia/Dubai', { endDayOffset: 1, crossesMidnightLocal: true }],
    ['Europe/Berlin', { endDayOffset: 0, crossesMidnightLocal: false }],
  ])('treats the end in %s as exclusive', (currentZone, expected) => {
    expect(convertShift(buildSchedule({ currentZone }), '2027-01-15', zoneRules)).toMatchObject(
      expected,
    );
  });

  it.each(['2027-02-30', '2027-6-14', '2027-06-14T00:00Z', '14/06/2027', ''])(
    'rejects baseDate "%s"',
    (baseDate) => {
      expect(() => convertShift(buildSchedule(), baseDate, zoneRules)).toThrow(`"${baseDate}"`);
    },
  );

  it.each([
    [{ shiftStart: '9:00' }, 'time "9:00"'],
    [{ shiftEnd: '09:00' }, 'both "09:00"'],
    [{ currentZone: 'Mars/Olympus' }, 'timeZone "Mars/Olympus"'],
  ])('rejects %j', (overrides, message) => {
    expect(() => convertShift(buildSchedule(overrides), '2027-06-14', zoneRules)).toThrow(message);
  });
});

describe('getShiftStatus', () => {
  it('skips a shift that lies wholly in a gap', () => {
    const schedule = buildSchedule({ workdays: [0], shiftStart: '02:10', shiftEnd: '02:50' });
    const { shift } = getShiftStatus(schedule, Date.parse('2027-03-07T08:00Z'), zoneRules);
    expect(shift.baseDate).toBe('2027-03-21');
  });

  it('rejects an empty workdays list', () => {
    const schedule = buildSchedule({ workdays: [] });
    expect(() => getShiftStatus(schedule, Date.UTC(2027, 0), zoneRules)).toThrow('workdays []');
  });
});

describe('validateHours', () => {
  it.each([
    [null, '17:00', 'missingStart'],
    ['09:00', null, 'missingEnd'],
    ['09:00', '09:00', 'equalTimes'],
    ['23:55', '00:05', 'tooShort'],
    ['23:55', '00:10', null],
    ['16:00', '08:00', null],
    ['16:00', '08:05', 'tooLong'],
  ])('gives %s–%s the error %s', (shiftStart, shiftEnd, expected) => {
    expect(validateHours(buildSchedule({ shiftStart, shiftEnd })).shift).toBe(expected);
  });

  it('requires a workday', () => {
    expect(validateHours(buildSchedule({ workdays: [] })).workdays).toBe('noWorkday');
  });
});
