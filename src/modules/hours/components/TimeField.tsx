import { useState, type ReactElement } from 'react';

import { Button, Caption, Column, Row, Sheet, Text, Touchable } from '@/components/ui';
import { useActions, useAppState } from '@/hooks';
import { joinText, t, type Formatter } from '@/i18n';
import { DEFAULT_AWAKE_HOURS, STANDARD_WORK_HOURS } from '@/lib/schedule';
import { formatIsoTime, parseIsoTime } from '@/lib/timezone';
import { selectHoursDraft } from '@/store';
import { createStylesHook, radius, selectStyles, space } from '@/theme';

import { TimeGrid } from './TimeGrid';

const INITIAL_TIMES = { ...STANDARD_WORK_HOURS, ...DEFAULT_AWAKE_HOURS };

interface Props {
  field: 'shiftStart' | 'shiftEnd' | 'awakeStart' | 'awakeEnd';
  /** Says in the sheet which zone the time is in. */
  zoneDetail: string;
  formatter: Formatter;
  isInvalid?: boolean;
}

/** One time of the draft. It opens a sheet in which each tap edits the draft. */
export function TimeField({ field, zoneDetail, formatter, isInvalid }: Props): ReactElement {
  const styles = useStyles();
  const { editHours } = useActions();
  const time = useAppState((state) => selectHoursDraft(state)[field]);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const minuteOfDay = parseIsoTime(time ?? INITIAL_TIMES[field]);
  const isSet = time !== null;
  const title = t(`hoursFieldTitle.${field}`);
  const value = isSet ? formatter.formatTime(minuteOfDay) : t('hours.notSet');

  return (
    <>
      <Touchable
        aria-label={joinText([title, value], ' ')}
        onPress={() => setIsOpen(true)}
        style={selectStyles(styles, 'field', { invalid: isInvalid })}
      >
        <Caption>{t(`hoursField.${field}`)}</Caption>
        <Text variant="value" color={isSet ? 'text' : 'primary'}>
          {value}
        </Text>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        label={title}
        onClose={closeSheet}
        footer={<Button label={t('hours.done')} onPress={closeSheet} />}
      >
        <Row gap="x3">
          <Column fill>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Caption>{zoneDetail}</Caption>
          </Column>
          {isSet && <Text variant={formatter.use24h ? 'clock' : 'title'}>{value}</Text>}
        </Row>
        <TimeGrid
          minuteOfDay={minuteOfDay}
          isSet={isSet}
          use24h={formatter.use24h}
          onChange={(nextMinute) => editHours({ [field]: formatIsoTime(nextMinute) })}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flex: 1,
    paddingLeft: space.x3,
    paddingVertical: space.x2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  invalid: { borderColor: colors.error },
}));
