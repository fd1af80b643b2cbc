import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DateBadge } from '@/components/DateBadge';
import { Row, Text, Touchable } from '@/components/ui';
import { useServices } from '@/hooks';
import { formatEndDay, formatUtcOffset, joinText, type Formatter, type TextContext } from '@/i18n';
import type { Place } from '@/lib/place';
import { findActiveShift } from '@/lib/schedule';
import { getZonedTime } from '@/lib/timezone';
import { space } from '@/theme';

interface Props {
  place: Place;
  detail: string;
  /** With a schedule, the row shows its next shift as if the user were at `place`. */
  schedule?: TextContext['schedule'] | null;
  formatter: Formatter;
  nowMs: number;
  onChoose: (place: Place) => void;
}

export function PlaceRow({
  place,
  detail,
  schedule,
  formatter,
  nowMs,
  onChoose,
}: Props): ReactElement {
  const { zoneRules } = useServices();
  const context = schedule && {
    schedule: { ...schedule, currentPlace: place },
    formatter,
    zoneRules,
  };
  const shift = context && findActiveShift(context.schedule, nowMs, zoneRules);
  const time = shift?.start ?? getZonedTime(place.timeZone, nowMs, zoneRules);

  return (
    <Touchable testID="place-row" onPress={() => onChoose(place)} style={styles.row}>
      <Row wrap>
        <Text variant="bodyStrong">{place.name}</Text>
        <Row wrap gap="x1" style={styles.trailing}>
          {shift && <DateBadge shift={shift} context={context} />}
          <Text variant="bodyStrong" color={shift ? 'shiftFill' : 'text'}>
            {shift ? formatter.formatSpan(shift) : formatter.formatTime(time.minuteOfDay)}
          </Text>
        </Row>
      </Row>
      <Row wrap style={styles.details}>
        <Text variant="caption" color="textSecondary" style={styles.region}>
          {detail}
        </Text>
        <Text variant="axis" color="textSecondary" style={styles.trailing}>
          {joinText([shift && formatEndDay(shift, context), formatUtcOffset(time.offsetMinutes)])}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.x3 },
  details: { alignItems: 'baseline' },
  region: { flexGrow: 1, flexBasis: '42%' },
  trailing: { flexShrink: 0, marginLeft: 'auto', justifyContent: 'flex-end' },
});
