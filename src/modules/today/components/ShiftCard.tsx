import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DateBadge } from '@/components/DateBadge';
import { Caption, Card, Pill, Row, SectionHeader, Text } from '@/components/ui';
import { useTextContext } from '@/hooks';
import {
  describeNightStart,
  explainShiftChange,
  formatAtBase,
  formatDuration,
  formatEndDay,
  joinText,
  t,
} from '@/i18n';
import { classifyStatus, getMinutesUntil, type Shift, type ShiftStatus } from '@/lib/schedule';
import type { EpochDay } from '@/lib/timezone';
import { space, type Tone } from '@/theme';

const STATUS_TONES: Record<ShiftStatus, Tone> = {
  working: 'solidShift',
  upcoming: 'shift',
  ended: 'neutral',
  off: 'primary',
};

interface Props {
  /** The ongoing or next shift. */
  shift: Shift;
  today: EpochDay;
  nowMs: number;
}

export function ShiftCard({ shift, today, nowMs }: Props): ReactElement {
  const context = useTextContext();
  const { schedule, formatter, zoneRules } = context;
  const status = classifyStatus(schedule, shift, nowMs, zoneRules);
  const isWorking = status === 'working';
  const duration = formatDuration(getMinutesUntil(isWorking ? shift.endMs : shift.startMs, nowMs));
  const statusPill = (
    <Pill tone={STATUS_TONES[status]} label={t(`status.${status}`, { duration })} />
  );
  const timeLeft = isWorking && t('today.endsIn', { duration });
  const startedYesterday = shift.start.epochDay < today;

  return (
    <Card testID="shift-card" style={styles.card}>
      {isWorking || status === 'upcoming' ? (
        <SectionHeader title={t('today.yourShift')}>{statusPill}</SectionHeader>
      ) : (
        <>
          <Row style={styles.statusLine}>{statusPill}</Row>
          <SectionHeader title={t('today.nextShift')} />
        </>
      )}
      <Row wrap>
        <Text>{formatter.formatRelativeDate(shift.start.epochDay, today)}</Text>
        <DateBadge shift={shift} context={context} />
      </Row>
      <Row wrap style={styles.times}>
        <Text variant={formatter.use24h ? 'display' : 'title'}>{formatter.formatSpan(shift)}</Text>
        <Caption>{formatEndDay(shift, context)}</Caption>
      </Row>
      <Caption color="text">
        {isWorking
          ? startedYesterday && joinText([t('today.startedYesterday'), timeLeft])
          : describeNightStart(shift, context)}
      </Caption>
      <Caption>{joinText([formatAtBase(shift, context), !startedYesterday && timeLeft])}</Caption>
      <Caption color="warning">{explainShiftChange(shift, context)}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.x1 },
  statusLine: { marginBottom: space.x2 },
  times: { alignItems: 'baseline' },
});
