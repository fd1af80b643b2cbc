import { searchGazetteer } from '@/lib/gazetteer';
import { addRecentPlace, type Place } from '@/lib/place';
import { SCHEDULE_VERSION, type Schedule } from '@/lib/schedule';
import type { Services } from '@/services/types';
import { INSTALL_MARKER, STORAGE_KEYS } from '@/store';

import { addReadFault, addWriteFault, browserStorage, createMemoryStorage } from './fakes/storage';
import type { DevParameters } from './parameters';

type Storages = Pick<Services, 'secureStorage' | 'plainStorage'>;

function buildSeedSchedule(parameters: DevParameters, services: Services): Schedule | null {
  const { baseQuery, currentQuery, shiftHours, awakeHours, workdays, use24h } = parameters;
  if (!baseQuery || !currentQuery) return null;

  function findPlace(query: string): Place {
    const details = searchGazetteer(query).at(0);
    if (!details) throw new RangeError(`query "${query}" matches no gazetteer entry`);
    return services.createPlace(details, 'search');
  }

  return {
    version: SCHEDULE_VERSION,
    basePlace: findPlace(baseQuery),
    currentPlace: findPlace(currentQuery),
    workdays: Array.from(workdays, Number),
    shiftStart: shiftHours[0],
    shiftEnd: shiftHours[1],
    awakeStart: awakeHours[0],
    awakeEnd: awakeHours[1],
    use24h: use24h === 'true',
    showSeconds: true,
    updatedAt: new Date(services.clock.getNowMs()).toISOString(),
  };
}

/** The in-memory storages of an installation whose keychain holds `scheduleText`. */
export function createSeededStorages(scheduleText: string, recentPlaces: Place[] = []): Storages {
  return {
    secureStorage: createMemoryStorage({ [STORAGE_KEYS.schedule]: scheduleText }),
    plainStorage: createMemoryStorage({
      [STORAGE_KEYS.installMarker]: INSTALL_MARKER,
      [STORAGE_KEYS.recentPlaces]: JSON.stringify(recentPlaces),
    }),
  };
}

/** Seeded and damaged data stay in memory, so that a scenario leaves `localStorage` as it is. */
export function createDevStorages(parameters: DevParameters, services: Services): Storages {
  const schedule = buildSeedSchedule(parameters, services);
  const recentPlaces = schedule ? addRecentPlace([schedule.basePlace], schedule.currentPlace) : [];
  const storages = schedule
    ? createSeededStorages(JSON.stringify(schedule), recentPlaces)
    : { secureStorage: browserStorage, plainStorage: services.plainStorage };

  switch (parameters.storageFault) {
    case undefined:
      return storages;
    case 'corrupt':
      return createSeededStorages('{"version":1,"basePlace":', recentPlaces);
    case 'unknown-version':
      return createSeededStorages(
        JSON.stringify({ ...schedule, version: SCHEDULE_VERSION + 1 }),
        recentPlaces,
      );
    case 'read-error':
      return { ...storages, secureStorage: addReadFault(storages.secureStorage) };
    case 'write-error':
      return { ...storages, secureStorage: addWriteFault(storages.secureStorage) };
  }
}
