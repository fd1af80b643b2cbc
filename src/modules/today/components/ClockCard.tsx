import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Card, Icon, Overline, Row, Text } from '@/components/ui';
import { useTextContext } from '@/hooks';
import { formatUtcOffset, joinText, t } from '@/i18n';
import type { PlaceSlot } from '@/lib/schedule';
import { getZonedTime, isDaytime } from '@/lib/timezone';
import { space } from '@/theme';

import { ClockTime } from './ClockTime';

export function ClockCard({ slot, nowMs }: { slot: PlaceSlot; nowMs: number }): ReactElement {
  const navigation = useNavigation();
  const { schedule, formatter, zoneRules } = useTextContext();
  const { name, timeZone } = schedule[slot];
  const time = getZonedTime(timeZone, nowMs, zoneRules);
  const title = t(`today.${slot}`);
  const date = formatter.formatDate(time.epochDay);
  const zone = joinText([
    zoneRules.getAbbreviation(timeZone, nowMs),
    formatUtcOffset(time.offsetMinutes),
  ]);

  return (
    <Card
      testID={`clock-${slot}`}
      // The label omits the seconds, so that a screen reader does not repeat it on each tick.
      aria-label={joinText([title, name, formatter.formatTime(time.minuteOfDay), date, zone], ', ')}
      accessibilityHint={t('today.changePlace')}
      onPress={() => navigation.navigate('PlacePicker', { slot })}
      style={styles.card}
    >
      <Row spread gap="half">
        <Overline>{title}</Overline>
        <Icon glyph={isDaytime(time.minuteOfDay) ? Sun : Moon} size="small" />
      </Row>
      <View style={styles.name}>
        <Row gap="half">
          <Text variant="bodyStrong" color="primary">
            {name}
          </Text>
          <Icon glyph={ChevronDown} size="small" color="primary" />
        </Row>
      </View>
      <ClockTime minuteOfDay={time.minuteOfDay} />
      <Caption color="text">{date}</Caption>
      <Text variant="axis" color="textSecondary">
        {zone}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: space.half, padding: space.x3 },
  // Absorbs the height of a wrapped name in the other card, which keeps the two times aligned.
  name: { flexGrow: 1 },
});
