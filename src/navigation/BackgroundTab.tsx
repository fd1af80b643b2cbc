import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

import { ScheduleContext, useSchedule } from '@/hooks';

/**
 * Without the focus, a tab mounts and follows the schedule at low priority. It delays neither the
 * launch nor a place change, and is already rendered when the user opens it.
 */
export function BackgroundTab({ children }: { children: ReactNode }): ReactNode {
  const schedule = useSchedule();
  const deferredSchedule = useDeferredValue(schedule, null);
  const tabSchedule = useIsFocused() ? schedule : deferredSchedule;
  return tabSchedule && <ScheduleContext value={tabSchedule}>{children}</ScheduleContext>;
}
