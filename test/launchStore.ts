import { setImmediate } from 'node:timers/promises';

import { STANDARD_WORK_HOURS } from '@/lib/schedule';
import { createAppStore } from '@/store';

/** Creates a store over the storages of `services` and loads it, as a launch does. */
export async function launchStore(services) {
  const { state, actions } = createAppStore(services);
  await actions.loadStoredData();
  // Also waits for the write of the recents, which follows the action's result.
  const choosePlace = async (slot, place) => setImmediate(await actions.choosePlace(slot, place));
  return { getState: state.getState, ...actions, choosePlace };
}

export async function completeSetup(store, basePlace, currentPlace) {
  await store.choosePlace('basePlace', basePlace);
  await store.choosePlace('currentPlace', currentPlace);
  store.editHours(STANDARD_WORK_HOURS);
  await store.saveHours();
}
