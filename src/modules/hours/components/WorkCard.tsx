import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import {
  Button,
  Caption,
  Card,
  ChoiceCell,
  Column,
  FieldError,
  Row,
  SectionHeader,
} from '@/components/ui';
import { useActions, useAppState } from '@/hooks';
import {
  formatDuration,
  formatWorkHours,
  joinText,
  t,
  WEEKDAY_NAMES,
  type Formatter,
} from '@/i18n';
import {
  getWallMinutes,
  STANDARD_WORK_HOURS,
  toggleWorkday,
  validateHours,
  type HoursDraft,
} from '@/lib/schedule';
import { listWeekdays } from '@/lib/timezone';
import { selectCommittedHours } from '@/store';

import type { HoursPreview } from '../hooks/useHoursPreview';
import { useZoneLabel } from '../hooks/useZoneLabel';
import { TimeField } from './TimeField';

const SHIFT_FIELDS = [
  { field: 'shiftStart', bound: 'start' },
  { field: 'shiftEnd', bound: 'end' },
] as const;

interface Props {
  draft: HoursDraft;
  preview: HoursPreview | null;
  formatter: Formatter;
  showsErrors: boolean;
}

export function WorkCard({ draft, preview, formatter, showsErrors }: Props): ReactElement {
  const { editHours } = useActions();
  const zoneLabel = useZoneLabel('basePlace');
  const firstWeekday = useAppState((state) => state.deviceSettings.firstWeekday);
  const isFirstRun = useAppState((state) => selectCommittedHours(state).shiftStart === null);
  const { workdays, shiftStart, shiftEnd } = draft;
  const errors = showsErrors ? validateHours(draft) : null;
  const hasBothTimes = shiftStart !== null && shiftEnd !== null;

  const describeLocalTime = (bound: 'start' | 'end'): string | null =>
    preview &&
    t('hours.timeInPlace', {
      time: formatter.formatTime(preview.shift[bound].minuteOfDay),
      place: preview.context.schedule.currentPlace.name,
    });

  return (
    <Card>
      <Column gap="x2">
        <SectionHeader title={joinText([t('hours.work'), zoneLabel])}>
          <Caption>
            {hasBothTimes &&
              shiftStart !== shiftEnd &&
              formatDuration(getWallMinutes(shiftStart, shiftEnd))}
          </Caption>
        </SectionHeader>
        {isFirstRun && (
          <Button
            variant="chip"
            icon={Zap}
            label={formatWorkHours(STANDARD_WORK_HOURS, formatter)}
            onPress={() => editHours(STANDARD_WORK_HOURS)}
          />
        )}
        <Row role="group" aria-label={t('hours.workdays')} gap="x1">
          {listWeekdays(firstWeekday).map((weekday) => (
            <ChoiceCell
              key={weekday}
              role="checkbox"
              label={WEEKDAY_NAMES.short[weekday]}
              aria-label={WEEKDAY_NAMES.long[weekday]}
              isSelected={workdays.includes(weekday)}
              onPress={() => editHours({ workdays: toggleWorkday(workdays, weekday) })}
            />
          ))}
        </Row>
        {errors?.workdays && <FieldError message={t(`hoursError.${errors.workdays}`)} />}
        <Row>
          {SHIFT_FIELDS.map(({ field, bound }) => (
            <TimeField
              key={field}
              field={field}
              zoneDetail={joinText([zoneLabel, describeLocalTime(bound)])}
              formatter={formatter}
              isInvalid={Boolean(errors?.shift) && (hasBothTimes || draft[field] === null)}
            />
          ))}
        </Row>
        {errors?.shift && <FieldError message={t(`hoursError.${errors.shift}`)} />}
      </Column>
    </Card>
  );
}
