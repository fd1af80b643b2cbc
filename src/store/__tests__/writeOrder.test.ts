import { buildPlace, buildSchedule } from '@test/builders';
import { createDeferred, createTestServices } from '@test/createTestServices';
import { launchStore } from '@test/launchStore';

import { EMPTY_USER_DATA, selectHasUnsavedHours, STORAGE_KEYS } from '..';

const tokyo = buildPlace('Asia/Tokyo');
let services;
let store;
let firstWrite;

beforeEach(async () => {
  services = createTestServices({ schedule: buildSchedule() });
  store = await launchStore(services);
  firstWrite = createDeferred();
  const { set } = services.secureStorage;
  jest
    .spyOn(services.secureStorage, 'set')
    .mockImplementationOnce((...entry) => firstWrite.promise.then(() => set(...entry)));
});

/** Completes the first write only after every later one has had the time to overtake it. */
function settleWrites(writes) {
  setTimeout(firstWrite.resolve);
  return Promise.all(writes);
}

it('keeps the last of rapid saves, and the changes made between them', async () => {
  const writes = ['14:00', '15:00', '16:00'].flatMap((shiftEnd) => {
    store.editHours({ shiftEnd });
    return [
      store.choosePlace('currentPlace', tokyo),
      store.setShowSeconds(false),
      store.saveHours(),
    ];
  });
  await settleWrites(writes);
  expect((await launchStore(services)).getState().schedule).toMatchObject({
    shiftEnd: '16:00',
    currentPlace: tokyo,
    showSeconds: false,
  });
});

it('keeps an edit that is made during a save', async () => {
  store.editHours({ shiftEnd: '16:00' });
  const write = store.saveHours();
  store.editHours({ shiftStart: '10:00' });
  await settleWrites([write]);
  expect(store.getState().schedule).toMatchObject({ shiftStart: '09:00', shiftEnd: '16:00' });
  expect(selectHasUnsavedHours(store.getState())).toBe(true);
});

it('restores nothing from a write that is in flight or queued during a delete', async () => {
  store.editHours({ shiftEnd: '16:00' });
  await settleWrites([
    store.choosePlace('basePlace', tokyo),
    store.deleteAllData(),
    store.choosePlace('currentPlace', tokyo),
    store.saveHours(),
  ]);
  expect(store.getState()).toEqual(expect.objectContaining(EMPTY_USER_DATA));
  expect(services.secureStorage.entries.size).toBe(0);
  expect([...services.plainStorage.entries.keys()]).toEqual([STORAGE_KEYS.installMarker]);
});
