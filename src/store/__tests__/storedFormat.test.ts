import {
  assert,
  asyncProperty,
  constantFrom,
  jsonValue,
  nat,
  oneof,
  string,
  tuple,
} from 'fast-check';

import { MAX_LABEL_BYTES, MAX_TIME_ZONE_LENGTH } from '@/lib/place';
import { buildWeekModel, findUpcomingStartChange, getShiftStatus } from '@/lib/schedule';
import { parseIsoDate } from '@/lib/timezone';
import { createMemoryStorage } from '@dev/fakes/storage';
import { buildPlace, buildSchedule, EVERY_WEEKDAY } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import fixture from '@test/fixtures/storage-v1.json';
import { completeSetup, launchStore } from '@test/launchStore';

import { selectLaunchState, STORAGE_KEYS } from '..';

const fixtureState = {
  schedule: JSON.parse(fixture[STORAGE_KEYS.schedule]),
  recentPlaces: JSON.parse(fixture[STORAGE_KEYS.recentPlaces]),
};

function createFixtureServices(overrides = {}) {
  const { [STORAGE_KEYS.schedule]: scheduleText, ...plainEntries } = { ...fixture, ...overrides };
  return createTestServices({
    secureStorage: createMemoryStorage({ [STORAGE_KEYS.schedule]: scheduleText }),
    plainStorage: createMemoryStorage(plainEntries),
  });
}

const readEntries = ({ secureStorage, plainStorage }) =>
  Object.fromEntries([...secureStorage.entries, ...plainStorage.entries]);

it('loads the version 1 fixture whole', async () => {
  const store = await launchStore(createFixtureServices());
  expect(store.getState()).toEqual(expect.objectContaining({ ...fixtureState, readFailures: [] }));
});

it.each(['🌍', '"', '\u0001a'])(
  'stores the largest schedule, named with %j, in under 2,048 bytes',
  async (character) => {
    const services = createTestServices({ zoneRules: { hasZone: () => true } });
    const label = character.repeat(MAX_LABEL_BYTES);
    const coordinate = -0.0000012345678901234567;
    const details = { name: label, region: label, lat: coordinate, lon: coordinate };
    const place = services.createPlace(
      buildPlace('z'.repeat(MAX_TIME_ZONE_LENGTH), details),
      'search',
    );
    const store = await launchStore(services);
    await completeSetup(store, place, place);
    store.editHours({ workdays: EVERY_WEEKDAY, use24h: false });
    await store.saveHours();

    expect(await store.finishSetup()).toBe(true);
    expect(Buffer.byteLength(readEntries(services)[STORAGE_KEYS.schedule])).toBeLessThan(2048);
  },
);

it('opens Welcome after a reinstall, and leaves the leftover keychain item', async () => {
  const services = { ...createFixtureServices(), plainStorage: createMemoryStorage() };
  expect(selectLaunchState((await launchStore(services)).getState())).toBe('setup');
  expect(readEntries(services)).toEqual({
    [STORAGE_KEYS.schedule]: fixture[STORAGE_KEYS.schedule],
  });
});

describe.each(Object.values(STORAGE_KEYS))('when one read of %s throws', (failingKey) => {
  it.each(['loadStoredData', 'resetUnreadableData'])(
    'loses nothing through %s',
    async (actionName) => {
      const services = createFixtureServices();
      const pendingFaults = new Set([failingKey]);
      for (const storage of [services.secureStorage, services.plainStorage]) {
        const { get } = storage;
        storage.get = (key) => (pendingFaults.delete(key) ? Promise.reject(new Error()) : get(key));
      }
      const store = await launchStore(services);
      expect(store.getState().readFailures).toEqual([{ key: failingKey, cause: 'readError' }]);
      await store[actionName]();
      expect(store.getState()).toMatchObject({ ...fixtureState, readFailures: [] });
    },
  );
});

it.each([
  { version: 2 },
  { workdays: [] },
  { workdays: [7] },
  { shiftEnd: '09:00' },
  { awakeEnd: '24:00' },
  { currentZone: 'Mars/Olympus' },
])('reports a schedule with %j as unreadable', async (overrides) => {
  const store = await launchStore(createTestServices({ schedule: buildSchedule(overrides) }));
  expect(store.getState().readFailures).toEqual([
    { key: STORAGE_KEYS.schedule, cause: 'invalidData' },
  ]);
});

/** Truncates `text`, splices characters into it, or replaces one of its JSON values. */
function generateMutations(text) {
  return oneof(
    nat(text.length - 1).map((length) => text.slice(0, length)),
    tuple(nat(text.length), nat(3), string({ maxLength: 3 })).map(
      ([index, deleteCount, insertion]) =>
        text.slice(0, index) + insertion + text.slice(index + deleteCount),
    ),
    tuple(nat(35), oneof(jsonValue(), constantFrom('', 0, [], null))).map(
      ([targetIndex, replacement]) => {
        let valueIndex = 0;
        return JSON.stringify(
          JSON.parse(text, (_, value) => (valueIndex++ === targetIndex ? replacement : value)),
        );
      },
    ),
  );
}

it.each([
  [STORAGE_KEYS.schedule, { schedule: null }],
  [STORAGE_KEYS.recentPlaces, { recentPlaces: [] }],
])(
  'leaves a mutated %s untouched until a reset removes only that key',
  async (key, resetFields) => {
    async function checkMutation(text) {
      const services = createFixtureServices({ [key]: text });
      const store = await launchStore(services);
      expect(readEntries(services)).toEqual({ ...fixture, [key]: text });

      if (selectLaunchState(store.getState()) === 'unreadable') {
        await store.resetUnreadableData();
        expect(store.getState()).toMatchObject({
          ...fixtureState,
          ...resetFields,
          readFailures: [],
        });
        return;
      }
      const { schedule } = store.getState();
      expect(() => {
        getShiftStatus(schedule, Date.UTC(2027, 2, 8), services.zoneRules);
        findUpcomingStartChange(schedule, Date.UTC(2027, 2, 8), services.zoneRules);
        buildWeekModel(schedule, parseIsoDate('2027-03-08'), services.zoneRules);
      }).not.toThrow();
    }
    await assert(asyncProperty(generateMutations(fixture[key]), checkMutation), {
      seed: 20270107,
      numRuns: 1000,
    });
  },
);
