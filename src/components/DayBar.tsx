import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { containsInstant, getIntervalFraction, type SegmentKind } from '@/lib/schedule';
import type { Interval } from '@/lib/timezone';
import { radius, useColors, type ColorName } from '@/theme';

export const SEGMENT_COLORS: Record<SegmentKind, ColorName> = {
  work: 'shiftFill',
  free: 'freeWindowFill',
  carriedFree: 'carriedWindowFill',
  asleep: 'sleepFill',
};

export interface BarModel {
  interval: Interval;
  segments: (Interval & { kind: SegmentKind })[];
}

interface Props {
  day: BarModel;
  height: number;
  /** The colour behind the bar. An outline in this colour separates the segments. */
  background?: ColorName;
  /** Draws a marker at this instant. */
  nowMs?: number;
  /** The text equivalent. Without it, the bar is hidden from the screen reader. */
  label?: string;
}

const GAP_WIDTH = 1.5;
const MARKER_WIDTH = 2;
const MARKER_OVERHANG = 4;

export function formatPercentage(fraction: number): `${number}%` {
  return `${Math.round(fraction * 1e5) / 1e3}%`;
}

/** A day as a horizontal bar, to scale by elapsed time. */
export function DayBar({ day, height, background = 'surface', nowMs, label }: Props): ReactElement {
  const colors = useColors();
  const getFraction = (epochMs: number): number => getIntervalFraction(day.interval, epochMs);
  const hasMarker = nowMs !== undefined && containsInstant(day.interval, nowMs);
  const inset = hasMarker ? MARKER_OVERHANG : 0;
  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View {...accessibilityProps}>
      <Svg width="100%" height={height + 2 * inset}>
        {day.segments.map(({ kind, startMs, endMs }, index) => (
          <Rect
            key={index}
            x={formatPercentage(getFraction(startMs))}
            y={inset}
            width={formatPercentage(getFraction(endMs) - getFraction(startMs))}
            height={height}
            rx={radius.bar}
            fill={colors[SEGMENT_COLORS[kind]]}
            stroke={colors[background]}
            strokeWidth={GAP_WIDTH}
          />
        ))}
        {hasMarker && (
          <Rect
            x={formatPercentage(getFraction(nowMs))}
            transform={`translate(${-MARKER_WIDTH * getFraction(nowMs)} 0)`}
            width={MARKER_WIDTH}
            height="100%"
            rx={MARKER_WIDTH / 2}
            fill={colors.text}
          />
        )}
      </Svg>
    </View>
  );
}
