import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useTextContext } from '@/hooks';
import {
  describeClockChange,
  describeStartChange,
  describeTonightShift,
  explainShiftChange,
  joinText,
} from '@/i18n';
import type { DayModel } from '@/lib/schedule';

/** The clock changes of `day`, their effect on its shifts, and a start in the coming night. */
export function DayNotices({ day, nowMs }: { day: DayModel; nowMs: number }): ReactElement {
  const context = useTextContext();
  const hasClockChange = day.clockChanges.length > 0;
  const [title, ...details] = [
    joinText(
      day.clockChanges.map((change) => describeClockChange(change, context)),
      ' ',
    ),
    ...day.startChanges
      // The explanation of a start in a gap already gives its new time.
      .filter(({ shift }) => shift.dstNote !== 'startInGap')
      .map((change) => describeStartChange(change, nowMs, context))
      .flatMap((text) => (hasClockChange ? text.title : [text.title, text.detail])),
    ...[day.carriedShift, ...day.startingShifts].map(
      (shift) => shift && explainShiftChange(shift, context),
    ),
  ].filter(Boolean);
  const tonightText = describeTonightShift(day, context);

  return (
    <>
      {title ? <Notice icon={CalendarClock} title={title} detail={joinText(details, ' ')} /> : null}
      {tonightText !== null && <Notice tone="shift" icon={Moon} title={tonightText} />}
    </>
  );
}
