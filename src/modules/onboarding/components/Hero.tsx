import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { DayBar, type BarModel } from '@/components/DayBar';
import { Column, Row, Text } from '@/components/ui';
import { t } from '@/i18n';
import { radius, space } from '@/theme';

const ICON_SIZE = 48;
const BAR_HEIGHT = 17;
const SEGMENT_KINDS = ['asleep', 'free', 'work', 'free', 'asleep'] as const;

/** An illustration of one shift in two zones. Only the proportions of the bounds matter. */
const ILLUSTRATION_BARS = [
  [0, 8, 9, 17, 23, 24],
  [0, 8, 14, 22, 23, 24],
].map((bounds): BarModel => ({
  interval: { startMs: bounds[0], endMs: bounds[SEGMENT_KINDS.length] },
  segments: SEGMENT_KINDS.map((kind, index) => ({
    kind,
    startMs: bounds[index],
    endMs: bounds[index + 1],
  })),
}));

export function Hero(): ReactElement {
  return (
    <Column gap="x5" style={styles.hero}>
      <Row gap="x3">
        <Image aria-hidden source={require('@assets/images/icon.png')} style={styles.icon} />
        <Text variant="value">{t('app.name')}</Text>
      </Row>
      <Column gap="x2">
        <Text role="heading" variant="clock">
          {t('welcome.headline')}
        </Text>
        <Text color="textSecondary">{t('welcome.subline')}</Text>
      </Column>
      <Column gap="x1">
        {ILLUSTRATION_BARS.map((day, index) => (
          <DayBar key={index} day={day} height={BAR_HEIGHT} background="background" />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: space.x4, marginBottom: space.x3 },
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: radius.card },
});
