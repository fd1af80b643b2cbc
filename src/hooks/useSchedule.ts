import type { Schedule } from '@/lib/schedule';

import { useAppState } from './appContext';

/** For the screens that the navigator mounts only while a schedule exists. */
export function useSchedule(): Schedule {
  const schedule = useAppState((state) => state.schedule);
  if (!schedule) throw new Error('useSchedule was called while state.schedule is null');
  return schedule;
}
