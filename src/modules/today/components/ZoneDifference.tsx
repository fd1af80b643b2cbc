import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { useTextContext } from '@/hooks';
import { formatDuration, t, type TextContext } from '@/i18n';
import { getOffsetDifferenceMinutes, hasOneZone } from '@/lib/schedule';

function describeDifference({ schedule, zoneRules }: TextContext, nowMs: number): string {
  if (hasOneZone(schedule)) return t('today.sameZone');
  const minutes = getOffsetDifferenceMinutes(schedule, nowMs, zoneRules);
  if (minutes === 0) return t('today.sameOffset');
  return t(minutes > 0 ? 'today.ahead' : 'today.behind', { duration: formatDuration(minutes) });
}

export function ZoneDifference({ nowMs }: { nowMs: number }): ReactElement {
  return (
    <Row style={styles.row}>
      <Icon glyph={ArrowLeftRight} size="small" />
      <Text variant="captionStrong" color="textSecondary">
        {describeDifference(useTextContext(), nowMs)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
