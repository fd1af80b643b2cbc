import { DEFAULT_AWAKE_HOURS, STANDARD_WORK_HOURS } from '@/lib/schedule';

/** A place named after the city in `timeZone`, at coordinates that differ by zone. */
export function buildPlace(timeZone, overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-000000000000',
    name: timeZone.split('/').at(-1).replaceAll('_', ' '),
    region: null,
    countryCode: 'US',
    lat: timeZone.length,
    lon: [...timeZone].reduce((sum, character) => sum + character.charCodeAt(0), 0) / 100,
    timeZone,
    source: 'search',
    addedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildSchedule({
  baseZone = 'America/New_York',
  currentZone = 'Europe/Lisbon',
  ...overrides
} = {}) {
  return {
    version: 1,
    basePlace: buildPlace(baseZone),
    currentPlace: buildPlace(currentZone),
    ...STANDARD_WORK_HOURS,
    ...DEFAULT_AWAKE_HOURS,
    use24h: true,
    showSeconds: true,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
