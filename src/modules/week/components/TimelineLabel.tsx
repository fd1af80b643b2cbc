import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Text } from '@/components/ui';
import {
  formatAtBase,
  formatDuration,
  formatEndDay,
  formatWindowOrigin,
  joinText,
  t,
  type TextContext,
} from '@/i18n';
import { getIntervalMinutes, type DaySegment } from '@/lib/schedule';
import { selectStyles, space, typography, type ColorName } from '@/theme';

function describeSegment(
  segment: DaySegment,
  context: TextContext,
): { range: string | null; detail: string } {
  const { formatter } = context;
  const endText = t('day.until', { time: formatter.formatTime(segment.end.minuteOfDay) });
  switch (segment.kind) {
    case 'asleep':
      return {
        range: null,
        detail: segment.start.minuteOfDay === 0 ? endText : formatter.formatSpan(segment),
      };
    case 'free':
      return {
        range: formatter.formatSpanFromDay(segment.freeSpan, segment.start.epochDay),
        detail: formatDuration(getIntervalMinutes(segment.freeSpan)),
      };
    case 'carriedFree':
      return {
        range: formatter.formatSpan(segment),
        detail: joinText([
          formatDuration(getIntervalMinutes(segment)),
          formatWindowOrigin(segment),
        ]),
      };
    case 'work': {
      const { shift } = segment;
      const isCarried = shift.startMs < segment.startMs;
      return {
        range: isCarried ? endText : formatter.formatSpan(shift),
        detail: joinText([
          !isCarried && formatDuration(getIntervalMinutes(shift)),
          !isCarried && formatEndDay(shift, context),
          formatAtBase(shift, context),
        ]),
      };
    }
  }
}

/** From the most to the least text, each with the least block height that it can fit. */
const LAYOUTS = [
  { minHeight: 56, hasRange: true, hasDetail: true },
  { minHeight: typography.cell.lineHeight, hasRange: true, hasDetail: false },
  { minHeight: typography.cell.lineHeight, hasRange: false, hasDetail: false },
];

interface Props {
  segment: DaySegment;
  context: TextContext;
  color: ColorName;
  top: number;
  height: number;
}

/** Shows the most detailed layout whose measured height fits the block, or nothing. */
export function TimelineLabel({
  segment,
  context,
  color,
  top,
  height,
}: Props): ReactElement | null {
  const [overflowCount, setOverflowCount] = useState(0);
  const layout = LAYOUTS.filter(({ minHeight }) => minHeight <= height).at(overflowCount);
  if (!layout) return null;
  const { range, detail } = describeSegment(segment, context);

  return (
    <View
      // A new key makes onLayout report each layout, even one of an equal size.
      key={overflowCount}
      style={[
        selectStyles(styles, 'label', { detailed: layout.hasDetail }),
        { top, minHeight: height },
      ]}
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.height > Math.ceil(height) + 1) setOverflowCount(overflowCount + 1);
      }}
    >
      <Text variant={layout.hasDetail ? 'bodyStrong' : 'cell'} color={color}>
        {joinText([t(`segment.${segment.kind}`), layout.hasRange && range], ' ')}
      </Text>
      <Caption color={color}>{layout.hasDetail && detail}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', left: space.x3, right: space.x1, justifyContent: 'center' },
  detailed: { justifyContent: 'flex-start', paddingTop: space.x2, paddingBottom: space.x1 },
});
