import type { ReactElement } from 'react';

import { Pill, Row } from '@/components/ui';
import { formatDuration, formatTimeDelta, t } from '@/i18n';
import { getLengthDeltaMinutes, type DayModel, type ZonedHours } from '@/lib/schedule';

interface Props {
  day: DayModel;
  schedule: ZonedHours;
}

function describeChange({ day, schedule }: Props): string | null {
  const startChange = day.startChanges.at(0);
  if (startChange)
    return t('week.startMoves', { change: formatTimeDelta(startChange.deltaMinutes) });

  const lengthDelta = day.startingShifts
    .map((shift) => getLengthDeltaMinutes(schedule, shift))
    .find(Boolean);
  if (lengthDelta)
    return t(lengthDelta > 0 ? 'week.longer' : 'week.shorter', {
      duration: formatDuration(lengthDelta),
    });

  return day.clockChanges.length > 0 ? t('week.clockChange') : null;
}

/** Marks a shift that a clock change moves or resizes, else the date of the change itself. */
export function ChangePill(props: Props): ReactElement | null {
  const label = describeChange(props);
  if (label === null) return null;
  return (
    <Row>
      <Pill tone="warning" label={label} />
    </Row>
  );
}
