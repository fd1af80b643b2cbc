import type { Place } from '@/lib/place';
import {
  DEFAULT_AWAKE_HOURS,
  type Hours,
  type HoursDraft,
  type PlaceSlot,
  type Schedule,
} from '@/lib/schedule';
import type { DeviceSettings } from '@/services/types';

import type { ReadFailure } from './persistence';

export type WriteFailure = 'save' | 'recentPlaces' | 'delete';

/** The three steps of the first run. They are stored only when all are complete. */
export type SetupDraft = Record<PlaceSlot, Place | null> & { hours: Hours | null };

export interface UserData {
  schedule: Schedule | null;
  recentPlaces: Place[];
  setup: SetupDraft;
  /** Only the edited fields, so that saving them cannot revert a change made elsewhere. */
  hoursEdits: Partial<Hours>;
  dismissedDeviceZone: string | null;
}

export interface AppState extends UserData {
  isLoaded: boolean;
  readFailures: ReadFailure[];
  writeFailure: WriteFailure | null;
  deviceSettings: DeviceSettings;
}

const NO_WORKDAYS: number[] = [];

export const EMPTY_USER_DATA: UserData = {
  schedule: null,
  recentPlaces: [],
  setup: { basePlace: null, currentPlace: null, hours: null },
  hoursEdits: {},
  dismissedDeviceZone: null,
};

export function selectLaunchState(state: AppState): 'loading' | 'unreadable' | 'setup' | 'ready' {
  if (!state.isLoaded) return 'loading';
  if (state.readFailures.length > 0) return 'unreadable';
  return state.schedule ? 'ready' : 'setup';
}

/** The hours of the schedule, else of the first run, else the defaults. */
export function selectCommittedHours(state: AppState): HoursDraft {
  const hours = state.schedule ?? state.setup.hours;
  return {
    workdays: hours?.workdays ?? NO_WORKDAYS,
    shiftStart: hours?.shiftStart ?? null,
    shiftEnd: hours?.shiftEnd ?? null,
    awakeStart: (hours ?? DEFAULT_AWAKE_HOURS).awakeStart,
    awakeEnd: (hours ?? DEFAULT_AWAKE_HOURS).awakeEnd,
    use24h: (hours ?? state.deviceSettings).use24h,
  };
}

export function selectHoursDraft(state: AppState): HoursDraft {
  return { ...selectCommittedHours(state), ...state.hoursEdits };
}

export function selectHasUnsavedHours(state: AppState): boolean {
  return JSON.stringify(selectHoursDraft(state)) !== JSON.stringify(selectCommittedHours(state));
}
