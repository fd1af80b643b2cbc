import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Rect } from 'react-native-svg';

import { Card, Overline, Row, Text } from '@/components/ui';
import { useTextContext } from '@/hooks';
import { describeSegments, formatWeekday, joinText } from '@/i18n';
import {
  containsInstant,
  getIntervalFraction,
  getIntervalMinutes,
  listAxisTicks,
  type DayModel,
  type SegmentKind,
} from '@/lib/schedule';
import { radius, space, TONES, useColors, type Tone } from '@/theme';

import { TimelineLabel } from './TimelineLabel';

const SEGMENT_TONES: Record<SegmentKind, Tone> = {
  work: 'solidShift',
  free: 'primary',
  carriedFree: 'carried',
  asleep: 'muted',
};

const MINUTE_HEIGHT = 0.35;
const TICK_STEP_HOURS = 3;
const TICK_HEIGHT = 40;
const LOCAL_AXIS_WIDTH = 48;
const BASE_AXIS_WIDTH = 68;
const BLOCK_GAP = 2;
const NOW_MARKER_POINTS = '0,-5 8,0 0,5';

function TimeAxes({ day, height }: { day: DayModel; height: number }): ReactElement[] {
  const { schedule, formatter, zoneRules } = useTextContext();
  const ticks = listAxisTicks(schedule, day, TICK_STEP_HOURS, zoneRules);
  return ticks.map(({ fraction, localMinute, baseTime }, index) => {
    const startsBaseDay = index === 0 || baseTime.epochDay !== ticks[index - 1].baseTime.epochDay;
    const baseWeekday = startsBaseDay && formatWeekday(baseTime.epochDay);
    return (
      <Row key={index} spread style={[styles.tick, { top: fraction * height - TICK_HEIGHT / 2 }]}>
        <Text variant="axis" color="textSecondary">
          {formatter.formatCompactTime(localMinute)}
        </Text>
        <Text variant="axis" color="textSecondary" style={styles.baseTick}>
          {joinText([baseWeekday, formatter.formatCompactTime(baseTime.minuteOfDay)], ' ')}
        </Text>
      </Row>
    );
  });
}

/** The calendar day from top to bottom, to scale, between local time and base time. */
export function Timeline({ day, nowMs }: { day: DayModel; nowMs: number }): ReactElement {
  const context = useTextContext();
  const colors = useColors();
  const height = getIntervalMinutes(day.interval) * MINUTE_HEIGHT;
  const getPosition = (epochMs: number): number =>
    getIntervalFraction(day.interval, epochMs) * height;
  const blocks = day.segments.map((segment) => ({
    segment,
    tone: TONES[SEGMENT_TONES[segment.kind]],
    top: getPosition(segment.startMs) + BLOCK_GAP / 2,
    height: Math.max(getPosition(segment.endMs) - getPosition(segment.startMs) - BLOCK_GAP, 1),
  }));

  return (
    <Card style={styles.card}>
      <Row spread gap="x4">
        <Overline>{context.schedule.currentPlace.name}</Overline>
        <Overline style={styles.baseTitle}>{context.schedule.basePlace.name}</Overline>
      </Row>
      <View
        accessible
        role="img"
        aria-label={describeSegments(day, context.formatter)}
        testID="timeline"
      >
        <TimeAxes day={day} height={height} />
        <View style={styles.blocks}>
          <Svg width="100%" height={height}>
            {blocks.map(({ segment, tone, top, height: blockHeight }) => (
              <Rect
                key={segment.startMs}
                y={top}
                width="100%"
                height={blockHeight}
                rx={Math.min(radius.bar, blockHeight / 2)}
                fill={colors[tone.background]}
              />
            ))}
            {containsInstant(day.interval, nowMs) && (
              <Polygon
                points={NOW_MARKER_POINTS}
                transform={`translate(0 ${getPosition(nowMs)})`}
                fill={colors.text}
                stroke={colors.surface}
              />
            )}
          </Svg>
          {blocks.map(({ tone, ...block }) => (
            <TimelineLabel
              key={block.segment.startMs}
              context={context}
              color={tone.foreground}
              {...block}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.x5, paddingBottom: space.x5 },
  baseTitle: { textAlign: 'right' },
  tick: { position: 'absolute', left: 0, right: 0, height: TICK_HEIGHT },
  baseTick: { width: BASE_AXIS_WIDTH - space.x1, textAlign: 'right' },
  blocks: { marginLeft: LOCAL_AXIS_WIDTH, marginRight: BASE_AXIS_WIDTH },
});
