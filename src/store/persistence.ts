import * as v from 'valibot';

import { recentPlacesSchema, type Place } from '@/lib/place';
import { scheduleSchema, type Schedule } from '@/lib/schedule';
import type { KeyValueStorage, Services } from '@/services/types';

export const STORAGE_KEYS = {
  schedule: 'farshift.schedule',
  recentPlaces: 'farshift.recentPlaces',
  installMarker: 'farshift.installMarker',
} as const;

export type StorageKey = (typeof STORAGE_KEYS)[keyof typeof STORAGE_KEYS];

export const INSTALL_MARKER = '1';

export interface ReadFailure {
  key: StorageKey;
  /** `readError` may be temporary: the keychain throws while an iPhone is locked. */
  cause: 'readError' | 'invalidData';
}

export interface LoadResult {
  schedule: Schedule | null;
  recentPlaces: Place[];
  readFailures: ReadFailure[];
}

/** Every method but `load` rejects unless reading back confirms the change. */
export interface Persistence {
  load(): Promise<LoadResult>;
  saveSchedule(schedule: Schedule): Promise<void>;
  saveInstallMarker(): Promise<void>;
  saveRecentPlaces(recentPlaces: Place[]): Promise<void>;
  remove(key: StorageKey): Promise<void>;
}

export type PersistenceServices = Pick<
  Services,
  'secureStorage' | 'plainStorage' | 'zoneRules' | 'clock'
>;

export function createPersistence(services: PersistenceServices): Persistence {
  const hasKnownZone = ({ timeZone }: Place): boolean =>
    services.zoneRules.hasZone(timeZone, services.clock.getNowMs());
  const storedScheduleSchema = v.pipe(
    scheduleSchema,
    v.check(({ basePlace, currentPlace }) => [basePlace, currentPlace].every(hasKnownZone)),
  );
  const storedRecentsSchema = v.pipe(recentPlacesSchema, v.everyItem(hasKnownZone));

  function getStorage(key: StorageKey): KeyValueStorage {
    return key === STORAGE_KEYS.schedule ? services.secureStorage : services.plainStorage;
  }

  /** A null `value` removes the key. */
  async function writeVerified(key: StorageKey, value: string | null): Promise<void> {
    const storage = getStorage(key);
    await (value === null ? storage.remove(key) : storage.set(key, value));
    if ((await storage.get(key)) !== value) {
      throw new Error(`key "${key}" does not hold the value that was written`);
    }
  }

  async function load(): Promise<LoadResult> {
    const readFailures: ReadFailure[] = [];

    async function readValue<Value>(
      key: StorageKey,
      schema: v.GenericSchema<unknown, Value>,
    ): Promise<Value | null> {
      let text: string | null | undefined;
      try {
        text = await getStorage(key).get(key);
        return text === null ? null : v.parse(schema, text);
      } catch {
        readFailures.push({ key, cause: text === undefined ? 'readError' : 'invalidData' });
        return null;
      }
    }

    // iOS keeps keychain items after an uninstall. Without the marker, the item is such a leftover.
    async function readSchedule(): Promise<Schedule | null> {
      if ((await readValue(STORAGE_KEYS.installMarker, v.string())) === null) return null;
      return readValue(
        STORAGE_KEYS.schedule,
        v.pipe(v.string(), v.parseJson(), storedScheduleSchema),
      );
    }

    const [schedule, recentPlaces] = await Promise.all([
      readSchedule(),
      readValue(STORAGE_KEYS.recentPlaces, v.pipe(v.string(), v.parseJson(), storedRecentsSchema)),
    ]);
    return { schedule, recentPlaces: recentPlaces ?? [], readFailures };
  }

  return {
    load,
    saveSchedule: async (schedule) =>
      writeVerified(STORAGE_KEYS.schedule, JSON.stringify(v.parse(storedScheduleSchema, schedule))),
    saveInstallMarker: () => writeVerified(STORAGE_KEYS.installMarker, INSTALL_MARKER),
    saveRecentPlaces: async (places) =>
      writeVerified(
        STORAGE_KEYS.recentPlaces,
        JSON.stringify(v.parse(storedRecentsSchema, places)),
      ),
    remove: (key) => writeVerified(key, null),
  };
}
