import { STANDARD_WORK_HOURS } from '@/lib/schedule';
import { createAppStore } from '@/store';

/** Creates a store over the storages of `services` and loads it, as a launch does. */
export async function launchStore(services) {
  const { state, actions } = createAppStore(services);
  await actions.loadStoredData();
  return { getState: state.getState, ...actions };
}

export async function completeSetup(store, basePlace, currentPlace) {
  await store.choosePlace('basePlace', basePlace);
  await store.choosePlace('currentPlace', currentPlace);
  store.editHours(STANDARD_WORK_HOURS);
  await store.saveHours();
}
