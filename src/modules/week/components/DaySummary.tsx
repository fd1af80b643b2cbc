import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DateBadge } from '@/components/DateBadge';
import { FreeWindowList } from '@/components/FreeWindowList';
import { SegmentMarker } from '@/components/SegmentMarker';
import { Caption, Column, List, Row, SectionHeader, Text } from '@/components/ui';
import { useTextContext } from '@/hooks';
import { formatAtBase, formatNightNotes, joinText, t } from '@/i18n';
import type { DayModel } from '@/lib/schedule';
import { space } from '@/theme';

/** Every shift and free window of `day` in full, which a short block of the timeline cannot show. */
export function DaySummary({ day }: { day: DayModel }): ReactElement {
  const context = useTextContext();
  const { formatter } = context;
  const shifts = day.segments.flatMap((segment) => (segment.kind === 'work' ? segment.shift : []));

  return (
    <List testID="day-summary">
      <Column gap="x2" style={styles.section}>
        <SectionHeader title={t('segment.work')} />
        {shifts.map((shift) => (
          <Column key={shift.baseDay} accessible gap="half">
            <Row wrap>
              <SegmentMarker kind="work" />
              <Text>{formatter.formatDate(shift.start.epochDay)}</Text>
              <DateBadge shift={shift} context={context} />
              <Text variant="bodyStrong">{formatter.formatSpan(shift)}</Text>
            </Row>
            <Caption>
              {joinText([formatNightNotes(shift, context), formatAtBase(shift, context)])}
            </Caption>
          </Column>
        ))}
        {shifts.length === 0 && <Text>{t('segment.noWork')}</Text>}
      </Column>
      <Column gap="x2" style={styles.section}>
        <SectionHeader title={t('segment.free')} />
        <FreeWindowList day={day} />
        {day.freeMinutes === 0 && <Text>{t('segment.noFreeTime')}</Text>}
      </Column>
    </List>
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: space.x3 } });
