import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui';
import { useTextContext } from '@/hooks';
import { buildWeekModel, getWeekStart } from '@/lib/schedule';
import { wrapValue, type EpochDay } from '@/lib/timezone';

import { WeekRow } from './WeekRow';

/** Week `weekIndex` always renders in slot `weekIndex % 3`, so paging reuses mounted rows. */
const SLOT_INDEXES = [0, 1, 2];

interface Props {
  today: EpochDay;
  weekIndex: number;
}

const WeekPage = memo(function WeekPage({ today, weekIndex }: Props): ReactElement {
  const navigation = useNavigation();
  const context = useTextContext();
  const days = buildWeekModel(context.schedule, getWeekStart(today, weekIndex), context.zoneRules);
  return (
    <Column gap="x2">
      {days.map((day, rowIndex) => (
        <WeekRow
          key={rowIndex}
          day={day}
          context={context}
          today={today}
          isFirstRow={rowIndex === 0}
          onPress={() =>
            navigation.navigate('DayDetail', { localDay: day.localDay, origin: 'week' })
          }
        />
      ))}
    </Column>
  );
});

/** Shows one week. Its two neighbours render hidden, at low priority, ready for the next tap. */
export function WeekPages({ today, weekIndex }: Props): (ReactElement | null)[] {
  const firstIndex = useDeferredValue(weekIndex) - 1;
  return SLOT_INDEXES.map((slotIndex) => {
    const isVisible = slotIndex === weekIndex % SLOT_INDEXES.length;
    const pageIndex = isVisible
      ? weekIndex
      : firstIndex + wrapValue(slotIndex - firstIndex, SLOT_INDEXES.length);
    return pageIndex < 0 ? null : (
      <View key={slotIndex} style={!isVisible && styles.hidden}>
        <WeekPage today={today} weekIndex={pageIndex} />
      </View>
    );
  });
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
