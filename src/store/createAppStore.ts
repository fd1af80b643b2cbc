import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { addRecentPlace, type Place } from '@/lib/place';
import {
  isValidHours,
  SCHEDULE_VERSION,
  type Hours,
  type PlaceSlot,
  type Schedule,
} from '@/lib/schedule';
import type { Services } from '@/services/types';

import { createPersistence, STORAGE_KEYS, type PersistenceServices } from './persistence';
import { EMPTY_USER_DATA, selectHoursDraft, type AppState, type WriteFailure } from './state';

/** An action that writes never rejects: it sets `writeFailure` and resolves to false. */
export interface AppActions {
  loadStoredData(): Promise<void>;
  resetUnreadableData(): Promise<boolean>;
  deleteAllData(): Promise<boolean>;
  /** Resolves once `place` is in use. It is added to the recents after that. */
  choosePlace(slot: PlaceSlot, place: Place): Promise<boolean>;
  editHours(edits: Partial<Hours>): void;
  discardHoursEdits(): void;
  /** Also resolves to false, without a `writeFailure`, when the draft is invalid. */
  saveHours(): Promise<boolean>;
  finishSetup(): Promise<boolean>;
  setShowSeconds(showSeconds: boolean): Promise<boolean>;
  refreshDeviceSettings(): void;
  dismissDeviceZone(): void;
  dismissWriteFailure(): void;
}

export interface AppStore {
  state: StoreApi<AppState>;
  actions: AppActions;
}

type ScheduleFields = Omit<Schedule, 'version' | 'updatedAt'>;

export function createAppStore(
  services: PersistenceServices & Pick<Services, 'localization'>,
): AppStore {
  const persistence = createPersistence(services);
  const state = createStore<AppState>(() => ({
    ...EMPTY_USER_DATA,
    isLoaded: false,
    readFailures: [],
    writeFailure: null,
    deviceSettings: services.localization.readSettings(),
  }));
  const { getState, setState } = state;

  let writeQueue = Promise.resolve(true);
  let deletionCount = 0;

  /** Runs `write` after all earlier writes, unless one of them deletes all data. */
  function enqueueWrite(writeFailure: WriteFailure, write: () => Promise<void>): Promise<boolean> {
    const initialDeletionCount = deletionCount;
    setState({ writeFailure: null });
    writeQueue = writeQueue.then(async () => {
      if (deletionCount !== initialDeletionCount) return false;
      try {
        await write();
        return true;
      } catch {
        setState({ writeFailure });
        return false;
      }
    });
    return writeQueue;
  }

  async function writeSchedule(fields: ScheduleFields): Promise<Schedule> {
    const updatedAt = new Date(services.clock.getNowMs()).toISOString();
    const schedule: Schedule = { ...fields, version: SCHEDULE_VERSION, updatedAt };
    await persistence.saveSchedule(schedule);
    return schedule;
  }

  /** Stores `fields` in the schedule. Before there is one, applies `setupFields` to the setup. */
  async function commitFields(
    fields: Partial<ScheduleFields>,
    setupFields?: Partial<AppState['setup']>,
  ): Promise<void> {
    const { schedule, setup } = getState();
    if (schedule) setState({ schedule: await writeSchedule({ ...schedule, ...fields }) });
    else setState({ setup: { ...setup, ...setupFields } });
  }

  async function commitRecentPlace(place: Place): Promise<void> {
    const recentPlaces = addRecentPlace(getState().recentPlaces, place);
    await persistence.saveRecentPlaces(recentPlaces);
    setState({ recentPlaces });
  }

  const actions: AppActions = {
    loadStoredData: async () => setState({ ...(await persistence.load()), isLoaded: true }),

    resetUnreadableData: () =>
      enqueueWrite('delete', async () => {
        // A key that has become readable since the launch is kept.
        const confirmedKeys = getState().readFailures.map(({ key }) => key);
        for (const { key } of (await persistence.load()).readFailures) {
          if (confirmedKeys.includes(key)) await persistence.remove(key);
        }
        await actions.loadStoredData();
      }),

    deleteAllData: () =>
      enqueueWrite('delete', async () => {
        // The schedule goes last, so that after a failure Settings is still open for a retry.
        await persistence.remove(STORAGE_KEYS.recentPlaces);
        setState({ recentPlaces: [] });
        await persistence.remove(STORAGE_KEYS.schedule);
        deletionCount++;
        setState(EMPTY_USER_DATA);
      }),

    async choosePlace(slot, place) {
      const isSaved = await enqueueWrite('save', () =>
        commitFields({ [slot]: place }, { [slot]: place }),
      );
      if (isSaved) void enqueueWrite('recentPlaces', () => commitRecentPlace(place));
      return isSaved;
    },

    editHours: (edits) => setState({ hoursEdits: { ...getState().hoursEdits, ...edits } }),

    discardHoursEdits: () => setState({ hoursEdits: {} }),

    async saveHours() {
      const { hoursEdits } = getState();
      const hours = selectHoursDraft(getState());
      if (!isValidHours(hours)) return false;
      return enqueueWrite('save', async () => {
        await commitFields(hours, { hours });
        if (getState().hoursEdits === hoursEdits) actions.discardHoursEdits();
      });
    },

    async finishSetup() {
      const { basePlace, currentPlace, hours } = getState().setup;
      if (!basePlace || !currentPlace || !hours) return false;
      return enqueueWrite('save', async () => {
        const schedule = await writeSchedule({
          ...hours,
          basePlace,
          currentPlace,
          showSeconds: true,
        });
        await persistence.saveInstallMarker();
        setState({ schedule, setup: EMPTY_USER_DATA.setup });
      });
    },

    setShowSeconds: (showSeconds) => enqueueWrite('save', () => commitFields({ showSeconds })),

    refreshDeviceSettings() {
      const deviceSettings = services.localization.readSettings();
      if (!shallow(deviceSettings, getState().deviceSettings)) setState({ deviceSettings });
    },

    dismissDeviceZone: () => setState({ dismissedDeviceZone: getState().deviceSettings.timeZone }),

    dismissWriteFailure: () => setState({ writeFailure: null }),
  };

  return { state, actions };
}
