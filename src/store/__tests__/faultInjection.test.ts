import { buildPlace, buildSchedule } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { completeSetup, launchStore } from '@test/launchStore';

const schedule = buildSchedule();
const tokyo = buildPlace('Asia/Tokyo');
const clock = { getNowMs: () => Date.parse(schedule.updatedAt) };

const OPERATIONS = [
  {
    name: 'Finish',
    oldSchedule: null,
    newSchedule: schedule,
    callCount: 4,
    prepare: (store) => completeSetup(store, schedule.basePlace, schedule.currentPlace),
    run: (store) => store.finishSetup(),
  },
  {
    name: 'Save',
    oldSchedule: schedule,
    newSchedule: { ...schedule, shiftEnd: '16:00' },
    callCount: 2,
    prepare: (store) => store.editHours({ shiftEnd: '16:00' }),
    run: (store) => store.saveHours(),
  },
  {
    name: 'a place change',
    oldSchedule: schedule,
    newSchedule: { ...schedule, currentPlace: tokyo },
    callCount: 4,
    run: (store) => store.choosePlace('currentPlace', tokyo),
  },
  {
    name: 'delete',
    oldSchedule: schedule,
    newSchedule: null,
    callCount: 4,
    run: (store) => store.deleteAllData(),
  },
];

/** Makes storage call number `faultIndex` fail, and returns the list of all calls. */
function injectFault({ secureStorage, plainStorage }, faultIndex, faultMode) {
  const calls = [];
  for (const storage of [secureStorage, plainStorage]) {
    for (const methodName of ['get', 'set', 'remove']) {
      const method = storage[methodName];
      storage[methodName] = async (...parameters) => {
        if (calls.push(methodName) - 1 !== faultIndex) return method(...parameters);
        if (faultMode === 'throws') throw new Error(`injected fault in ${methodName}`);
        return undefined;
      };
    }
  }
  return calls;
}

describe.each(OPERATIONS)('$name', ({ oldSchedule, newSchedule, callCount, prepare, run }) => {
  let services;
  let store;

  const readRelaunchedState = async () => (await launchStore(services)).getState();

  beforeEach(async () => {
    services = createTestServices({
      schedule: oldSchedule,
      recentPlaces: [schedule.basePlace],
      clock,
    });
    store = await launchStore(services);
    await prepare?.(store);
  });

  it(`succeeds in ${callCount} storage calls`, async () => {
    const calls = injectFault(services, -1);
    expect(await run(store)).toBe(true);
    expect(calls).toHaveLength(callCount);
    expect((await readRelaunchedState()).schedule).toEqual(newSchedule);
  });

  const faults = Array.from({ length: callCount }).flatMap((_, faultIndex) =>
    ['throws', 'does nothing'].map((faultMode) => [faultIndex, faultMode]),
  );

  it.each(faults)(
    'is atomic, reported and retryable when call %i %s',
    async (faultIndex, faultMode) => {
      const { setup, hoursEdits } = store.getState();
      injectFault(services, faultIndex, faultMode);
      await run(store);
      expect(store.getState()).toMatchObject({
        writeFailure: expect.any(String),
        setup,
        hoursEdits,
      });

      const relaunchedState = await readRelaunchedState();
      expect(relaunchedState.readFailures).toEqual([]);
      expect([oldSchedule, newSchedule]).toContainEqual(relaunchedState.schedule);

      expect(await run(store)).toBe(true);
      expect(store.getState().writeFailure).toBeNull();
      expect((await readRelaunchedState()).schedule).toEqual(newSchedule);
    },
  );
});
