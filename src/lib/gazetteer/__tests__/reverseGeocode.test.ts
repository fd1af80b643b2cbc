import * as fc from 'fast-check';

import { createBundledZoneRules } from '@/lib/timezone';

import { encodeRows } from '../../../../scripts/gazetteer/encodeRows';
import { listRingPoints } from '../../../../scripts/gazetteer/geometry';
import { createTown } from '../../../../scripts/gazetteer/town';
import zoneCases from '../../../../test/fixtures/zone-cases.json';
import { findNearestEntry, listTimeZoneCandidates, resolveTimeZone } from '..';
import { getDistanceKm } from '../distance';
import { findNearestRow } from '../nearestRow';
import { readCoordinates } from '../rowTable';

const NOW_MS = Date.parse('2027-01-11T12:00Z');
const TORNIO = { lat: 65.84811, lon: 24.14662 };
const zoneRules = createBundledZoneRules();

describe('resolveTimeZone', () => {
  it.each(zoneCases.cases)(
    'resolves $name to $expectedTimeZone',
    ({ lat, lon, expectedTimeZone }) => {
      expect(resolveTimeZone(lat, lon)).toBe(expectedTimeZone);
    },
  );

  it.each([
    ['the Australian outback', -25, 124, 'Australia/Perth'],
    ['the Pacific Ocean', 10, -135, 'Etc/GMT+9'],
    ['Ürümqi', 43.8, 87.6, 'Asia/Shanghai'],
    ['the Taklamakan Desert', 39, 83, 'Asia/Shanghai'],
  ])('resolves %s', (_name, lat, lon, expectedZone) => {
    expect(resolveTimeZone(lat, lon)).toBe(expectedZone);
  });

  it.each([
    [90, 0],
    [-90, 0],
    [0, 180],
    [0, -180],
  ])('resolves the extreme point %d, %d', (lat, lon) => {
    expect(resolveTimeZone(lat, lon)).toMatch(/^\w+\//);
  });

  it.each([NaN, Infinity, null, undefined, '10', 180.01, -180.01])(
    'returns null for the coordinate %p',
    (value) => {
      expect(resolveTimeZone(value as number, 0)).toBeNull();
      expect(resolveTimeZone(0, value as number)).toBeNull();
    },
  );
});

describe('listTimeZoneCandidates', () => {
  it.each([
    ['invalid coordinates', 91, 0, []],
    ['methods that agree', 38.72, -9.13, ['Europe/Lisbon']],
    ['different zones with equal offsets', 41.9027, 12.4541, ['Europe/Vatican']],
    ['offsets that differ now', TORNIO.lat, TORNIO.lon, ['Europe/Helsinki', 'Europe/Stockholm']],
    [
      'offsets that differ later in the year',
      -45.57524,
      -72.06619,
      ['America/Coyhaique', 'America/Santiago'],
    ],
  ])('handles %s', (_name, lat, lon, expectedZones) => {
    expect(listTimeZoneCandidates({ lat, lon }, NOW_MS, zoneRules)).toEqual(expectedZones);
  });

  it('offers Spanish time on Isla Canela, whose nearest town is in Portugal', () => {
    expect(listTimeZoneCandidates({ lat: 37.178, lon: -7.37 }, NOW_MS, zoneRules)).toContain(
      'Europe/Madrid',
    );
  });
});

describe('findNearestEntry', () => {
  it('has no distance limit', () => {
    expect(findNearestEntry({ lat: 0, lon: 0 }).countryCode).toBe('GH');
  });

  it('names a city and not its district', () => {
    expect(findNearestEntry({ lat: 52.52, lon: 13.405 }).name).toBe('Berlin');
  });

  it('skips the unnamed rows around a border town', () => {
    const names = listRingPoints(TORNIO, 1.5, 16).map((point) => findNearestEntry(point).name);
    expect(names).toContain('Tornio');
    expect(names).not.toContain('');
  });

  it.each([
    ['Europe/Stockholm', 'Europe/Stockholm'],
    ['Europe/Kiev', 'Europe/Kyiv'],
    ['Etc/GMT-2', 'Europe/Helsinki'],
  ])('given %s, returns a row of %s', (timeZone, expectedZone) => {
    expect(findNearestEntry(TORNIO, timeZone).timeZone).toBe(expectedZone);
  });

  it('rejects coordinates that are not finite', () => {
    expect(() => findNearestEntry({ lat: NaN, lon: 0 })).toThrow(RangeError);
  });
});

it('finds a row as near as a linear scan does, also across the antimeridian and the poles', () => {
  const pointArbitrary = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), pointArbitrary, (rowPoints, point) => {
      const { rows } = encodeRows(
        rowPoints.map((rowPoint) =>
          createTown({
            ...rowPoint,
            name: 'A',
            region: null,
            countryCode: 'PT',
            timeZone: 'Etc/UTC',
          }),
        ),
      );
      const nearestPoint = readCoordinates(rows, findNearestRow(rows, point, Infinity)!);
      expect(getDistanceKm(point, nearestPoint)).toBeCloseTo(
        Math.min(...rowPoints.map((rowPoint) => getDistanceKm(point, rowPoint))),
      );
    }),
  );
});
