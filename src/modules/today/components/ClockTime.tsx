import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatter, useNow, useSchedule } from '@/hooks';
import { formatSeconds } from '@/i18n';
import { MINUTE_MS, SECOND_MS } from '@/lib/timezone';
import { space } from '@/theme';

/** The only component that renders each second, and only while its screen has the focus. */
function ClockSeconds(): ReactElement {
  const nowMs = useNow(useIsFocused() ? SECOND_MS : MINUTE_MS);
  return (
    <Text aria-hidden variant="clockSeconds" color="textSecondary">
      {formatSeconds(nowMs)}
    </Text>
  );
}

export function ClockTime({ minuteOfDay }: { minuteOfDay: number }): ReactElement {
  const { showSeconds } = useSchedule();
  const { digits, period } = useFormatter().formatTimeParts(minuteOfDay);
  return (
    <View style={styles.time}>
      <Text variant="clock" style={styles.digits}>
        {digits}
      </Text>
      <View style={styles.suffix}>
        {showSeconds && <ClockSeconds />}
        {period !== null && (
          <Text variant="cell" color="textSecondary" style={styles.period}>
            {period}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row' },
  digits: { flexShrink: 0, letterSpacing: -0.5 },
  suffix: { flexDirection: 'column-reverse', marginTop: -space.x1, paddingBottom: space.x1 },
  period: { marginLeft: space.half },
});
