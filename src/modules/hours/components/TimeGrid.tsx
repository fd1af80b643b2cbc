import type { ReactElement } from 'react';

import { ChoiceCell, Column, Overline, Row } from '@/components/ui';
import { t } from '@/i18n';
import { TIME_STEP_MINUTES } from '@/lib/schedule';
import {
  formatTwoDigits,
  getClockFields,
  getMinuteOfDay,
  HOUR_MINUTES,
  PERIOD_HOURS,
} from '@/lib/timezone';

const COLUMN_COUNT = 6;

function listValues(count: number, step = 1, firstValue = 0): number[] {
  return Array.from({ length: count }, (_, index) => firstValue + index * step);
}

interface GroupProps {
  title: string;
  values: number[];
  selectedValue: number | null;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
}

function ChoiceGroup({
  title,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: GroupProps): ReactElement {
  const rowStarts = listValues(Math.ceil(values.length / COLUMN_COUNT), COLUMN_COUNT);
  return (
    <Column role="radiogroup" aria-label={title} gap="x1">
      <Overline>{title}</Overline>
      {rowStarts.map((startIndex) => (
        <Row key={startIndex} gap="x1">
          {values.slice(startIndex, startIndex + COLUMN_COUNT).map((value, columnIndex) => (
            <ChoiceCell
              key={columnIndex}
              role="radio"
              label={formatValue(value)}
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

interface Props {
  minuteOfDay: number;
  /** When false, `minuteOfDay` only supplies the parts that the first tap does not set. */
  isSet: boolean;
  use24h: boolean;
  onChange: (minuteOfDay: number) => void;
}

export function TimeGrid({ minuteOfDay, isSet, use24h, onChange }: Props): ReactElement {
  const { hour, minute, isPm } = getClockFields(minuteOfDay);
  const periodStartHour = isPm ? PERIOD_HOURS : 0;
  const formatHour = (value: number): string =>
    use24h ? formatTwoDigits(value) : String(getClockFields(getMinuteOfDay(value, 0)).hour12);

  return (
    <>
      {!use24h && (
        <ChoiceGroup
          title={t('hours.period')}
          values={[0, PERIOD_HOURS]}
          selectedValue={periodStartHour}
          formatValue={(value) => t(value === 0 ? 'time.am' : 'time.pm')}
          onSelect={(value) => onChange(getMinuteOfDay(hour - periodStartHour + value, minute))}
        />
      )}
      <ChoiceGroup
        title={t('hours.hour')}
        values={
          use24h ? listValues(2 * PERIOD_HOURS) : listValues(PERIOD_HOURS, 1, periodStartHour)
        }
        selectedValue={isSet ? hour : null}
        formatValue={formatHour}
        onSelect={(value) => onChange(getMinuteOfDay(value, minute))}
      />
      <ChoiceGroup
        title={t('hours.minute')}
        values={listValues(HOUR_MINUTES / TIME_STEP_MINUTES, TIME_STEP_MINUTES)}
        selectedValue={isSet ? minute : null}
        formatValue={formatTwoDigits}
        onSelect={(value) => onChange(getMinuteOfDay(hour, value))}
      />
    </>
  );
}
