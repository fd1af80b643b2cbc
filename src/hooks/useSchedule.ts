import { createContext, use } from 'react';

import type { PlaceSlot, Schedule } from '@/lib/schedule';
import type { SetupDraft } from '@/store';

import { useAppState } from './appContext';

/** A context, because React cannot defer the update of a store subscription. */
export const ScheduleContext = createContext<Schedule | null>(null);

/** For the screens that the navigator mounts only while a schedule exists. */
export function useSchedule(): Schedule {
  const schedule = use(ScheduleContext);
  if (!schedule) throw new Error('useSchedule was called while ScheduleContext is null');
  return schedule;
}

/** The places of the schedule, or of the first run while there is no schedule. */
export function usePlaces(): Pick<SetupDraft, PlaceSlot> {
  const setup = useAppState((state) => state.setup);
  return use(ScheduleContext) ?? setup;
}
