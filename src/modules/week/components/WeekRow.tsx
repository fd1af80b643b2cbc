import type { ReactElement } from 'react';

import { DateBadge } from '@/components/DateBadge';
import { DayBar } from '@/components/DayBar';
import { Caption, Card, Column, Row, Text } from '@/components/ui';
import {
  describeCarriedShift,
  describeTonightShift,
  formatFreeTotal,
  t,
  type TextContext,
} from '@/i18n';
import { isEmptyInterval, type DayModel } from '@/lib/schedule';
import type { EpochDay } from '@/lib/timezone';
import { createStylesHook, selectStyles, space } from '@/theme';

import { BaseColumn } from './BaseColumn';
import { ChangePill } from './ChangePill';
import { LocalHours } from './LocalHours';

const BAR_HEIGHT = 9;

interface Props {
  day: DayModel;
  context: TextContext;
  today: EpochDay;
  isFirstRow: boolean;
  onPress: () => void;
}

export function WeekRow({ day, context, today, isFirstRow, onPress }: Props): ReactElement {
  const { formatter } = context;
  const styles = useStyles();
  const shifts = day.startingShifts.filter((shift) => !isEmptyInterval(shift));
  const hasStart = shifts.length > 0;
  const hasWork = day.workMinutes > 0;
  const isToday = day.localDay === today;
  const freeTotal = <Caption>{formatFreeTotal(day)}</Caption>;

  return (
    <Card
      testID="week-row"
      variant={hasWork ? 'raised' : 'muted'}
      accessibilityHint={t('week.openDay')}
      onPress={onPress}
      style={selectStyles(styles, 'row', { raisedRow: hasWork })}
    >
      <BaseColumn day={day} context={context} />
      <Column fill gap="x1">
        <Row wrap spread={!hasStart}>
          <Text
            variant="bodyStrong"
            color={isToday ? 'primary' : hasWork ? 'text' : 'textSecondary'}
          >
            {isToday
              ? formatter.formatRelativeDate(today, today)
              : formatter.formatDate(day.localDay)}
          </Text>
          {shifts.length === 1 && <DateBadge shift={shifts[0]} context={context} />}
          {!hasStart && freeTotal}
        </Row>
        {(isFirstRow || !hasStart) && (
          <Caption color="shiftFill">{describeCarriedShift(day, context)}</Caption>
        )}
        {shifts.map((shift, index) => (
          <LocalHours key={index} shift={shift} context={context} hasBadge={shifts.length > 1}>
            {index === shifts.length - 1 && freeTotal}
          </LocalHours>
        ))}
        <Caption color="shiftFill">{describeTonightShift(day, context)}</Caption>
        <ChangePill day={day} schedule={context.schedule} />
        <DayBar day={day} height={BAR_HEIGHT} background={hasWork ? 'surface' : 'background'} />
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: space.x3,
    paddingHorizontal: space.x3,
    paddingVertical: space.x2,
  },
  // An invisible border aligns the columns with those of a muted row.
  raisedRow: { borderWidth: 1, borderColor: colors.surface },
}));
