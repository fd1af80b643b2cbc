import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatWeekday, getBaseSpan, t, type TextContext } from '@/i18n';
import { isEmptyInterval, type DayModel } from '@/lib/schedule';
import { createStylesHook, space } from '@/theme';

export const BASE_COLUMN_WIDTH = 96;

/** The base weekday and hours of each shift that starts on `day`, or would start on a day off. */
export function BaseColumn({
  day,
  context,
}: {
  day: DayModel;
  context: TextContext;
}): ReactElement {
  const { startingShifts, baseDayOff } = day;
  const entries =
    startingShifts.length > 0
      ? startingShifts.map((shift) => ({
          baseDay: shift.baseDay,
          hours: isEmptyInterval(shift)
            ? t('week.skipped')
            : context.formatter.formatSpan(getBaseSpan(shift, context)),
        }))
      : [{ baseDay: baseDayOff, hours: t(baseDayOff === null ? 'week.noStart' : 'week.dayOff') }];

  return (
    <View style={useStyles().column}>
      {entries.map(({ baseDay, hours }, index) => (
        <Fragment key={index}>
          {baseDay !== null && (
            <Text variant="column" color={day.workMinutes > 0 ? 'text' : 'textSecondary'}>
              {formatWeekday(baseDay, 'long')}
            </Text>
          )}
          <Text variant="axis" color="textSecondary">
            {hours}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: {
    width: BASE_COLUMN_WIDTH,
    gap: space.half,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
