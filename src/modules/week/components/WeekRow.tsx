import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DateBadge } from '@/components/DateBadge';
import { DayBar } from '@/components/DayBar';
import { Caption, Card, Column, Pill, Row, Text } from '@/components/ui';
import {
  describeCarriedShift,
  describeTonightShift,
  formatEndDay,
  formatFreeTotal,
  formatNight,
  formatTimeDelta,
  formatWeekday,
  getBaseSpan,
  joinText,
  t,
  type TextContext,
} from '@/i18n';
import { isEmptyInterval, type DayModel } from '@/lib/schedule';
import type { EpochDay } from '@/lib/timezone';
import { createStylesHook, selectStyles, space } from '@/theme';

export const BASE_COLUMN_WIDTH = 96;
const BAR_HEIGHT = 9;

interface DayProps {
  day: DayModel;
  context: TextContext;
}

function BaseColumn({ day, context }: DayProps): ReactElement {
  const entries = day.startingShifts.map((shift) => ({
    baseDay: shift.baseDay,
    hours: isEmptyInterval(shift)
      ? t('week.skipped')
      : context.formatter.formatSpan(getBaseSpan(shift, context)),
  }));
  if (day.baseDayOff !== null) entries.push({ baseDay: day.baseDayOff, hours: t('week.dayOff') });

  return (
    <View style={useStyles().baseColumn}>
      {entries.map(({ baseDay, hours }, index) => (
        <View key={index}>
          <Text variant="column" color={day.workMinutes > 0 ? 'text' : 'textSecondary'}>
            {formatWeekday(baseDay, 'long')}
          </Text>
          <Text variant="axis" color="textSecondary">
            {hours}
          </Text>
        </View>
      ))}
      <Caption>{entries.length === 0 && t('week.noStart')}</Caption>
    </View>
  );
}

/** Marks the first moved shift, else the date of a clock change. */
function ChangePill({ day }: { day: DayModel }): ReactElement | null {
  const startChange = day.startChanges.at(0);
  if (!startChange && day.clockChanges.length === 0) return null;
  const label = startChange
    ? t('week.startMoves', { change: formatTimeDelta(startChange.deltaMinutes) })
    : t('week.clockChange');
  return (
    <Row>
      <Pill tone="warning" label={label} />
    </Row>
  );
}

interface Props extends DayProps {
  today: EpochDay;
  isFirstRow: boolean;
  onOpen: (localDay: EpochDay) => void;
}

export const WeekRow = memo(function WeekRow(props: Props): ReactElement {
  const { day, context, today, isFirstRow, onOpen } = props;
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
      onPress={() => onOpen(day.localDay)}
      style={selectStyles(styles, 'row', { raisedRow: hasWork })}
    >
      <BaseColumn day={day} context={context} />
      <Column fill gap="half">
        <Row spread wrap>
          <Row wrap>
            <Text
              variant="bodyStrong"
              color={isToday ? 'primary' : hasWork ? 'text' : 'textSecondary'}
            >
              {isToday
                ? formatter.formatRelativeDate(today, today)
                : formatter.formatDate(day.localDay)}
            </Text>
            {shifts.length === 1 && <DateBadge shift={shifts[0]} context={context} />}
          </Row>
          {!hasStart && freeTotal}
        </Row>
        {(isFirstRow || !hasStart) && (
          <Caption color="shiftFill">{describeCarriedShift(day, context)}</Caption>
        )}
        {shifts.map((shift, index) => (
          <View key={index}>
            <Row spread wrap>
              <Row wrap>
                {shifts.length > 1 && <DateBadge shift={shift} context={context} />}
                <Text variant="heading">{formatter.formatSpan(shift)}</Text>
              </Row>
              {index === shifts.length - 1 && freeTotal}
            </Row>
            <Caption>{joinText([formatNight(shift), formatEndDay(shift, context)])}</Caption>
          </View>
        ))}
        <Caption color="shiftFill">{describeTonightShift(day, context)}</Caption>
        <ChangePill day={day} />
        <View style={styles.bar}>
          <DayBar day={day} height={BAR_HEIGHT} background={hasWork ? 'surface' : 'background'} />
        </View>
      </Column>
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: space.x3,
    paddingHorizontal: space.x3,
    paddingVertical: space.x2,
  },
  // An invisible border aligns the columns with those of a muted row.
  raisedRow: { borderWidth: 1, borderColor: colors.surface },
  baseColumn: {
    width: BASE_COLUMN_WIDTH,
    gap: space.x1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  bar: { marginVertical: space.half },
}));
