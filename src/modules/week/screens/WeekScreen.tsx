import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { SegmentMarker } from '@/components/SegmentMarker';
import { Button, Caption, Column, Header, IconButton, Overline, Row } from '@/components/ui';
import { useNow, useTextContext } from '@/hooks';
import { formatOtherYear, t } from '@/i18n';
import { getLocalDay, getWeekStart, MAX_WEEK_INDEX } from '@/lib/schedule';
import { space } from '@/theme';

import { BASE_COLUMN_WIDTH } from '../components/BaseColumn';
import { WeekPages } from '../components/WeekPages';

const LEGEND_KINDS = ['work', 'free', 'asleep'] as const;

export function WeekScreen(): ReactElement {
  const { schedule, formatter, zoneRules } = useTextContext();
  const today = getLocalDay(schedule, useNow(), zoneRules);
  const [weekIndex, setWeekIndex] = useState(0);
  const firstDay = getWeekStart(today, weekIndex);
  const lastDay = getWeekStart(today, weekIndex + 1) - 1;

  const header = (
    <Header
      title={formatter.formatDateRange(firstDay, lastDay)}
      subtitle={formatOtherYear(lastDay, today)}
    >
      {weekIndex > 0 && (
        <Button
          variant="link"
          label={t('today.title')}
          aria-label={t('week.backToToday')}
          onPress={() => setWeekIndex(0)}
        />
      )}
      <IconButton
        icon={ChevronLeft}
        label={t('week.previous')}
        disabled={weekIndex === 0}
        onPress={() => setWeekIndex(weekIndex - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('week.next')}
        disabled={weekIndex === MAX_WEEK_INDEX}
        onPress={() => setWeekIndex(weekIndex + 1)}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <Column gap="x2">
        <Row gap="x3" style={styles.columnTitles}>
          <Overline style={styles.baseTitle}>{schedule.basePlace.name}</Overline>
          <Overline>{schedule.currentPlace.name}</Overline>
        </Row>
        <WeekPages today={today} weekIndex={weekIndex} />
      </Column>
      <Row aria-hidden wrap gap="x4" style={styles.legend}>
        {LEGEND_KINDS.map((kind) => (
          <Row key={kind}>
            <SegmentMarker kind={kind} />
            <Caption>{t(`segment.${kind}`)}</Caption>
          </Row>
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columnTitles: { alignItems: 'flex-end', paddingHorizontal: space.x3, paddingTop: space.x1 },
  baseTitle: { width: BASE_COLUMN_WIDTH, flexShrink: 0 },
  legend: { justifyContent: 'center' },
});
