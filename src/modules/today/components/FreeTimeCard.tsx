import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayBar, formatPercentage } from '@/components/DayBar';
import { FreeWindowList } from '@/components/FreeWindowList';
import { Caption, Card, Column, Row, SectionHeader, Text } from '@/components/ui';
import { useTextContext } from '@/hooks';
import { describeSegments, describeTonightShift, formatDuration, t } from '@/i18n';
import { listAxisTicks, type DayModel } from '@/lib/schedule';
import { space } from '@/theme';

const BAR_HEIGHT = 28;
const TICK_STEP_HOURS = 6;
const TICK_WIDTH = 56;

function HourAxis({ day }: { day: DayModel }): ReactElement {
  const { schedule, formatter, zoneRules } = useTextContext();
  return (
    <Row aria-hidden spread>
      {listAxisTicks(schedule, day, TICK_STEP_HOURS, zoneRules).map(({ fraction, localMinute }) => (
        <View
          key={localMinute}
          style={
            fraction > 0 && fraction < 1 && [styles.innerTick, { left: formatPercentage(fraction) }]
          }
        >
          <Text variant="axis" color="textSecondary">
            {formatter.formatHour(localMinute)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function FreeTimeCard({ day, nowMs }: { day: DayModel; nowMs: number }): ReactElement {
  const context = useTextContext();
  const hasFreeTime = day.freeMinutes > 0;
  return (
    <Card testID="free-time-card" style={styles.card}>
      <SectionHeader title={t('today.freeTime')}>
        {hasFreeTime && <Text variant="bodyStrong">{formatDuration(day.freeMinutes)}</Text>}
      </SectionHeader>
      <Column gap="half">
        <DayBar
          day={day}
          height={BAR_HEIGHT}
          nowMs={nowMs}
          label={describeSegments(day, context.formatter)}
        />
        <HourAxis day={day} />
      </Column>
      <FreeWindowList day={day} nowMs={nowMs} />
      {!hasFreeTime && <Text variant="bodyStrong">{t('today.noFreeTime')}</Text>}
      <Caption color="shiftFill">{describeTonightShift(day, context)}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.x2 },
  innerTick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    alignItems: 'center',
  },
});
